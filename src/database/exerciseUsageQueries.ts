import type { Exercise } from '@/models/exercise';

import type { Sql } from './connection';

/** Bounds the scan; about three months of regular training. */
const RECENT_SESSION_COUNT = 60;

/** Returns the exercises of the latest sessions, most recently logged first. */
export async function selectRecentExerciseIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ exerciseId: string }>(
    `SELECT exerciseId FROM top_sets
     WHERE sessionId IN (SELECT id FROM sessions ORDER BY start DESC LIMIT ?)
     GROUP BY exerciseId ORDER BY max(sessionStart) DESC, min(position)`,
    [RECENT_SESSION_COUNT],
  );
  return rows.map((row) => row.exerciseId);
}

/** Returns the number of sessions that use each custom exercise, by exercise id. */
export async function selectCustomSessionCounts(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ id: string; sessionCount: number }>(
    `SELECT id, (SELECT count(DISTINCT sessionId) FROM top_sets WHERE exerciseId = custom_exercises.id) AS sessionCount
     FROM custom_exercises`,
    [],
  );
  return new Map(rows.map((row) => [row.id, row.sessionCount]));
}

/** Points the aliases of the custom exercise `sourceId` at `target`, and deletes the source. */
export async function replaceCustomExercise(
  sql: Sql,
  sourceId: string,
  target: Pick<Exercise, 'id'>,
): Promise<void> {
  await sql.runAsync('UPDATE exercise_aliases SET exerciseId = ? WHERE exerciseId = ?', [
    target.id,
    sourceId,
  ]);
  await sql.runAsync('DELETE FROM custom_exercises WHERE id = ?', [sourceId]);
}
