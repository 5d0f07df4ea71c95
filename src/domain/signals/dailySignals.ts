import type { DailySignals, Sample } from '@/models/health';
import type { SleepSchedule } from '@/models/settings';
import { compareText, groupByKey } from '@/utils/collections';
import { MINUTE_MS } from '@/utils/time';

import { calculateDailyHrv } from './hrv';
import { findMainSleeps } from './sleep';

/** A total order, so that the input order never affects the result. */
function compareSamples(left: Sample, right: Sample): number {
  return (
    left.start - right.start ||
    left.end - right.end ||
    compareText(left.source, right.source) ||
    left.value - right.value
  );
}

/** Reduces samples to one row of health values per date that has any, by ascending date. */
export function buildDailySignals(
  samples: readonly Sample[],
  schedule: SleepSchedule,
): DailySignals[] {
  const samplesByKind = groupByKey([...samples].sort(compareSamples), (sample) => sample.kind);
  const mainSleeps = findMainSleeps(samplesByKind.get('sleep') ?? [], schedule);
  const hrvByDate = calculateDailyHrv(samplesByKind.get('hrv') ?? [], mainSleeps);
  // A later entry replaces an earlier one, which leaves each date's latest sample.
  const rhrByDate = new Map(samplesByKind.get('rhr')?.map((sample) => [sample.localDate, sample]));

  const dates = new Set([...mainSleeps.keys(), ...hrvByDate.keys(), ...rhrByDate.keys()]);
  return [...dates].sort().map((date) => {
    const sleep = mainSleeps.get(date);
    const hrv = hrvByDate.get(date);
    const rhr = rhrByDate.get(date);
    return {
      date,
      hrvMs: hrv?.valueMs ?? null,
      hrvSeriesId: hrv?.seriesId ?? null,
      sleepMin: sleep ? Math.round(sleep.asleepMs / MINUTE_MS) : null,
      sleepSeriesId: sleep?.source ?? null,
      rhrBpm: rhr?.value ?? null,
      rhrSeriesId: rhr?.source ?? null,
    };
  });
}
