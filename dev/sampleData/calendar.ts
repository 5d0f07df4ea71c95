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

function getActivity(date: LocalDate, daysAgo: number, isBadWeek: boolean): SampleDay['activity'] {
  // On any weekday, the app opens before today's session and with muscles still recovering.
  if (daysAgo === 0) return 'rest';
  if (daysAgo === 1) return 'lift';
  if (isBadWeek && daysAgo < BAD_WEEK.firstDaysAgo - 2) return 'rest';
  return WEEKLY_ACTIVITIES[getWeekdayIndex(date)] ?? 'rest';
}

/** Returns the `dayCount` days that end today. */
export function listSampleDays(now: number, dayCount: number): SampleDay[] {
  return listDates(getTrailingRange(toLocalDate(now), dayCount)).map((date, index) => {
    const daysAgo = dayCount - 1 - index;
    const isBadWeek = daysAgo <= BAD_WEEK.firstDaysAgo && daysAgo >= BAD_WEEK.lastDaysAgo;
    return {
      date,
      daysAgo,
      activity: getActivity(date, daysAgo, isBadWeek),
      isBadWeek,
      isWatchWorn: daysAgo > WATCH_GAP.firstDaysAgo || daysAgo < WATCH_GAP.lastDaysAgo,
    };
  });
}
