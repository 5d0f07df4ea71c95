import type { WeightUnit } from '@/models/settings';
import type { LocalDate } from '@/models/time';

import { roundNumber } from './math';
import {
  countDaysBetween,
  DAY_MS,
  getMinuteOfDay,
  MINUTE_MS,
  toDayNumber,
  toLocalDate,
} from './time';
import { fromKilograms, WEIGHT_FRACTION_DIGITS } from './units';

export interface RegionalFormat {
  /** A BCP 47 tag; undefined selects the runtime's default. */
  locale: string | undefined;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  /** Thursday 14 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

let regionalFormat: RegionalFormat = { locale: undefined, uses24HourClock: true };

// Constructing an Intl formatter crosses into native code on Hermes, so each is created once.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

export function setRegionalFormat(format: RegionalFormat): void {
  regionalFormat = format;
  dateFormatters.clear();
  numberFormatters.clear();
}

/** Formats wall-clock values as UTC, so a cached formatter stays right after a zone change. */
function formatWallClock(
  cacheKey: string,
  options: Intl.DateTimeFormatOptions,
  wallClockMs: number,
): string {
  let formatter = dateFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(regionalFormat.locale, { ...options, timeZone: 'UTC' });
    dateFormatters.set(cacheKey, formatter);
  }
  return formatter.format(wallClockMs);
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
  return formatWallClock(style, DATE_STYLES[style], toDayNumber(date) * DAY_MS);
}

/** Returns "today", "yesterday", "tomorrow", or the date, with its year if not the current one. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'today';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 1) return 'tomorrow';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const options: Intl.DateTimeFormatOptions = regionalFormat.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  return formatWallClock('time', options, minuteOfDay * MINUTE_MS);
}

/** Pass a record's own `utcOffsetMin` to show the time at which it happened locally. */
export function formatTime(instant: number, utcOffsetMin?: number): string {
  return formatMinuteOfDay(getMinuteOfDay(instant, utcOffsetMin));
}

/** Returns, for example, "tomorrow, 15:00". */
export function formatRelativeDateTime(instant: number, now: number): string {
  return `${formatRelativeDate(toLocalDate(instant), toLocalDate(now))}, ${formatTime(instant)}`;
}

export function formatNumber(
  value: number,
  maxFractionDigits = 0,
  minFractionDigits = maxFractionDigits,
): string {
  const cacheKey = `${minFractionDigits}-${maxFractionDigits}`;
  let formatter = numberFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(regionalFormat.locale, {
      minimumFractionDigits: minFractionDigits,
      maximumFractionDigits: maxFractionDigits,
    });
    numberFormatters.set(cacheKey, formatter);
  }
  return formatter.format(roundNumber(value, maxFractionDigits));
}

/** Returns "+3", "−2" (a typographic minus) or "0". */
export function formatSigned(value: number, fractionDigits = 0): string {
  const rounded = roundNumber(value, fractionDigits);
  const magnitude = formatNumber(Math.abs(rounded), fractionDigits);
  if (rounded === 0) return magnitude;
  return rounded > 0 ? `+${magnitude}` : `−${magnitude}`;
}

/** Returns "45 min", "7 h" or "7 h 02 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')} min`;
}

/** Returns, for example, "82.5 kg". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatNumber(fromKilograms(weightKg, unit), WEIGHT_FRACTION_DIGITS, 0)} ${unit}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
