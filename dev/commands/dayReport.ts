import { MAX_TREND_DAYS } from '@/models/trend';
import type { ServiceContext } from '@/services/context';
import { readReadinessDays } from '@/services/readinessDays';
import { getTrailingRange, toLocalDate } from '@/utils/time';

export async function reportDays(context: ServiceContext): Promise<object[]> {
  const today = toLocalDate(context.getNow());
  const days = await context.database.read((sql) =>
    readReadinessDays(sql, getTrailingRange(today, MAX_TREND_DAYS), today),
  );
  return days.map(({ date, hrv, sleep, rhr, load, readiness }) => ({
    date,
    hrvMs: hrv.value,
    sleepMin: sleep.value,
    rhrBpm: rhr.value,
    loadAcute: load.acute,
    loadChronic: load.chronic,
    acwr: load.acwr,
    score: readiness?.score ?? null,
    band: readiness?.band ?? null,
    components: readiness?.components ?? null,
  }));
}
