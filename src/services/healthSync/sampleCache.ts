import type { Sql } from '@/database/connection';
import { deleteSamples, selectSamplesSince, upsertSamples } from '@/database/sampleRepository';
import { getSampleContentKey } from '@/domain/signals/sampleFilter';
import type { Sample, SignalKind, SourceSample } from '@/models/health';
import type { SleepSchedule } from '@/models/settings';
import { getUtcOffsetMin, toLocalDate } from '@/utils/time';

import { rebuildDailySignals } from './dailySignalsCache';

/** A re-read sample keeps the offset of its `stored` version, so travel never moves its date. */
function assignLocalDate(sample: SourceSample, stored: Sample | undefined): Sample {
  const datedInstant = sample.kind === 'sleep' ? sample.end : sample.start;
  const utcOffsetMin = stored?.utcOffsetMin ?? sample.utcOffsetMin ?? getUtcOffsetMin(datedInstant);
  return { ...sample, utcOffsetMin, localDate: toLocalDate(datedInstant, utcOffsetMin) };
}

/**
 * Makes the cache equal `samples`, but only for the sources returned and from each one's earliest
 * sample onward: a new phone may see 30 days while a restored backup holds years.
 */
export async function replaceCachedSamples(
  sql: Sql,
  kind: SignalKind,
  samples: readonly SourceSample[],
  schedule: SleepSchedule,
): Promise<void> {
  const earliestStartBySource = new Map<string, number>();
  for (const { source, start } of samples) {
    earliestStartBySource.set(
      source,
      Math.min(start, earliestStartBySource.get(source) ?? Infinity),
    );
  }
  const storedSamples = (
    await selectSamplesSince(sql, Math.min(...earliestStartBySource.values()), [kind])
  ).filter((stored) => stored.start >= (earliestStartBySource.get(stored.source) ?? Infinity));

  const storedKeys = new Set(storedSamples.map(getSampleContentKey));
  const returnedKeys = new Set(samples.map(getSampleContentKey));
  const removed = storedSamples.filter((stored) => !returnedKeys.has(getSampleContentKey(stored)));
  const removedById = new Map(removed.map((stored) => [stored.id, stored]));
  const added = samples
    .filter((sample) => !storedKeys.has(getSampleContentKey(sample)))
    .map((sample) => assignLocalDate(sample, removedById.get(sample.id)));
  if (removed.length === 0 && added.length === 0) return;

  await deleteSamples(sql, kind, [...removedById.keys()]);
  await upsertSamples(sql, added);
  const changedSince = [...removed, ...added].reduce(
    (earliest, sample) => Math.min(earliest, sample.start),
    Infinity,
  );
  await rebuildDailySignals(sql, schedule, changedSince);
}
