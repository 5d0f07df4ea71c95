import { combineExerciseDefaults } from '@/domain/exercises/exerciseDefaults';
import { createExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { createSessionInput, type SessionInput, type TopSetInput } from '@/models/session';
import type { SplitDay } from '@/models/split';
import { toInstant } from '@/utils/time';

import type { SampleDay } from './calendar';
import { getNoise } from './random';

type Lift = [exercise: string, finalWeightKg: number, reps: number];

/** Five lifts for each day of the default split, in its order. */
const PROGRAM: readonly (readonly Lift[])[] = [
  [
    ['Bench press', 100, 5],
    ['Overhead press', 57.5, 6],
    ['Incline dumbbell bench press', 32.5, 9],
    ['Lateral raise', 12.5, 14],
    ['Triceps pushdown', 35, 12],
  ],
  [
    ['Barbell row', 82.5, 6],
    ['Lat pulldown', 70, 9],
    ['Pull-up', 0, 11],
    ['Face pull', 25, 15],
    ['Dumbbell curl', 17.5, 10],
  ],
  [
    ['Back squat', 132.5, 5],
    ['Romanian deadlift', 115, 8],
    ['Leg press', 210, 9],
    ['Lying leg curl', 50, 12],
    ['Standing calf raise', 85, 12],
  ],
];

const PLATE_STEP_KG = 2.5;
/** The share of the final weight that is gained over the whole history. */
const PROGRESSION_SHARE = 0.2;

interface LiftOptions {
  /** From 0 at the start of the history to 1 today. */
  progress: number;
  /** Three distinct rows per lift in place of one row of three sets. */
  hasDistinctSets: boolean;
}

function generateTopSets(
  [exercise, finalWeightKg, reps]: Lift,
  day: SampleDay,
  { progress, hasDistinctSets }: LiftOptions,
): TopSetInput[] {
  const share = 1 - PROGRESSION_SHARE * (1 - progress) - (day.isBadWeek ? 0.08 : 0);
  const weightKg = Math.round((finalWeightKg * share) / PLATE_STEP_KG) * PLATE_STEP_KG;
  const dayReps = reps + Math.round(getNoise(20 + reps, day.daysAgo, 0.6));
  if (!hasDistinctSets) return [{ exercise, weightKg, reps: dayReps, setCount: 3 }];
  return [0, 1, 2].map((setIndex) => ({
    exercise,
    weightKg,
    reps: dayReps - setIndex,
    setCount: 1,
  }));
}

/** Returns the logged sessions of `days`: the split in rotation, and mobility. */
export function generateSessions(
  days: readonly SampleDay[],
  splitDays: readonly SplitDay[],
  hasDistinctSets = false,
): SessionInput[] {
  const index = createExerciseIndex([], []);
  const dayDefaults = PROGRAM.map((lifts) =>
    combineExerciseDefaults(lifts.flatMap(([name]) => index.findByName(name) ?? [])),
  );
  const liftingDays = days.filter((day) => day.activity === 'lift');

  const lifting = liftingDays.map((day, sessionIndex) => {
    // Counted from the end, so that the latest session is always the split's first day.
    const programIndex =
      (PROGRAM.length - ((liftingDays.length - 1 - sessionIndex) % PROGRAM.length)) %
      PROGRAM.length;
    const options = { progress: (sessionIndex + 1) / liftingDays.length, hasDistinctSets };
    return createSessionInput({
      ...dayDefaults[programIndex],
      activityType: 'strength',
      name: splitDays[programIndex]?.name ?? '',
      splitDayId: splitDays[programIndex]?.id ?? null,
      start: toInstant(day.date, 17 * 60 + 30 + 5 * Math.round(getNoise(16, day.daysAgo, 2))),
      durationMin: 60 + 5 * Math.round(getNoise(17, day.daysAgo, 1.2)),
      rpe: Math.round(7.4 + getNoise(18, day.daysAgo, 0.7)),
      feel: day.isBadWeek ? 2 : Math.round(3.7 + getNoise(19, day.daysAgo, 0.5)),
      topSets: (PROGRAM[programIndex] ?? []).flatMap((lift) => generateTopSets(lift, day, options)),
    });
  });
  const mobility = days
    .filter((day) => day.activity === 'mobility')
    .map((day) =>
      createSessionInput({
        activityType: 'mobility',
        sport: 'stretching',
        start: toInstant(day.date, 19 * 60),
        durationMin: 20,
        rpe: 2,
      }),
    );
  return [...lifting, ...mobility];
}
