import type { DateOrder } from '@/models/import';
import type { LocalDate } from '@/models/time';
import { DAY_MS, fromDayNumber, MINUTE_MS, SECOND_MS, toDayNumber, toInstant } from '@/utils/time';

import { findMonthByName } from './monthNames';

/** A date cell as written. Only a numeric date such as 3/4/2025 differs between the two orders. */
export interface Timestamp {
  /** Null for an order in which the date does not exist; at least one is set. */
  dates: Record<DateOrder, LocalDate | null>;
  /** Null when the cell has no time. */
  secondOfDay: number | null;
  /** Null when the cell is a wall-clock time without a zone. */
  utcOffsetMin: number | null;
}

const TIME_SUFFIX =
  /(?:T|,? |,)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|[+-]\d{2}:?\d{2})?$/i;
/** 2025-08-26 */
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
/** 26/8/2025, 8/26/25 */
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
/** 26 Aug 2025, 26. Aug. 2025, 26-Aug-25, 26 de ago. de 2025 */
const DAY_THEN_NAME_DATE = /^(\d{1,2})\.?[ -](?:de )?([^\d ,-]+),?[ -](?:de )?(\d{4}|\d{2})$/;
/** Aug 26, 2025 */
const NAME_THEN_DAY_DATE = /^([^\d ]+) (\d{1,2}),? (\d{4})$/;
/** 45895.368: a spreadsheet's days since 30 December 1899. This range covers 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_UNIX_EPOCH = 25_569;

const DAY_SEC = DAY_MS / SECOND_MS;
const MIN_YEAR = 1970;

function createDate(
  yearText: string | undefined,
  month: string | number | undefined,
  day: string | undefined,
): LocalDate | null {
  const year = Number(yearText) + (yearText?.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  // Date.UTC rolls 31 February over into March.
  const isValid = year >= MIN_YEAR && date.getUTCMonth() + 1 === Number(month);
  return isValid ? fromDayNumber(date.getTime() / DAY_MS) : null;
}

function parseUnambiguousDate(text: string): LocalDate | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_THEN_NAME_DATE.exec(text);
  if (dayFirst) return createDate(dayFirst[3], findMonthByName(dayFirst[2] ?? ''), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY_DATE.exec(text);
  return nameFirst && createDate(nameFirst[3], findMonthByName(nameFirst[1] ?? ''), nameFirst[2]);
}

function parseDates(text: string): Timestamp['dates'] {
  const [, first, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (year === undefined) {
    const date = parseUnambiguousDate(text);
    return { 'day-first': date, 'month-first': date };
  }
  return {
    'day-first': createDate(year, second, first),
    'month-first': createDate(year, first, second),
  };
}

function parseUtcOffsetMin(zone: string | undefined): number | null {
  if (zone === undefined) return null;
  if (zone.length === 1) return 0;
  const offsetMin = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2));
  return zone.startsWith('-') ? -offsetMin : offsetMin;
}

function parseTime(match: RegExpExecArray): Omit<Timestamp, 'dates'> | null {
  const [, hourText, minute, second = 0, dayPeriod, zone] = match;
  let hour = Number(hourText);
  if (hour > (dayPeriod ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return null;
  if (dayPeriod) hour = (hour % 12) + (dayPeriod.toLowerCase() === 'p' ? 12 : 0);
  return {
    secondOfDay: (hour * 60 + Number(minute)) * 60 + Number(second),
    utcOffsetMin: parseUtcOffsetMin(zone),
  };
}

function parseSerialDate(text: string): Timestamp {
  const serial = Number(text.replace(',', '.'));
  const epochSec = Math.round((serial - SERIAL_OF_UNIX_EPOCH) * DAY_SEC);
  const date = fromDayNumber(Math.floor(epochSec / DAY_SEC));
  return {
    dates: { 'day-first': date, 'month-first': date },
    secondOfDay: Number.isInteger(serial) ? null : epochSec % DAY_SEC,
    utcOffsetMin: null,
  };
}

/** Parses `cell` by explicit formats, because `new Date(text)` accepts fewer forms on Hermes. */
export function parseTimestamp(cell: string): Timestamp | null {
  const text = cell.replace(/\s+/g, ' ');
  if (SERIAL_DATE.test(text)) return parseSerialDate(text);
  const timeMatch = TIME_SUFFIX.exec(text);
  const time = timeMatch ? parseTime(timeMatch) : { secondOfDay: null, utcOffsetMin: null };
  const dates = parseDates(text.slice(0, timeMatch?.index));
  const hasDate = dates['day-first'] !== null || dates['month-first'] !== null;
  return time && hasDate ? { dates, ...time } : null;
}

/** Returns the date in `order`, or in the other order if it exists only in that. */
export function resolveDate({ dates }: Timestamp, order: DateOrder): LocalDate {
  const date = dates[order] ?? dates['day-first'] ?? dates['month-first'];
  if (date === null) throw new Error('timestamp.dates has no date in either order');
  return date;
}

/** Reads a time without a zone in the phone's current zone. Returns null if there is no time. */
export function resolveInstant(timestamp: Timestamp, order: DateOrder): number | null {
  const { secondOfDay, utcOffsetMin } = timestamp;
  if (secondOfDay === null) return null;
  const date = resolveDate(timestamp, order);
  if (utcOffsetMin === null) {
    return toInstant(date, Math.floor(secondOfDay / 60)) + (secondOfDay % 60) * SECOND_MS;
  }
  return toDayNumber(date) * DAY_MS + secondOfDay * SECOND_MS - utcOffsetMin * MINUTE_MS;
}
