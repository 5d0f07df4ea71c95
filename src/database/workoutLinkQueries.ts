import type { HealthWorkout } from '@/models/health';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { HEALTH_WORKOUTS_TABLE } from './healthWorkoutRepository';
import { selectRows } from './table';

export type LinkedWorkout = HealthWorkout & { sessionId: string };

/**
 * Returns one workout per imported session that has no details yet: those that start in `range`,
 * and `workoutId` wherever it starts. The metrics are the session's, which unite all its copies.
 */
export function selectUnloggedWorkouts(
  sql: Sql,
  range: Interval,
  workoutId: string | null,
): Promise<LinkedWorkout[]> {
  return sql.getAllAsync<LinkedWorkout>(
    `SELECT w.id, w.sport, w.start, w."end", w.source, w.utcOffsetMin, w.sessionId, s.avgHr, s.energyKcal
     FROM health_workouts AS w CROSS JOIN sessions AS s ON s.id = w.sessionId
     WHERE (w.start BETWEEN ? AND ? OR w.id = ?) AND s.healthWorkoutId = w.id
       AND s.origin = 'health' AND NOT s.isUserEdited AND s.importKey IS NULL
     ORDER BY w.start DESC`,
    [range.start, range.end, workoutId],
  );
}

export function selectLinkedWorkouts(sql: Sql, sessionId: string): Promise<HealthWorkout[]> {
  return selectRows(sql, HEALTH_WORKOUTS_TABLE, 'WHERE sessionId = ? ORDER BY start', [sessionId]);
}

/** Links the workouts of `sessionIds` to `targetId`, then deletes those sessions. */
export async function replaceWorkoutSessions(
  sql: Sql,
  sessionIds: readonly string[],
  targetId: string,
): Promise<void> {
  if (sessionIds.length === 0) return;
  const idList = JSON.stringify(sessionIds);
  await sql.runAsync(
    'UPDATE health_workouts SET sessionId = ? WHERE sessionId IN (SELECT value FROM json_each(?))',
    [targetId, idList],
  );
  await sql.runAsync('DELETE FROM sessions WHERE id IN (SELECT value FROM json_each(?))', [idList]);
}
