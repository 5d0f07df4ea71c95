import type { SleepStage, SourceSample, SourceWorkout } from '@/models/health';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

export const FROM = Date.parse('2026-03-01T00:00:00Z');
export const TO = FROM + 30 * DAY_MS;
export const START = FROM + 9 * DAY_MS + 2 * HOUR_MS;
export const WATCH = 'com.example.watch';
export const RING = 'com.example.ring';

export function buildSample(overrides: Partial<SourceSample> = {}): SourceSample {
  const start = overrides.start ?? START;
  return {
    id: `sample-${start}`,
    kind: 'hrv',
    start,
    end: start,
    value: 62.5,
    source: WATCH,
    sleepStage: null,
    hrvMetric: null,
    utcOffsetMin: null,
    ...overrides,
  };
}

export function buildSleepSample(
  sleepStage: SleepStage,
  overrides: Partial<SourceSample> = {},
): SourceSample {
  const end = (overrides.start ?? START) + 90 * MINUTE_MS;
  return buildSample({ kind: 'sleep', sleepStage, end, value: 90, ...overrides });
}

export function buildWorkout(overrides: Partial<SourceWorkout> = {}): SourceWorkout {
  const start = overrides.start ?? START;
  return {
    id: `workout-${start}`,
    sport: 'running',
    start,
    end: start + HOUR_MS,
    source: WATCH,
    utcOffsetMin: null,
    avgHr: null,
    energyKcal: null,
    ...overrides,
  };
}
