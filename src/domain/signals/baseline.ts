import type { SignalReading } from '@/models/readiness';
import type { TrendMetric } from '@/models/trend';
import { calculateMean, calculateSampleSd } from '@/utils/math';

export const BASELINE_DAYS = 28;
export const MIN_BASELINE_DAYS = 7;

// Without a floor, 3 bpm after a steady week would cost 60 points.
const HRV_SD_FLOOR_SHARE = 0.05;
export const RHR_SD_FLOOR_BPM = 1;

export interface Observation {
  value: number;
  seriesId: string | null;
  /** A sick day shows its value but stays out of every baseline. */
  isSick: boolean;
}

function getSdFloor(kind: TrendMetric, mean: number): number {
  if (kind === 'hrv') return HRV_SD_FLOOR_SHARE * mean;
  return kind === 'rhr' ? RHR_SD_FLOOR_BPM : 0;
}

/** Returns the reading at `dayIndex` of `observations`, which has one slot per consecutive date. */
export function calculateReading(
  kind: TrendMetric,
  observations: readonly (Observation | undefined)[],
  dayIndex: number,
): SignalReading {
  const current = observations[dayIndex];
  let seriesId = current?.seriesId ?? null;
  const values: number[] = [];
  for (let index = dayIndex - 1; index >= Math.max(0, dayIndex - BASELINE_DAYS); index -= 1) {
    const observation = observations[index];
    if (!observation) continue;
    seriesId ??= observation.seriesId;
    if (!observation.isSick && observation.seriesId === seriesId) values.push(observation.value);
  }

  const reading: SignalReading = {
    value: current?.value ?? null,
    seriesId,
    baseline: null,
    baselineDayCount: values.length,
  };
  if (values.length >= MIN_BASELINE_DAYS) {
    const mean = calculateMean(values);
    reading.baseline = { mean, sd: Math.max(calculateSampleSd(values), getSdFloor(kind, mean)) };
  }
  return reading;
}
