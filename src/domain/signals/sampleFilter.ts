import type { SignalKind, SourceSample } from '@/models/health';
import type { Limits } from '@/models/limits';
import { DAY_MS } from '@/utils/time';

/** Values outside these ranges are sensor or sync errors; some exports write 0 for "no reading". */
const PLAUSIBLE_RANGES: Record<Exclude<SignalKind, 'sleep'>, Limits> = {
  hrv: { min: 1, max: 500 },
  rhr: { min: 25, max: 150 },
};

function isPlausible(sample: SourceSample, now: number): boolean {
  if (![sample.start, sample.end, sample.value].every(Number.isFinite)) return false;
  if (sample.start > now || sample.end < sample.start) return false;
  if (sample.kind === 'sleep') {
    return sample.end > sample.start && sample.end - sample.start <= DAY_MS;
  }
  const { min, max } = PLAUSIBLE_RANGES[sample.kind];
  return sample.value >= min && sample.value <= max;
}

/** Identifies a reading by content, because an app can write one reading under several ids. */
export function getSampleContentKey(sample: SourceSample): string {
  return [
    sample.kind,
    sample.source,
    sample.start,
    sample.end,
    sample.value,
    sample.sleepStage,
    sample.hrvMetric,
  ].join('|');
}

/** Drops duplicate, non-finite, future and implausible samples. */
export function filterUsableSamples(samples: readonly SourceSample[], now: number): SourceSample[] {
  const samplesByContent = new Map<string, SourceSample>();
  for (const sample of samples) {
    if (isPlausible(sample, now)) samplesByContent.set(getSampleContentKey(sample), sample);
  }
  return [...samplesByContent.values()];
}
