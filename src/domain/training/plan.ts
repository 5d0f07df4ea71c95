import type { ActivityType } from '@/models/activity';
import type { MuscleState, MuscleStates } from '@/models/muscle';
import type { SessionOverview } from '@/models/session';
import type { DayChoice, Plan, ScheduledDay, SplitDay } from '@/models/split';
import type { LocalDate } from '@/models/time';
import { findMaxBy } from '@/utils/collections';
import { toLocalDate } from '@/utils/time';

const MAIN_SESSION_TYPES: readonly ActivityType[] = ['strength', 'functional', 'hybrid'];

/** Whether the session counts as the day's training. */
export function isMainSession(
  session: Pick<SessionOverview, 'activityType' | 'splitDayId'>,
): boolean {
  return session.splitDayId !== null || MAIN_SESSION_TYPES.includes(session.activityType);
}

/**
 * Whether the session is dated `today` both where it happened and in the phone's current zone.
 * Westward travel can repeat a date, and its earlier training must not mark it as done again.
 */
export function isTodaySession(
  session: Pick<SessionOverview, 'localDate' | 'start'>,
  today: LocalDate,
): boolean {
  return session.localDate === today && toLocalDate(session.start) === today;
}

/** Returns the day that follows `splitDayId` cyclically; the first day for an unknown id. */
export function getNextSplitDay(
  days: readonly SplitDay[],
  splitDayId: string | undefined,
): SplitDay | null {
  const index = days.findIndex((day) => day.id === splitDayId);
  return days[(index + 1) % days.length] ?? null;
}

export function resolvePlan(
  days: readonly ScheduledDay[],
  todayChoice: DayChoice | undefined,
  todaySessions: readonly SessionOverview[],
): Plan {
  const isDone = todaySessions.some(isMainSession);
  const lastAssignedDay = findMaxBy(days, (day) => day.lastAssignedAt ?? -Infinity);
  const nextDay = getNextSplitDay(days, lastAssignedDay?.id);

  const isChoiceCurrent =
    todayChoice && todayChoice.chosenAt > (lastAssignedDay?.lastAssignedAt ?? -Infinity);
  const chosenDay = isChoiceCurrent
    ? days.find((day) => day.id === todayChoice.splitDayId)
    : undefined;
  return { day: chosenDay ?? nextDay, isDone };
}

/** Returns the day's muscle with the lowest recovery. */
export function findLimitingMuscle(day: SplitDay | null, states: MuscleStates): MuscleState | null {
  const dayStates = day?.muscles.map((muscle) => states[muscle]) ?? [];
  return findMaxBy(dayStates, (state) => state.fatigue) ?? null;
}
