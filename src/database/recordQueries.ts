import type { DailyBest, DatedSet, RecordSet } from '@/models/records';

import type { Sql } from './connection';

const DATED_SET_COLUMNS = `entry.sessionId, entry.position, entry.sessionStart, entry.exerciseId,
  entry.exercise, entry.weightKg, entry.reps, entry.setCount, entry.e1rm, sessions.localDate AS date`;

const SESSION_JOIN = 'CROSS JOIN sessions ON sessions.id = entry.sessionId';

/** True when no PR of the same exercise is later than the `top_sets` row aliased `entry`. */
export const NO_LATER_RECORD = `NOT EXISTS (SELECT 1 FROM top_sets INDEXED BY top_sets_records
  WHERE exerciseId = entry.exerciseId AND isPR = 1 AND sessionStart > entry.sessionStart)`;

/** Returns the PRs of one session or exercise, newest first, in logged order within a session. */
export function selectRecordSets(
  sql: Sql,
  column: 'sessionId' | 'exerciseId',
  id: string,
): Promise<RecordSet[]> {
  return sql.getAllAsync<RecordSet>(
    `SELECT ${DATED_SET_COLUMNS},
       iif(${NO_LATER_RECORD}, 'current', 'former') AS status,
       (SELECT e1rm FROM top_sets INDEXED BY top_sets_records
         WHERE exerciseId = entry.exerciseId AND isPR = 1 AND sessionStart < entry.sessionStart
         ORDER BY sessionStart DESC LIMIT 1) AS previousE1rm
     FROM top_sets AS entry ${SESSION_JOIN}
     WHERE entry.${column} = ? AND entry.isPR = 1
     ORDER BY entry.sessionStart DESC, entry.position`,
    [id],
  );
}

/** Seeks once per exercise, where `DISTINCT` would scan every set. */
export async function selectLoggedExerciseIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `WITH RECURSIVE logged (id) AS (
       SELECT min(exerciseId) FROM top_sets
       UNION ALL
       SELECT (SELECT min(exerciseId) FROM top_sets WHERE exerciseId > logged.id)
         FROM logged WHERE id IS NOT NULL
     )
     SELECT id FROM logged WHERE id IS NOT NULL`,
    [],
  );
  return rows.map((row) => row.id);
}

/** Per ranking: the sets that take part, the value to chart, and the order from best to worst. */
const SET_RANKINGS = {
  e1rm: { filter: 'e1rm IS NOT NULL', value: 'e1rm', order: 'sessionStart DESC' },
  bodyweightReps: {
    filter: 'e1rm IS NULL AND weightKg = 0',
    value: 'reps',
    order: 'reps DESC, sessionStart',
  },
  assistedReps: {
    filter: 'e1rm IS NULL',
    value: 'reps',
    order: 'reps DESC, weightKg, sessionStart',
  },
  weight: {
    filter: 'e1rm IS NULL AND weightKg > 0',
    value: 'weightKg',
    order: 'weightKg DESC, reps DESC, sessionStart',
  },
} as const;
export type SetRanking = keyof typeof SET_RANKINGS;

/** Returns the best set of each of `exerciseIds` that has one. The earliest set wins a tie. */
export async function selectBestSets(
  sql: Sql,
  ranking: SetRanking,
  exerciseIds: readonly string[],
): Promise<DatedSet[]> {
  if (exerciseIds.length === 0) return [];
  const { filter, order } = SET_RANKINGS[ranking];
  // The best e1RM is the latest stored PR, which already applies the rounding rule for ties.
  const [indexName, candidateFilter] =
    ranking === 'e1rm' ? ['top_sets_records', 'isPR = 1'] : ['top_sets_without_e1rm', filter];
  return sql.getAllAsync<DatedSet>(
    `SELECT ${DATED_SET_COLUMNS} FROM json_each(?) AS requested
     CROSS JOIN top_sets AS entry ON (entry.sessionId, entry.position) = (
       SELECT sessionId, position FROM top_sets INDEXED BY ${indexName}
       WHERE exerciseId = requested.value AND ${candidateFilter} ORDER BY ${order} LIMIT 1)
     ${SESSION_JOIN}`,
    [JSON.stringify(exerciseIds)],
  );
}

export function selectDailyBests(
  sql: Sql,
  ranking: SetRanking,
  exerciseId: string,
): Promise<DailyBest[]> {
  const { filter, value } = SET_RANKINGS[ranking];
  return sql.getAllAsync<DailyBest>(
    `SELECT localDate AS date, max(${value}) AS value FROM top_sets AS entry ${SESSION_JOIN}
     WHERE exerciseId = ? AND ${filter} GROUP BY localDate ORDER BY localDate`,
    [exerciseId],
  );
}

/** Returns the exercise's sets from its latest `sessionCount` start times, newest first. */
export function selectRecentSets(
  sql: Sql,
  exerciseId: string,
  sessionCount: number,
): Promise<DatedSet[]> {
  return sql.getAllAsync<DatedSet>(
    `SELECT ${DATED_SET_COLUMNS} FROM top_sets AS entry ${SESSION_JOIN}
     WHERE exerciseId = ? AND sessionStart IN (
       SELECT DISTINCT sessionStart FROM top_sets
       WHERE exerciseId = ? ORDER BY sessionStart DESC LIMIT ?)
     ORDER BY sessionStart DESC, sessionId, position`,
    [exerciseId, exerciseId, sessionCount],
  );
}
