import { isResistanceType, isRestorativeType, type ActivityType } from '@/models/activity';
import type { HealthWorkout } from '@/models/health';
import { SESSION_LIMITS, type Session } from '@/models/session';
import { SPORT_DEFINITIONS } from '@/models/sport';
import type { Interval } from '@/models/time';
import { findMaxBy } from '@/utils/collections';
import { getOverlapMs, MINUTE_MS, toLocalDate } from '@/utils/time';

import { calculateSessionLoad, getSessionInterval } from './sessionLoad';

/** Logged times are rough, but a warm-up jog inside a long session is not the same activity. */
const MIN_OVERLAP_SHARE = 1 / 3;

type MatchableWorkout = Pick<HealthWorkout, 'sport' | 'start' | 'end' | 'utcOffsetMin'>;
type MatchableSession = Pick<Session, 'activityType' | 'start' | 'durationMin'> &
  Partial<Pick<Session, 'isStartEstimated' | 'localDate'>>;

/** Both resistance, both cardio or both restorative; hybrid matches the first two. */
export function areTypesCompatible(left: ActivityType, right: ActivityType): boolean {
  if (isRestorativeType(left) || isRestorativeType(right)) {
    return isRestorativeType(left) && isRestorativeType(right);
  }
  if (left === 'hybrid' || right === 'hybrid') return true;
  return isResistanceType(left) === isResistanceType(right);
}

export function getWorkoutType({ sport }: Pick<HealthWorkout, 'sport'>): ActivityType {
  return SPORT_DEFINITIONS[sport].activityType;
}

/** Returns whole minutes, capped because a watch that is left running records for hours. */
export function getWorkoutDurationMin({ start, end }: Interval): number {
  return Math.min(SESSION_LIMITS.durationMin.max, Math.round((end - start) / MINUTE_MS));
}

/** Returns how well the two match, greater being better, or 0 if they are different activities. */
function scoreMatch(session: MatchableSession, workout: MatchableWorkout): number {
  const workoutType = getWorkoutType(workout);
  if (!areTypesCompatible(session.activityType, workoutType)) return 0;
  const durationMin = getWorkoutDurationMin(workout);

  if (session.isStartEstimated) {
    const isSameDate = session.localDate === toLocalDate(workout.start, workout.utcOffsetMin);
    // Prefers the date's longest workout, and ranks below every match by overlap.
    const score = (MIN_OVERLAP_SHARE * durationMin) / (SESSION_LIMITS.durationMin.max + 1);
    return isSameDate && isResistanceType(workoutType) ? score : 0;
  }

  const workoutInterval = getSessionInterval({ start: workout.start, durationMin });
  const overlapMs = getOverlapMs(getSessionInterval(session), workoutInterval);
  const overlapShare = overlapMs / (Math.max(session.durationMin, durationMin) * MINUTE_MS);
  return overlapShare >= MIN_OVERLAP_SHARE ? overlapShare : 0;
}

function findBestMatch<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate | undefined {
  const best = findMaxBy(candidates, getScore);
  return best !== undefined && getScore(best) > 0 ? best : undefined;
}

/**
 * Returns the workout that records the same activity as `session`: one of a compatible type that
 * overlaps a third of the longer of the two or, if `session` has no time, its date's strength workout.
 */
export function findMatchingWorkout<Workout extends MatchableWorkout>(
  session: MatchableSession,
  workouts: readonly Workout[],
): Workout | undefined {
  return findBestMatch(workouts, (workout) => scoreMatch(session, workout));
}

/** The reverse of `findMatchingWorkout`, by the same rules. */
export function findMatchingSession<Candidate extends MatchableSession>(
  workout: MatchableWorkout,
  sessions: readonly Candidate[],
): Candidate | undefined {
  return findBestMatch(sessions, (session) => scoreMatch(session, workout));
}

/**
 * Returns `session` linked to `workout`, with missing heart rate and energy filled and its load
 * recomputed. Measured times replace estimated ones, unless the user has edited the session.
 */
export function attachWorkout(
  session: Session,
  workout: Omit<HealthWorkout, 'sessionId'>,
  birthYear: number | null,
): Session {
  const attached: Session = {
    ...session,
    healthWorkoutId: session.healthWorkoutId ?? workout.id,
    avgHr: session.avgHr ?? workout.avgHr,
    energyKcal: session.energyKcal ?? workout.energyKcal,
  };
  if (session.isStartEstimated && !session.isUserEdited) {
    attached.start = workout.start;
    attached.utcOffsetMin = workout.utcOffsetMin;
    attached.isStartEstimated = false;
    if (session.splitAssignedAt === session.start) attached.splitAssignedAt = workout.start;
  }
  if (session.isDurationEstimated && !session.isUserEdited) {
    attached.durationMin = getWorkoutDurationMin(workout);
    attached.isDurationEstimated = false;
  }
  return { ...attached, ...calculateSessionLoad(attached, birthYear) };
}
