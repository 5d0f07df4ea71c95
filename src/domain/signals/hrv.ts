import type { Sample } from '@/models/health';
import type { Interval, LocalDate } from '@/models/time';
import { compareText, findMaxBy, groupByKey } from '@/utils/collections';
import { calculateMean } from '@/utils/math';
import { addDays, getMinuteOfDay, MINUTE_MS } from '@/utils/time';

import { BASELINE_DAYS } from './baseline';

/** Some watches stamp the night's single value at or just after waking. */
const WAKE_TOLERANCE_MS = 30 * MINUTE_MS;
/** Later daytime values reflect activity, not recovery. */
const MORNING_END_MINUTE = 12 * 60;

interface DailyHrv {
  valueMs: number;
  /** Asleep values run about a fifth higher than awake ones, so the context is part of the id. */
  seriesId: string;
}

type SamplesByDate = Map<LocalDate, Sample[]>;

function summarizeSamples(samples: readonly Sample[], seriesId: string): DailyHrv {
  return { valueMs: calculateMean(samples.map((sample) => sample.value)), seriesId };
}

function calculateSourceHrv(
  sourceId: string,
  samplesByDate: SamplesByDate,
  mainSleeps: ReadonlyMap<LocalDate, Interval>,
): Map<LocalDate, DailyHrv> {
  const hrvByDate = new Map<LocalDate, DailyHrv>();
  for (const [date, samples] of samplesByDate) {
    const morning = samples.filter(
      (sample) => getMinuteOfDay(sample.start, sample.utcOffsetMin) < MORNING_END_MINUTE,
    );
    if (morning.length > 0) hrvByDate.set(date, summarizeSamples(morning, `${sourceId}|awake`));
  }
  for (const [date, sleep] of mainSleeps) {
    const asleep = [-1, 0, 1]
      .flatMap((dayOffset) => samplesByDate.get(addDays(date, dayOffset)) ?? [])
      .filter(
        (sample) => sample.start >= sleep.start && sample.start <= sleep.end + WAKE_TOLERANCE_MS,
      );
    if (asleep.length > 0) hrvByDate.set(date, summarizeSamples(asleep, `${sourceId}|asleep`));
  }
  return hrvByDate;
}

function countRecentDays(hrvByDate: ReadonlyMap<LocalDate, DailyHrv>, date: LocalDate): number {
  let dayCount = 0;
  for (let dayOffset = 0; dayOffset < BASELINE_DAYS; dayOffset += 1) {
    if (hrvByDate.has(addDays(date, -dayOffset))) dayCount += 1;
  }
  return dayCount;
}

/** Returns each date's HRV from one source: the one with the most days in the last 28. */
export function calculateDailyHrv(
  samples: readonly Sample[],
  mainSleeps: ReadonlyMap<LocalDate, Interval>,
): Map<LocalDate, DailyHrv> {
  const sources = [...groupByKey(samples, (sample) => `${sample.source}|${sample.hrvMetric}`)]
    .sort(([leftId], [rightId]) => compareText(leftId, rightId))
    .map(([sourceId, sourceSamples]) =>
      calculateSourceHrv(
        sourceId,
        groupByKey(sourceSamples, (sample) => sample.localDate),
        mainSleeps,
      ),
    );

  const hrvByDate = new Map<LocalDate, DailyHrv>();
  for (const date of new Set(sources.flatMap((source) => [...source.keys()]))) {
    const candidates = sources.filter((source) => source.has(date));
    const chosen =
      candidates.length === 1
        ? candidates[0]
        : findMaxBy(candidates, (source) => countRecentDays(source, date));
    const hrv = chosen?.get(date);
    if (hrv) hrvByDate.set(date, hrv);
  }
  return hrvByDate;
}
