import { isMainSession } from '@/domain/training/plan';
import { CHRONIC_DAYS } from '@/domain/training/workload';
import type { TodaySnapshot } from '@/models/today';
import { addDays, countDaysBetween } from '@/utils/time';

const MIN_BREAK_DAYS = 14;

/** Returns the days since the last main session if they amount to a break, else null. */
export function findOngoingBreakDays({ sessions, day }: TodaySnapshot): number | null {
  const lastSession = sessions.filter(isMainSession).at(-1);
  const dayCount = lastSession ? countDaysBetween(lastSession.localDate, day.date) : 0;
  return dayCount >= MIN_BREAK_DAYS ? dayCount : null;
}

/** Returns the length of the latest break that still lowers the chronic load, else null. */
export function findEndedBreakDays({ sessions, day }: TodaySnapshot): number | null {
  const windowStart = addDays(day.date, -CHRONIC_DAYS);
  let breakDays: number | null = null;
  for (const [index, session] of sessions.entries()) {
    const previousSession = sessions[index - 1];
    if (!previousSession || session.localDate <= windowStart) continue;
    const gapDays = countDaysBetween(previousSession.localDate, session.localDate);
    if (gapDays >= MIN_BREAK_DAYS) breakDays = gapDays;
  }
  return breakDays;
}
