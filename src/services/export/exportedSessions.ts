import type { SessionWithSets } from '@/models/session';
import type { Snapshot } from '@/models/snapshot';
import { compareText, groupByKey } from '@/utils/collections';

export const SESSION_TABLE_KEYS = ['splitDays', 'sessions', 'topSets'] as const;

export interface ExportedSession extends SessionWithSets {
  splitDayName: string | null;
}

/** Joins each session with its sets and split day, by ascending start. */
export function listExportedSessions({
  splitDays,
  sessions,
  topSets,
}: Snapshot<(typeof SESSION_TABLE_KEYS)[number]>): ExportedSession[] {
  const dayNamesById = new Map<string | null, string>(splitDays.map((day) => [day.id, day.name]));
  const setsBySessionId = groupByKey(topSets, (topSet) => topSet.sessionId);
  return sessions
    .map((session) => ({
      ...session,
      splitDayName: dayNamesById.get(session.splitDayId) ?? null,
      topSets: setsBySessionId.get(session.id) ?? [],
    }))
    .sort((left, right) => left.start - right.start || compareText(left.id, right.id));
}
