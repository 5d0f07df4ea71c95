import type { DateOrder } from '@/models/import';
import { compareText } from '@/utils/collections';
import { toInstant, toTimeOfDay } from '@/utils/time';

import { resolveDate, resolveInstant, type Timestamp } from './timestamps';
import type { LoggedSession } from './workoutLog';

export interface DatedSession {
  logged: LoggedSession;
  start: number;
  isStartEstimated: boolean;
  isFuture: boolean;
  importKey: string;
}

export const ESTIMATED_START_MINUTE_OF_DAY = 12 * 60;

/**
 * The start as the file writes it, so the phone's zone cannot change it. It omits the seconds,
 * which spreadsheets drop, and the title, which the user can edit between exports.
 */
function formatStartKey(start: Timestamp, order: DateOrder): string {
  const date = resolveDate(start, order);
  if (start.secondOfDay === null) return date;
  return `${date}T${toTimeOfDay(Math.floor(start.secondOfDay / 60))}`;
}

/** Returns `sessions` by ascending start, each with a key that is unique within the file. */
export function resolveSessionStarts(
  sessions: readonly LoggedSession[],
  order: DateOrder,
  now: number,
): DatedSession[] {
  const datedSessions = sessions.map((logged) => {
    const importKey = formatStartKey(logged.start, order);
    const start = resolveInstant(logged.start, order);
    if (start !== null) {
      return { logged, importKey, start, isStartEstimated: false, isFuture: start > now };
    }
    const date = resolveDate(logged.start, order);
    return {
      logged,
      importKey,
      start: Math.min(now, toInstant(date, ESTIMATED_START_MINUTE_OF_DAY)),
      isStartEstimated: true,
      isFuture: toInstant(date, 0) > now,
    };
  });
  datedSessions.sort(
    (left, right) => left.start - right.start || compareText(left.logged.title, right.logged.title),
  );

  const countsByKey = new Map<string, number>();
  for (const session of datedSessions) {
    const count = (countsByKey.get(session.importKey) ?? 0) + 1;
    countsByKey.set(session.importKey, count);
    if (count > 1) session.importKey += `#${count}`;
  }
  return datedSessions;
}
