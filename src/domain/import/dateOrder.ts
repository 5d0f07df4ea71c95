import { UserError } from '@/models/userError';

import type { Timestamp } from './timestamps';
import type { WorkoutLog } from './workoutLog';

/** Decides day-first or month-first once, from every distinct date cell of a file. */
export function detectDateOrder(
  timestampsByText: ReadonlyMap<string, Timestamp | null>,
): Pick<WorkoutLog, 'dateOrder' | 'ambiguousDate'> {
  let dayFirstText: string | undefined;
  let monthFirstText: string | undefined;
  let ambiguousDate: WorkoutLog['ambiguousDate'] = null;
  for (const [text, timestamp] of timestampsByText) {
    if (!timestamp) continue;
    const { dates } = timestamp;
    if (dates['month-first'] === null) dayFirstText ??= text;
    else if (dates['day-first'] === null) monthFirstText ??= text;
    else if (dates['day-first'] !== dates['month-first']) ambiguousDate ??= { text, dates };
  }

  if (dayFirstText && monthFirstText) {
    throw new UserError(
      `This file mixes day-first dates (“${dayFirstText}”) with month-first dates (“${monthFirstText}”). Export it again from the app.`,
    );
  }
  if (monthFirstText) return { dateOrder: 'month-first', ambiguousDate: null };
  return { dateOrder: 'day-first', ambiguousDate: dayFirstText ? null : ambiguousDate };
}
