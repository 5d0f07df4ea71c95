import type { MuscleRole } from '@/models/muscle';
import { sortAscending } from '@/utils/math';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import {
  calculateFatigueAt,
  toRecoveryPct,
  toUnroundedRecoveryPct,
  type FatigueEvent,
} from './fatigue';

const CURVE_PAST_MS = 7 * DAY_MS;
const CURVE_FUTURE_MS = 3 * DAY_MS;
const CURVE_STEP_MS = 2 * HOUR_MS;

export interface RecoveryPoint {
  instant: number;
  /** Unrounded, because whole percentages would draw the curve as steps. */
  recoveryPct: number;
}

/** One session's effect on one muscle. */
export interface SessionImpact {
  role: MuscleRole;
  /** The role's share of the session load. */
  load: number;
  recoveryPctBefore: number;
  recoveryPctAfter: number;
}

/**
 * Samples recovery from a week before `now` to three days after it, or to `readyAt` if that is
 * later. The points include `now` and both sides of each session's drop.
 */
export function sampleRecoveryCurve(
  events: readonly FatigueEvent[],
  now: number,
  readyAt: number | null,
): RecoveryPoint[] {
  const from = now - CURVE_PAST_MS;
  const to = Math.max(now + CURVE_FUTURE_MS, readyAt ?? now);
  const instants = new Set([now, to]);
  for (let instant = from; instant < to; instant += CURVE_STEP_MS) instants.add(instant);
  for (const { start } of events) if (start > from) instants.add(start - 1).add(start);
  return sortAscending(instants).map((instant) => ({
    instant,
    recoveryPct: toUnroundedRecoveryPct(calculateFatigueAt(events, instant)),
  }));
}

/** Compares recovery at the session's start and end; null if it did not fatigue the muscle. */
export function calculateSessionImpact(
  events: readonly FatigueEvent[],
  sessionId: string,
): SessionImpact | null {
  const event = events.find((candidate) => candidate.sessionId === sessionId);
  if (!event) return null;
  const otherEvents = events.filter((other) => other !== event);
  return {
    role: event.role,
    load: Math.round(event.fatigue),
    recoveryPctBefore: toRecoveryPct(calculateFatigueAt(otherEvents, event.start)),
    recoveryPctAfter: toRecoveryPct(calculateFatigueAt(events, event.end)),
  };
}
