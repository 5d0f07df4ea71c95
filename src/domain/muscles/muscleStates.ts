import { MUSCLES, type Muscle, type MuscleState, type MuscleStates } from '@/models/muscle';
import { findMaxBy, mapToRecord } from '@/utils/collections';
import { sumValues } from '@/utils/math';

import {
  calculateFatigueAt,
  FAMILIARITY_DAYS,
  FAMILIARITY_WINDOW_MS,
  findReadyAt,
  getFamiliarity,
  listFatigueEvents,
  toRecoveryPct,
  type FatigueEvent,
  type LoadedSession,
} from './fatigue';

/** The window whose fatigue counts, plus the window that sets its sessions' familiarity. */
export const MUSCLE_LOOKBACK_DAYS = 2 * FAMILIARITY_DAYS;

function calculateMuscleState(
  muscle: Muscle,
  events: readonly FatigueEvent[],
  now: number,
): MuscleState {
  const startedEvents = events.filter((event) => event.start <= now);
  // Older fatigue has halved at least 28 times.
  const recentEvents = startedEvents.filter((event) => event.start > now - FAMILIARITY_WINDOW_MS);
  const fatigue = calculateFatigueAt(recentEvents, now);
  return {
    muscle,
    fatigue,
    recoveryPct: toRecoveryPct(fatigue),
    readyAt: findReadyAt(recentEvents, now),
    lastTrained: startedEvents.at(-1)?.end ?? null,
    sessionCount28d: recentEvents.length,
    load28d: sumValues(recentEvents.map((event) => event.fatigue)),
    familiarity: getFamiliarity(recentEvents.length),
  };
}

/** `sessions` must cover the `MUSCLE_LOOKBACK_DAYS` before `now`. */
export function calculateMuscleStates(
  sessions: readonly LoadedSession[],
  now: number,
): MuscleStates {
  const eventsByMuscle = listFatigueEvents(sessions);
  return mapToRecord(MUSCLES, (muscle) =>
    calculateMuscleState(muscle, eventsByMuscle[muscle], now),
  );
}

/** Returns the state of the one of `muscles` that is ready last; undefined if all are ready. */
export function findLastReadyMuscle(
  muscles: readonly Muscle[],
  states: MuscleStates,
): MuscleState | undefined {
  return findMaxBy(
    muscles.map((muscle) => states[muscle]),
    ({ readyAt }) => readyAt ?? -Infinity,
  );
}
