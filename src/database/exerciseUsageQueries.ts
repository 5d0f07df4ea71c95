import type { Exercise } from '@/models/exercise';
import type { TopSet } from '@/models/session';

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

/** Moves the sets of `sourceId` to `target`, under its name. Returns them for new e1RMs. */
export function moveTopSets(
  sql: Sql,
  sourceId: string,
  target: Exercise,
): Promise<Pick<TopSet, 'sessionId' | 'position' | 'weightKg' | 'reps'>[]> {
  return sql.getAllAsync(
    `UPDATE top_sets SET exerciseId = ?, exercise = ? WHERE exerciseId = ?
     RETURNING sessionId, position, weightKg, reps`,
    [target.id, target.name, sourceId],
  );
}

/** Sets or, for assisted sets, clears each `e1rm`. */
export async function updateE1rms(
  sql: Sql,
  topSets: readonly Pick<TopSet, 'sessionId' | 'position' | 'e1rm'>[],
): Promise<void> {
  await sql.runAsync(
    `UPDATE top_sets SET e1rm = value ->> 2 FROM json_each(?)
     WHERE sessionId = value ->> 0 AND position = value ->> 1`,
    [JSON.stringify(topSets.map(({ sessionId, position, e1rm }) => [sessionId, position, e1rm]))],
  );
}

export async function moveExerciseAliases(
  sql: Sql,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await sql.runAsync('UPDATE exercise_aliases SET exerciseId = ? WHERE exerciseId = ?', [
    targetId,
    sourceId,
  ]);
}

/** Also deletes its aliases. Returns false, and deletes nothing, while any set uses it. */
export async function deleteUnusedExercise(sql: Sql, exerciseId: string): Promise<boolean> {
  const { changes } = await sql.runAsync(
    `DELETE FROM custom_exercises
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM top_sets WHERE exerciseId = custom_exercises.id)`,
    [exerciseId],
  );
  if (changes === 0) return false;
  await sql.runAsync('DELETE FROM exercise_aliases WHERE exerciseId = ?', [exerciseId]);
  return true;
}
