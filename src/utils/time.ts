import type { DateRange, Interval, LocalDate, TimeOfDay } from '@/models/time';

// Integer arithmetic instead of date-fns: these run per row, where date-fns is slow on Hermes.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
export const WEEK_DAYS = 7;

/** Returns the offset of the phone's current zone at `instant`, positive east of UTC. */
export function getUtcOffsetMin(instant: number): number {
  // Subtraction avoids the negative zero that unary minus gives in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: LocalDate): number {
  return (
    Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))) /
    DAY_MS
  );
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  const date = new Date(dayNumber * DAY_MS);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

export function toLocalDate(
  instant: number,
  utcOffsetMin: number = getUtcOffsetMin(instant),
): LocalDate {
  return fromDayNumber(Math.floor((instant + utcOffsetMin * MINUTE_MS) / DAY_MS));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const firstDayNumber = toDayNumber(from);
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

/** Returns the range of `dayCount` dates that ends on `to`. */
export function getTrailingRange(to: LocalDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(toDayNumber(date) * DAY_MS).getUTCDay() + 6) % WEEK_DAYS;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, -getWeekdayIndex(date));
  return { from, to: addDays(from, WEEK_DAYS - 1) };
}

/** Returns the wall-clock minutes since midnight at `instant`. */
export function getMinuteOfDay(
  instant: number,
  utcOffsetMin: number = getUtcOffsetMin(instant),
): number {
  return (Math.floor(instant / MINUTE_MS) + utcOffsetMin) % DAY_MIN;
}

/** Returns the minutes from `fromMinute` to the next `toMinute`, wrapping at midnight. */
export function countMinutesUntil(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + DAY_MIN) % DAY_MIN;
}

export function parseTimeOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

/** Returns the instant of `minuteOfDay` on `date` in the phone's current zone. */
export function toInstant(date: LocalDate, minuteOfDay: number): number {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    0,
    minuteOfDay,
  ).getTime();
}

/** Returns the length of the intersection; 0 or less when the intervals are disjoint. */
export function getOverlapMs(left: Interval, right: Interval): number {
  return Math.min(left.end, right.end) - Math.max(left.start, right.start);
}
