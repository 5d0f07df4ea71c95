import { shiftWeek } from '@/domain/history/weeklyRecap';
import type { WeeklyRecap } from '@/models/history';
import type { DateRange, LocalDate } from '@/models/time';
import { formatDate, formatNumber } from '@/utils/format';
import { getWeekRange } from '@/utils/time';

/** Returns "4 Jan – 10 Jan", with the year of a week that ended in an earlier one. */
export function formatWeekDates({ from, to }: DateRange, today: LocalDate): string {
  const isPastYear = to.slice(0, 4) < today.slice(0, 4);
  return `${formatDate(from, 'dayMonth')} – ${formatDate(to, isPastYear ? 'withYear' : 'dayMonth')}`;
}

/** Returns "This week", "Last week" or, for any other week, undefined. */
export function findWeekName(week: DateRange, today: LocalDate): string | undefined {
  const currentWeek = getWeekRange(today);
  if (week.from === currentWeek.from) return 'This week';
  return week.from === shiftWeek(currentWeek, -1).from ? 'Last week' : undefined;
}

export function describeLoadChange({
  week,
  today,
  firstSessionDate,
  sessionCount,
  loadChangePct,
}: WeeklyRecap): string {
  const isUnfinished = week.to >= today;
  if (sessionCount === 0) {
    return isUnfinished ? 'No sessions yet this week' : 'No sessions that week';
  }
  if (firstSessionDate !== null && firstSessionDate >= week.from) return 'Your first logged week';
  const reference = isUnfinished ? 'this point last week' : 'the week before';
  if (loadChangePct === null) return `No training ${isUnfinished ? 'by ' : ''}${reference}`;
  if (loadChangePct === 0) return `Same load as ${reference}`;
  const direction = loadChangePct > 0 ? 'more' : 'less';
  return `${formatNumber(Math.abs(loadChangePct))}% ${direction} load than ${reference}`;
}
