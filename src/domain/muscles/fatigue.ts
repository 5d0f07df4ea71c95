import { getSessionInterval } from '@/domain/training/sessionLoad';
import { isRestorativeType } from '@/models/activity';
import {
  MUSCLES,
  type Familiarity,
  type Muscle,
  type MuscleRole,
  type RecoveryStatus,
} from '@/models/muscle';
import type { SessionOverview } from '@/models/session';
import type { Interval } from '@/models/time';
import { mapToRecord } from '@/utils/collections';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

// All values are the app's own estimates.
export const REFERENCE_FATIGUE = 600;
export const ROLE_LOAD_SHARES: Record<MuscleRole, number> = { primary: 1, supporting: 0.4 };
export const HALF_LIFE_HOURS: Record<Familiarity, number> = { new: 24, familiar: 18, trained: 14 };
export const FAMILIARITY_MIN_SESSIONS = { familiar: 4, trained: 9 } as const;
export const FAMILIARITY_DAYS = 28;
export const RECOVERY_THRESHOLDS = { recovering: 50, ready: 80 } as const;

export const FAMILIARITY_WINDOW_MS = FAMILIARITY_DAYS * DAY_MS;
const READY_FATIGUE = (REFERENCE_FATIGUE * (100 - RECOVERY_THRESHOLDS.ready)) / 100;

export type LoadedSession = Pick<
  SessionOverview,
  'id' | 'activityType' | 'start' | 'durationMin' | 'load' | 'muscles'
>;

/** One session's effect on one muscle. */
export interface FatigueEvent extends Interval {
  sessionId: string;
  role: MuscleRole;
  fatigue: number;
  /** Fixed by the familiarity at the session, so recovery never falls during rest. */
  halfLifeMs: number;
}

export type FatigueEvents = Record<Muscle, FatigueEvent[]>;

export function getFamiliarity(sessionCount: number): Familiarity {
  if (sessionCount >= FAMILIARITY_MIN_SESSIONS.trained) return 'trained';
  return sessionCount >= FAMILIARITY_MIN_SESSIONS.familiar ? 'familiar' : 'new';
}

export function getRecoveryStatus(recoveryPct: number): RecoveryStatus {
  if (recoveryPct >= RECOVERY_THRESHOLDS.ready) return 'ready';
  return recoveryPct >= RECOVERY_THRESHOLDS.recovering ? 'recovering' : 'fatigued';
}

/** Counts a session at `start` and those `earlierEvents` that are within the familiarity window. */
function getFamiliarityAt(earlierEvents: readonly FatigueEvent[], start: number): Familiarity {
  let sessionCount = 1;
  while (sessionCount < FAMILIARITY_MIN_SESSIONS.trained) {
    const event = earlierEvents[earlierEvents.length - sessionCount];
    if (!event || event.start <= start - FAMILIARITY_WINDOW_MS) break;
    sessionCount += 1;
  }
  return getFamiliarity(sessionCount);
}

/** Returns each muscle's events by ascending start. Mobility and cooldown add none. */
export function listFatigueEvents(sessions: readonly LoadedSession[]): FatigueEvents {
  const eventsByMuscle: FatigueEvents = mapToRecord(MUSCLES, () => []);
  for (const session of [...sessions].sort((left, right) => left.start - right.start)) {
    if (isRestorativeType(session.activityType)) continue;
    const { start, end } = getSessionInterval(session);
    for (const [muscle, role] of Object.entries(session.muscles) as [Muscle, MuscleRole][]) {
      const events = eventsByMuscle[muscle];
      const halfLifeMs = HALF_LIFE_HOURS[getFamiliarityAt(events, start)] * HOUR_MS;
      events.push({
        sessionId: session.id,
        role,
        start,
        end,
        fatigue: session.load * ROLE_LOAD_SHARES[role],
        halfLifeMs,
      });
    }
  }
  return eventsByMuscle;
}

/** Sums the events that have started by `instant`; each decays from its end. */
export function calculateFatigueAt(events: readonly FatigueEvent[], instant: number): number {
  let fatigue = 0;
  for (const event of events) {
    if (event.start > instant) continue;
    fatigue += event.fatigue * 0.5 ** (Math.max(0, instant - event.end) / event.halfLifeMs);
  }
  return fatigue;
}

export function toUnroundedRecoveryPct(fatigue: number): number {
  return 100 - Math.min(100, (fatigue / REFERENCE_FATIGUE) * 100);
}

export function toRecoveryPct(fatigue: number): number {
  return Math.round(toUnroundedRecoveryPct(fatigue));
}

/** Returns the minute at which the muscle becomes ready, or null if it is ready at `now`. */
export function findReadyAt(events: readonly FatigueEvent[], now: number): number | null {
  if (getRecoveryStatus(toRecoveryPct(calculateFatigueAt(events, now))) === 'ready') return null;

  // A sum of exponentials has no closed-form inverse. It is non-increasing, so bisection applies.
  let lowerBound = now;
  let upperBound = now + FAMILIARITY_WINDOW_MS;
  while (upperBound - lowerBound > MINUTE_MS / 4) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (calculateFatigueAt(events, midpoint) > READY_FATIGUE) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return Math.round(upperBound / MINUTE_MS) * MINUTE_MS;
}
