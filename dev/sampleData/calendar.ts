import type { LocalDate } from '@/models/time';
import { getTrailingRange, getWeekdayIndex, listDates, toLocalDate } from '@/utils/time';

const BAD_WEEK = { firstDaysAgo: 44, lastDaysAgo: 38 };
const WATCH_GAP = { firstDaysAgo: 14, lastDaysAgo: 12 };

/** Indexed by weekday, from Monday. */
const WEEKLY_ACTIVITIES = ['lift', 'lift', 'mobility', 'lift', 'lift', 'run', 'rest'] as const;

export interface SampleDay {
  date: LocalDate;
  daysAgo: number;
  activity: (typeof WEEKLY_ACTIVITIES)[number];
  /** Short sleep, low HRV and little training. */
  isBadWeek: boolean;
  isWatchWorn: boolean;
}

/** Returns the `dayCount` days that end today. Today has no training yet. */
export function listSampleDays(now: number, dayCount: number): SampleDay[] {
  return listDates(getTrailingRange(toLocalDate(now), dayCount)).map((date, index) => {
    const daysAgo = dayCount - 1 - index;
    const isBadWeek = daysAgo <= BAD_WEEK.firstDaysAgo && daysAgo >= BAD_WEEK.lastDaysAgo;
    const isRestDay = daysAgo === 0 || (isBadWeek && daysAgo < BAD_WEEK.firstDaysAgo - 2);
    return {
      date,
      daysAgo,
      activity: isRestDay ? 'rest' : (WEEKLY_ACTIVITIES[getWeekdayIndex(date)] ?? 'rest'),
      isBadWeek,
      isWatchWorn: daysAgo > WATCH_GAP.firstDaysAgo || daysAgo < WATCH_GAP.lastDaysAgo,
    };
  });
}
