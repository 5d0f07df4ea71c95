import type { ActivityType } from '@/models/activity';
import type { Session } from '@/models/session';
import type { Interval } from '@/models/time';
import { MINUTE_MS } from '@/utils/time';

/** Stands in for a missing RPE (estimate). */
export const ESTIMATED_RPE: Record<ActivityType, number> = {
  strength: 7,
  functional: 7,
  hybrid: 7,
  core: 5,
  cardio: 5,
  mobility: 2,
  cooldown: 2,
};

export const MAX_HR = { withoutAge: 190, ageIntercept: 220 } as const;
/** Maps a share of maximum heart rate onto the ten-point RPE scale. */
const HEART_RATE_SCALE = 10;
export const KCAL_PER_LOAD_UNIT = 10;

type LoadInputs = Pick<
  Session,
  'activityType' | 'start' | 'durationMin' | 'rpe' | 'avgHr' | 'energyKcal'
>;

/** Uses the age in the year of `instant`, so a session's load does not drift as the user ages. */
function estimateMaxHr(birthYear: number | null, instant: number): number {
  if (birthYear === null) return MAX_HR.withoutAge;
  return MAX_HR.ageIntercept - (new Date(instant).getUTCFullYear() - birthYear);
}

export function calculateSessionLoad(
  session: LoadInputs,
  birthYear: number | null,
): Pick<Session, 'load' | 'loadMethod'> {
  const { activityType, durationMin, rpe, avgHr, energyKcal } = session;
  const usesCardioOrder = activityType === 'cardio' || (activityType === 'hybrid' && rpe === null);
  if (usesCardioOrder && avgHr !== null) {
    const intensity = (avgHr / estimateMaxHr(birthYear, session.start)) * HEART_RATE_SCALE;
    return { load: Math.round(durationMin * intensity), loadMethod: 'heartRate' };
  }
  if (usesCardioOrder && energyKcal !== null) {
    return { load: Math.round(energyKcal / KCAL_PER_LOAD_UNIT), loadMethod: 'energy' };
  }
  if (rpe !== null) return { load: durationMin * rpe, loadMethod: 'rpe' };
  return { load: durationMin * ESTIMATED_RPE[activityType], loadMethod: 'estimatedRpe' };
}

export function getSessionInterval(session: Pick<Session, 'start' | 'durationMin'>): Interval {
  return { start: session.start, end: session.start + session.durationMin * MINUTE_MS };
}
