import type { RankedSet } from '@/models/records';
import type { TopSet } from '@/models/session';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { insertRows, selectRows, type Table } from './table';

export const TOP_SETS_TABLE: Table<TopSet> = {
  name: 'top_sets',
  primaryKey: ['sessionId', 'position'],
  columns: {
    sessionId: 'plain',
    position: 'plain',
    sessionStart: 'plain',
    exerciseId: 'plain',
    exercise: 'plain',
    weightKg: 'plain',
    reps: 'plain',
    setCount: 'plain',
    e1rm: 'plain',
    isPR: 'boolean',
  },
};

/** Returns the sets of `sessionIds`, in logged order within each session. */
export function selectTopSets(sql: Sql, sessionIds: readonly string[]): Promise<TopSet[]> {
  return selectRows(
    sql,
    TOP_SETS_TABLE,
    'WHERE sessionId IN (SELECT value FROM json_each(?)) ORDER BY sessionId, position',
    [JSON.stringify(sessionIds)],
  );
}

export function insertTopSets(sql: Sql, topSets: readonly TopSet[]): Promise<void> {
  return insertRows(sql, TOP_SETS_TABLE, topSets);
}

/** Deletes a session's sets and returns the exercise id of each. */
export async function deleteTopSets(sql: Sql, sessionId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ exerciseId: string }>(
    'DELETE FROM top_sets WHERE sessionId = ? RETURNING exerciseId',
    [sessionId],
  );
  return rows.map((row) => row.exerciseId);
}

type RecordCandidate = RankedSet & { isPR: 0 | 1 };

/**
 * Returns every set whose PR flag can differ after sessions that start within `changed` were
 * written or deleted: the stored PRs, and the other sets from `changed.start` up to the next
 * stored PR that beat the best before the change. Later sets stay behind that next PR.
 */
export function selectRecordCandidates(
  sql: Sql,
  exerciseIds: readonly string[],
  changed: Interval,
): Promise<RecordCandidate[]> {
  return sql.getAllAsync<RecordCandidate>(
    `WITH bounds AS MATERIALIZED (
       SELECT value AS exerciseId,
         (SELECT coalesce(max(e1rm), 0) FROM top_sets INDEXED BY top_sets_records
           WHERE exerciseId = value AND isPR = 1 AND sessionStart < ?) AS earlierBest,
         (SELECT coalesce(min(sessionStart), ${Number.MAX_SAFE_INTEGER}) FROM top_sets INDEXED BY top_sets_records
           WHERE exerciseId = value AND isPR = 1 AND sessionStart > ?) AS nextRecordStart
       FROM json_each(?)
     )
     SELECT sessionId, position, sessionStart, exerciseId, e1rm, 1 AS isPR
       FROM bounds CROSS JOIN top_sets INDEXED BY top_sets_records USING (exerciseId) WHERE isPR = 1
     UNION ALL
     SELECT sessionId, position, sessionStart, exerciseId, e1rm, 0 AS isPR
       FROM bounds CROSS JOIN top_sets USING (exerciseId)
       WHERE sessionStart >= ? AND sessionStart < nextRecordStart AND e1rm > earlierBest AND isPR = 0`,
    [changed.start, changed.end, JSON.stringify(exerciseIds), changed.start],
  );
}

export async function toggleRecordFlags(
  sql: Sql,
  topSets: readonly Pick<TopSet, 'sessionId' | 'position'>[],
): Promise<void> {
  if (topSets.length === 0) return;
  await sql.runAsync(
    `UPDATE top_sets SET isPR = NOT isPR
     WHERE (sessionId, position) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(topSets.map((topSet) => [topSet.sessionId, topSet.position]))],
  );
}
