import type { Sql } from '@/database/connection';
import { selectExerciseSetCounts, selectMuscleSessions } from '@/database/muscleQueries';
import { selectSessionOverviews } from '@/database/sessionRepository';
import { FAMILIARITY_WINDOW_MS, listFatigueEvents } from '@/domain/muscles/fatigue';
import { MUSCLE_LOOKBACK_DAYS } from '@/domain/muscles/muscleStates';
import {
  calculateSessionImpact,
  sampleRecoveryCurve,
  type RecoveryPoint,
  type SessionImpact,
} from '@/domain/muscles/recoveryCurve';
import { countMuscleSets, type MuscleSetCounts } from '@/domain/muscles/setCounts';
import type { Muscle, MuscleState } from '@/models/muscle';
import type { Session } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { addDays, DAY_MS } from '@/utils/time';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';
import { loadToday } from './today';

const RECENT_SESSION_COUNT = 5;
/** Bounds the scan for a muscle that is rarely or never trained. */
const RECENT_SESSION_WINDOW_MS = 365 * DAY_MS;

export interface MuscleOverview extends Pick<TodaySnapshot, 'now' | 'sessions' | 'muscles'> {
  sets28d: MuscleSetCounts;
  /** Marked as sore or injured in today's check-in. */
  flaggedMuscles: readonly Muscle[];
  /** Null when no day is planned or all of its muscles are fully recovered. */
  limit: { muscle: Muscle; splitDayName: string } | null;
}

export interface MuscleDetail {
  now: number;
  state: MuscleState;
  sets28d: number;
  isFlagged: boolean;
  /** The planned day, if this muscle limits it. */
  limitedDayName: string | null;
  curve: RecoveryPoint[];
  /** From the last year, newest first. */
  recentSessions: Session[];
  /** The effect of the first of `recentSessions`. */
  lastImpact: SessionImpact | null;
}

async function readSetCounts(sql: Sql, now: number): Promise<MuscleSetCounts> {
  const exerciseIndex = await readExerciseIndex(sql);
  const rows = await selectExerciseSetCounts(sql, { start: now - FAMILIARITY_WINDOW_MS, end: now });
  return countMuscleSets(
    rows.map(({ exerciseId, setCount }) => ({
      muscles: exerciseIndex.findById(exerciseId)?.muscles ?? {},
      setCount,
    })),
  );
}

/** Reads the sessions around `session`, which may be older than those in Today's snapshot. */
async function readSessionImpact(
  sql: Sql,
  session: Session,
  muscle: Muscle,
): Promise<SessionImpact | null> {
  const sessions = await selectSessionOverviews(sql, {
    from: addDays(session.localDate, -MUSCLE_LOOKBACK_DAYS),
    to: addDays(session.localDate, 1),
  });
  return calculateSessionImpact(listFatigueEvents(sessions)[muscle], session.id);
}

export async function loadMuscleOverview(context: ServiceContext): Promise<MuscleOverview> {
  const { now, sessions, muscles, day, plan, limitingMuscle } = await loadToday(context);
  const isLimited = limitingMuscle !== null && limitingMuscle.recoveryPct < 100;
  return {
    now,
    sessions,
    muscles,
    sets28d: await context.database.read((sql) => readSetCounts(sql, now)),
    flaggedMuscles: day.checkIn?.flaggedMuscles ?? [],
    limit:
      isLimited && plan.day ? { muscle: limitingMuscle.muscle, splitDayName: plan.day.name } : null,
  };
}

export async function loadMuscleDetail(
  context: ServiceContext,
  muscle: Muscle,
): Promise<MuscleDetail> {
  const { now, sessions, muscles, sets28d, flaggedMuscles, limit } =
    await loadMuscleOverview(context);
  const state = muscles[muscle];
  return context.database.read(async (sql) => {
    const recentSessions = await selectMuscleSessions(
      sql,
      muscle,
      { start: now - RECENT_SESSION_WINDOW_MS, end: now },
      RECENT_SESSION_COUNT,
    );
    const [lastSession] = recentSessions;
    return {
      now,
      state,
      sets28d: sets28d[muscle],
      isFlagged: flaggedMuscles.includes(muscle),
      limitedDayName: limit?.muscle === muscle ? limit.splitDayName : null,
      curve: sampleRecoveryCurve(listFatigueEvents(sessions)[muscle], now, state.readyAt),
      recentSessions,
      lastImpact: lastSession ? await readSessionImpact(sql, lastSession, muscle) : null,
    };
  });
}
