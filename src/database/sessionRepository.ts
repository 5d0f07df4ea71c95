import type { DailyLoad } from '@/models/readiness';
import { SESSION_OVERVIEW_KEYS, type Session, type SessionOverview } from '@/models/session';
import type { DateRange, LocalDate } from '@/models/time';

import type { Sql } from './connection';
import { selectColumns, selectRows, upsertRows, type Table } from './table';

export const SESSIONS_TABLE: Table<Session> = {
  name: 'sessions',
  primaryKey: ['id'],
  columns: {
    id: 'plain',
    activityType: 'plain',
    name: 'plain',
    sport: 'plain',
    start: 'plain',
    localDate: 'plain',
    utcOffsetMin: 'plain',
    durationMin: 'plain',
    rpe: 'plain',
    feel: 'plain',
    notes: 'plain',
    muscles: 'json',
    patterns: 'json',
    equipment: 'json',
    avgHr: 'plain',
    energyKcal: 'plain',
    load: 'plain',
    loadMethod: 'plain',
    healthWorkoutId: 'plain',
    splitDayId: 'plain',
    splitAssignedAt: 'plain',
    origin: 'plain',
    isUserEdited: 'boolean',
    isDurationEstimated: 'boolean',
    isStartEstimated: 'boolean',
    importKey: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
};

export async function findSession(sql: Sql, sessionId: string): Promise<Session | undefined> {
  const [session] = await selectRows(sql, SESSIONS_TABLE, 'WHERE id = ?', [sessionId]);
  return session;
}

/** Returns the sessions dated in `range`, by ascending start. */
export function selectSessionOverviews(sql: Sql, range: DateRange): Promise<SessionOverview[]> {
  return selectColumns(
    sql,
    SESSIONS_TABLE,
    SESSION_OVERVIEW_KEYS,
    'WHERE localDate BETWEEN ? AND ? ORDER BY start',
    [range.from, range.to],
  );
}

export function selectDailyLoads(sql: Sql, range: DateRange): Promise<DailyLoad[]> {
  return sql.getAllAsync<DailyLoad>(
    'SELECT localDate AS date, sum(load) AS load FROM sessions WHERE localDate BETWEEN ? AND ? GROUP BY localDate',
    [range.from, range.to],
  );
}

export function upsertSessions(sql: Sql, sessions: readonly Session[]): Promise<void> {
  return upsertRows(sql, SESSIONS_TABLE, sessions);
}

/** Also deletes the session's top sets and detaches its health workouts, by foreign key. */
export async function deleteSessionRow(sql: Sql, sessionId: string): Promise<void> {
  await sql.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

export async function findFirstSessionDate(sql: Sql): Promise<LocalDate | null> {
  const [row] = await sql.getAllAsync<{ date: LocalDate | null }>(
    'SELECT min(localDate) AS date FROM sessions',
    [],
  );
  return row?.date ?? null;
}
