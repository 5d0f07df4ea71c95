import type { SessionOption } from '@/models/coaching';
import { MUSCLE_LABELS, type Muscle } from '@/models/muscle';
import { formatDate, formatList, formatRelativeDate } from '@/utils/format';
import { countDaysBetween, getMinuteOfDay, HOUR_MS, toLocalDate, WEEK_DAYS } from '@/utils/time';

const SINGULAR_MUSCLES: readonly Muscle[] = ['chest', 'upper_back', 'lower_back', 'neck'];

export function formatMuscleName(muscle: Muscle): string {
  return MUSCLE_LABELS[muscle].toLowerCase();
}

export function formatMuscleList(muscles: readonly Muscle[]): string {
  return formatList(muscles.map(formatMuscleName));
}

/** Returns "your chest is" or "your quads are". */
export function formatMuscleSubject(muscle: Muscle): string {
  return `your ${formatMuscleName(muscle)} ${SINGULAR_MUSCLES.includes(muscle) ? 'is' : 'are'}`;
}

/** A split day's name is the user's own text, so it keeps its case. */
export function formatLogLabel({ title, splitDayId }: SessionOption): string {
  return `Log ${splitDayId === null ? title.toLowerCase() : title}`;
}

/** The hours before this one belong to the previous date's night. */
const MORNING_START_HOUR = 5;
const DAY_PARTS = [
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 22 },
] as const;

/** Returns, for example, "this afternoon", "tonight", "tomorrow morning" or "Saturday evening". */
export function formatDayPart(instant: number, now: number): string {
  const hour = getMinuteOfDay(instant) / 60;
  const isAfterMidnight = hour < MORNING_START_HOUR;
  const part = isAfterMidnight ? undefined : DAY_PARTS.find(({ endHour }) => hour < endHour)?.name;
  const today = toLocalDate(now);
  const date = toLocalDate(isAfterMidnight ? instant - 12 * HOUR_MS : instant);
  const dayOffset = countDaysBetween(today, date);
  // From a week ahead, a weekday's name would be ambiguous.
  if (dayOffset >= WEEK_DAYS) return formatRelativeDate(date, today);
  if (dayOffset <= 0 && part) return `this ${part}`;
  if (dayOffset < 0) return 'tonight';
  // Read after midnight, "tonight" and "tomorrow" would be understood as one day earlier.
  const isNowAfterMidnight = getMinuteOfDay(now) / 60 < MORNING_START_HOUR;
  if (isNowAfterMidnight || dayOffset > 1) {
    return `${formatDate(date, 'weekday')} ${part ?? 'night'}`;
  }
  return dayOffset === 0 ? 'tonight' : `tomorrow ${part ?? 'night'}`;
}
