import { calculateMuscleStates, findLastReadyMuscle } from '@/domain/muscles/muscleStates';
import { calculateLoadTerm, MAX_SCORE, NORMAL_SCORE } from '@/domain/readiness/score';
import { getNextSplitDay } from '@/domain/training/plan';
import { calculateSessionLoad, getSessionInterval } from '@/domain/training/sessionLoad';
import {
  ACUTE_DAYS,
  calculateLoadState,
  indexDailyLoads,
  sumDailyLoads,
} from '@/domain/training/workload';
import { isRestorativeType } from '@/models/activity';
import type { SimulatedSession } from '@/models/coaching';
import { listMuscles, type MuscleState, type MuscleStates } from '@/models/muscle';
import type { SessionOverview } from '@/models/session';
import type { SleepSchedule } from '@/models/settings';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { clampNumber, roundNumber } from '@/utils/math';
import { DAY_MS, toDayNumber } from '@/utils/time';

import { findRoutine } from './routine';
import { getWakingDay } from './wakingDay';

// Fitted to 2,064 day pairs from four people's wearables; the mean error is 15 to 16 points.
const SIGNAL_CARRY_OVER = 0.3;
const POINTS_PER_EXCESS_LOAD = 0.7 / 100;

export interface Projection {
  score: number;
  acwr: number | null;
}

export interface NextDayOutlook {
  day: SplitDay;
  /** The next day's usual start or, without a routine, this time tomorrow. */
  plannedAt: number;
  /** The muscle that is ready last, if it is not ready by `plannedAt`. */
  unreadyMuscle: { state: MuscleState; readyAt: number } | null;
}

export interface Simulation {
  load: number;
  /** The end of a session that starts now. */
  endsAt: number;
  ifResting: Projection;
  withSession: Projection;
  /** The session's muscles at `endsAt`, slowest to recover first. */
  muscles: MuscleState[];
  nextDay: NextDayOutlook | null;
}

function projectTomorrow(
  { day }: TodaySnapshot,
  sessions: readonly Pick<SessionOverview, 'localDate' | 'load'>[],
): Projection {
  const loadsByDay = indexDailyLoads(sumDailyLoads(sessions));
  const dayNumber = toDayNumber(day.date);
  const { acwr } = calculateLoadState(loadsByDay, dayNumber + 1);
  const { hrv = 0, rhr = 0, sleep = 0 } = day.readiness?.components ?? {};
  const excessLoad = (loadsByDay.get(dayNumber) ?? 0) - day.load.chronic / ACUTE_DAYS;
  const score =
    NORMAL_SCORE +
    SIGNAL_CARRY_OVER * (hrv + rhr + sleep) -
    POINTS_PER_EXCESS_LOAD * excessLoad +
    calculateLoadTerm(acwr);
  return { score: roundNumber(clampNumber(score, 0, MAX_SCORE)), acwr };
}

function projectNextDay(
  snapshot: TodaySnapshot,
  schedule: SleepSchedule,
  splitDayId: string | null,
  states: MuscleStates,
): NextDayOutlook | null {
  const day =
    splitDayId === null ? snapshot.plan.day : getNextSplitDay(snapshot.splitDays, splitDayId);
  if (!day) return null;
  const routine = findRoutine(snapshot, getWakingDay(snapshot.now, schedule));
  const plannedAt = routine?.nextUsualStart ?? snapshot.now + DAY_MS;
  const state = findLastReadyMuscle(day.muscles, states);
  const unreadyMuscle =
    state?.readyAt && state.readyAt > plannedAt ? { state, readyAt: state.readyAt } : null;
  return { day, plannedAt, unreadyMuscle };
}

/** Projects a session that starts now. It changes nothing in `snapshot`. */
export function simulateSession(
  snapshot: TodaySnapshot,
  schedule: SleepSchedule,
  input: SimulatedSession,
): Simulation {
  const { now, day, sessions } = snapshot;
  const { load } = calculateSessionLoad(
    { ...input, start: now, avgHr: null, energyKcal: null },
    null,
  );
  const session = { ...input, id: 'simulated', start: now, localDate: day.date, load };
  const endsAt = getSessionInterval(session).end;
  const states = calculateMuscleStates([...sessions, session], endsAt);
  const usedMuscles = isRestorativeType(input.activityType) ? [] : listMuscles(input.muscles);
  return {
    load,
    endsAt,
    ifResting: projectTomorrow(snapshot, sessions),
    withSession: projectTomorrow(snapshot, [...sessions, session]),
    muscles: usedMuscles
      .map((muscle) => states[muscle])
      .sort((left, right) => (right.readyAt ?? 0) - (left.readyAt ?? 0)),
    nextDay: projectNextDay(snapshot, schedule, input.splitDayId, states),
  };
}
