import { joinTopSets } from '@/domain/training/sessionSets';
import type { SessionWithSets } from '@/models/session';
import type { Snapshot } from '@/models/snapshot';
import { compareText } from '@/utils/collections';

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
  return joinTopSets(sessions, topSets)
    .map((session) => ({
      ...session,
      splitDayName: dayNamesById.get(session.splitDayId) ?? null,
    }))
    .sort((left, right) => left.start - right.start || compareText(left.id, right.id));
}
