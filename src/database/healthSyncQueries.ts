import type { HealthWorkout } from '@/models/health';
import type { Session } from '@/models/session';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { HEALTH_WORKOUTS_TABLE } from './healthWorkoutRepository';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';

const IN_RANGE_OR_LISTED = 'WHERE start BETWEEN ? AND ? OR id IN (SELECT value FROM json_each(?))';

/** Returns the workouts that start in `range`, and those in `ids` wherever they start. */
export function selectWorkoutsForSync(
  sql: Sql,
  range: Interval,
  ids: readonly string[],
): Promise<HealthWorkout[]> {
  const params = [range.start, range.end, JSON.stringify(ids)];
  return selectRows(sql, HEALTH_WORKOUTS_TABLE, IN_RANGE_OR_LISTED, params);
}

/** Returns the sessions that start in `range`, and those in `ids` wherever they start. */
export function selectSessionsForSync(
  sql: Sql,
  range: Interval,
  ids: readonly string[],
): Promise<Session[]> {
  const params = [range.start, range.end, JSON.stringify(ids)];
  return selectRows(sql, SESSIONS_TABLE, IN_RANGE_OR_LISTED, params);
}

/** Copies the start of each of `sessionIds` to its sets, and returns their exercise ids. */
export async function updateTopSetStarts(
  sql: Sql,
  sessionIds: readonly string[],
): Promise<string[]> {
  if (sessionIds.length === 0) return [];
  const rows = await sql.getAllAsync<{ exerciseId: string }>(
    `UPDATE top_sets SET sessionStart = (SELECT start FROM sessions WHERE id = sessionId)
     WHERE sessionId IN (SELECT value FROM json_each(?)) RETURNING exerciseId`,
    [JSON.stringify(sessionIds)],
  );
  return rows.map((row) => row.exerciseId);
}
