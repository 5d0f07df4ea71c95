import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. Lexical order equals chronological order. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Epoch milliseconds. */
export const instantSchema = z.int();

const MAX_UTC_OFFSET_MIN = 18 * 60;
export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);

/** A wall-clock time as `HH:MM`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Interval {
  start: number;
  end: number;
}
