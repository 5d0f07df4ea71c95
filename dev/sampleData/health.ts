import type { CheckIn } from '@/models/checkIn';
import type { SleepStage, SourceSample, SourceWorkout } from '@/models/health';
import { clampNumber, roundNumber } from '@/utils/math';
import { HOUR_MS, MINUTE_MS, toInstant } from '@/utils/time';

import type { SampleDay } from './calendar';
import { getNoise } from './random';

const SOURCE = 'com.example.watch';
const SLEEP_CYCLE: readonly SleepStage[] = ['light', 'deep', 'light', 'rem'];
const SLEEP_SEGMENT_COUNT = 16;
const HRV_READING_COUNT = 4;

/** The hidden state that drives a day's signals, in standard deviations. Today is a good day. */
function getRecovery(day: SampleDay, previousDay: SampleDay | undefined): number {
  if (day.daysAgo === 0) return day.isBadWeek ? -1 : 0.85;
  const trainingEffect = previousDay?.activity === 'lift' ? -0.45 : 0.55;
  return getNoise(1, day.daysAgo, 0.7) + trainingEffect + (day.isBadWeek ? -1.7 : 0);
}

function createSample(
  fields: Pick<SourceSample, 'kind' | 'start' | 'value'> & Partial<SourceSample>,
): SourceSample {
  const hrvMetric = fields.kind === 'hrv' ? 'rmssd' : null;
  return {
    id: `${fields.kind}-${fields.start}`,
    end: fields.start,
    source: SOURCE,
    sleepStage: null,
    hrvMetric,
    utcOffsetMin: null,
    ...fields,
  };
}

function generateNight(day: SampleDay, recovery: number): SourceSample[] {
  const wakeAt = toInstant(day.date, 6 * 60 + 45 + Math.round(getNoise(2, day.daysAgo, 7)));
  const sleepMin =
    day.daysAgo === 0 ? 422 : Math.round(445 + 22 * recovery + getNoise(3, day.daysAgo, 26));
  const segmentMs = (sleepMin * MINUTE_MS) / SLEEP_SEGMENT_COUNT;
  const sleep = Array.from({ length: SLEEP_SEGMENT_COUNT }, (_, index) => {
    const end = wakeAt - index * segmentMs;
    return createSample({
      kind: 'sleep',
      start: end - segmentMs,
      end,
      value: segmentMs / MINUTE_MS,
      sleepStage: SLEEP_CYCLE[index % SLEEP_CYCLE.length],
    });
  });

  const fitnessGain = Math.max(0, 200 - day.daysAgo) / 200;
  const hrv = Array.from({ length: HRV_READING_COUNT }, (_, index) =>
    createSample({
      kind: 'hrv',
      start: wakeAt - (index + 1) * HOUR_MS,
      value: roundNumber(
        54 + 5 * fitnessGain + 6 * recovery + getNoise(4 + index, day.daysAgo, 4),
        1,
      ),
    }),
  );
  const rhr = createSample({
    kind: 'rhr',
    start: wakeAt,
    value: Math.round(54 - 2 * fitnessGain - 1.3 * recovery + getNoise(9, day.daysAgo, 1.1)),
  });
  return [...sleep, ...hrv, rhr];
}

export function generateSamples(days: readonly SampleDay[]): SourceSample[] {
  return days.flatMap((day, index) =>
    day.isWatchWorn ? generateNight(day, getRecovery(day, days[index - 1])) : [],
  );
}

export function generateRuns(days: readonly SampleDay[]): SourceWorkout[] {
  return days
    .filter((day) => day.activity === 'run' && day.isWatchWorn)
    .map(({ date, daysAgo }) => {
      const start = toInstant(date, 9 * 60 + 30);
      const durationMin = Math.round(40 + getNoise(10, daysAgo, 5));
      const avgHr = Math.round(141 + getNoise(11, daysAgo, 4));
      return {
        id: `run-${date}`,
        sport: 'running',
        start,
        end: start + durationMin * MINUTE_MS,
        source: SOURCE,
        utcOffsetMin: null,
        avgHr,
        energyKcal: durationMin * 11,
      };
    });
}

/** Returns check-ins on most past days; today's is left to the user. */
export function generateCheckIns(days: readonly SampleDay[]): CheckIn[] {
  const toRating = (value: number): number => clampNumber(Math.round(value), 1, 5);
  return days.flatMap((day, index) => {
    if (day.daysAgo === 0 || getNoise(12, day.daysAgo, 1) > 0.7) return [];
    const previousDay = days[index - 1];
    return {
      date: day.date,
      feel: toRating(3.2 + 0.7 * getRecovery(day, previousDay) + getNoise(13, day.daysAgo, 0.6)),
      soreness: toRating(
        (previousDay?.activity === 'lift' ? 2.6 : 1.4) + getNoise(14, day.daysAgo, 0.7),
      ),
      stress: toRating((day.isBadWeek ? 4 : 2.7) + getNoise(15, day.daysAgo, 0.6)),
      sleepMin: null,
      isSick: day.isBadWeek && day.activity === 'rest',
      flaggedMuscles: [],
      createdAt: toInstant(day.date, 7 * 60 + 15),
    };
  });
}
