import { selectCheckIns } from '@/database/checkInRepository';
import type { Sql } from '@/database/connection';
import { selectDailySignals } from '@/database/dailySignalsRepository';
import { selectDailyLoads } from '@/database/sessionRepository';
import { buildReadinessDays, getHistoryRanges } from '@/domain/readiness/readinessDays';
import type { DailyLoad, ReadinessDay } from '@/models/readiness';
import type { DateRange, LocalDate } from '@/models/time';

/** Scores every date of `range`. A caller that has read the sessions passes their `dailyLoads`. */
export async function readReadinessDays(
  sql: Sql,
  range: DateRange,
  today: LocalDate,
  dailyLoads?: readonly DailyLoad[],
): Promise<ReadinessDay[]> {
  const ranges = getHistoryRanges(range);
  const history = {
    signals: await selectDailySignals(sql, ranges.signals),
    checkIns: await selectCheckIns(sql, ranges.signals),
    dailyLoads: dailyLoads ?? (await selectDailyLoads(sql, ranges.loads)),
  };
  return buildReadinessDays(history, range, today);
}

export async function readReadinessDay(
  sql: Sql,
  date: LocalDate,
  today: LocalDate,
): Promise<ReadinessDay | undefined> {
  const [day] = await readReadinessDays(sql, { from: date, to: date }, today);
  return day;
}
