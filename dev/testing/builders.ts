import type { Sample, SleepStage } from '@/models/health';
import { createSessionInput, type SessionInput, type TopSetInput } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { saveSession } from '@/services/sessions/saveSession';
import { addDays, getUtcOffsetMin, HOUR_MS, MINUTE_MS, toLocalDate } from '@/utils/time';
import { createNodeContext, type NodeContext } from '@dev/node/nodeContext';

/** Parses a local date-time in the tests' zone, Europe/Berlin. */
export function parseLocalTime(dateTime: string): number {
  return new Date(dateTime).getTime();
}

/** A Thursday. */
export const TODAY = '2027-01-14';
export const NOW = parseLocalTime(`${TODAY}T08:00`);

export function createTestContext(now = NOW): Promise<NodeContext> {
  return createNodeContext(now);
}

/** By default 60 minutes at RPE 8 that end at `NOW`, with chest primary and triceps supporting. */
export function buildSessionInput(fields: Partial<SessionInput> = {}): SessionInput {
  return createSessionInput({
    activityType: 'strength',
    start: NOW - HOUR_MS,
    durationMin: 60,
    rpe: 8,
    muscles: { chest: 'primary', triceps: 'supporting' },
    ...fields,
  });
}

export function buildTopSet(weightKg: number, reps: number, exercise = 'Bench press'): TopSetInput {
  return { exercise, weightKg, reps, setCount: 1 };
}

export function saveTestSession(context: NodeContext, fields: Partial<SessionInput> = {}) {
  return saveSession(context, buildSessionInput(fields), DEFAULT_SETTINGS);
}

export function buildReading(
  kind: 'hrv' | 'rhr',
  dateTime: string,
  value: number,
  source = 'watch',
): Sample {
  const start = parseLocalTime(dateTime);
  return {
    id: `${kind}-${source}-${dateTime}`,
    kind,
    start,
    end: start,
    value,
    source,
    sleepStage: null,
    hrvMetric: kind === 'hrv' ? 'rmssd' : null,
    utcOffsetMin: getUtcOffsetMin(start),
    localDate: toLocalDate(start),
  };
}

export function buildSleep(
  from: string,
  to: string,
  sleepStage: SleepStage = 'asleep',
  source = 'watch',
): Sample {
  const [start, end] = [parseLocalTime(from), parseLocalTime(to)];
  return {
    id: `${sleepStage}-${source}-${from}-${to}`,
    kind: 'sleep',
    start,
    end,
    value: (end - start) / MINUTE_MS,
    source,
    sleepStage,
    hrvMetric: null,
    utcOffsetMin: getUtcOffsetMin(end),
    localDate: toLocalDate(end),
  };
}

/** One night of 7.5 hours with an HRV and a resting heart rate reading. */
export function buildNight(date: string, { hrvMs = 60, rhrBpm = 52 } = {}): Sample[] {
  return [
    buildSleep(`${addDays(date, -1)}T23:00`, `${date}T06:30`),
    buildReading('hrv', `${date}T03:00`, hrvMs),
    buildReading('rhr', `${date}T06:30`, rhrBpm),
  ];
}
