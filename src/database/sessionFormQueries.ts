import type { Session, TopSet } from '@/models/session';

import type { Sql } from './connection';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';
import { TOP_SETS_TABLE } from './topSetRepository';

/** Bounds the search for a split day's last session, so its cost does not grow with history. */
const DAY_CANDIDATE_COUNT = 10;

/** Returns each split day's latest session, preferring one with top sets. */
export function selectLastDaySessions(sql: Sql): Promise<Session[]> {
  return selectRows(
    sql,
    SESSIONS_TABLE,
    `WHERE id IN (
       SELECT (
         SELECT id FROM (
           SELECT id, start FROM sessions WHERE splitDayId = split_days.id
           ORDER BY splitAssignedAt DESC LIMIT ?
         )
         ORDER BY EXISTS (SELECT 1 FROM top_sets WHERE sessionId = id) DESC, start DESC LIMIT 1
       ) FROM split_days
     )`,
    [DAY_CANDIDATE_COUNT],
  );
}

/** Returns the latest sessions that the user logged or imported from a file, newest first. */
export function selectLatestLoggedSessions(sql: Sql, sessionCount: number): Promise<Session[]> {
  return selectRows(
    sql,
    SESSIONS_TABLE,
    `WHERE origin != 'health' OR isUserEdited OR importKey IS NOT NULL ORDER BY start DESC LIMIT ?`,
    [sessionCount],
  );
}

export interface HistoryCutoff {
  /** The start of the session being logged or edited. */
  before: number;
  excludedSessionId: string | null;
}

/** Returns, for each of `exerciseIds`, its sets in the latest session before `cutoff`. */
export function selectLastSets(
  sql: Sql,
  exerciseIds: readonly string[],
  cutoff: HistoryCutoff,
): Promise<TopSet[]> {
  return selectRows(
    sql,
    TOP_SETS_TABLE,
    `WHERE (sessionId, +exerciseId) IN (
       SELECT (
         SELECT sessionId FROM top_sets
         WHERE exerciseId = value AND sessionStart < ? AND sessionId IS NOT ?
         ORDER BY sessionStart DESC LIMIT 1
       ), value FROM json_each(?)
     ) ORDER BY position`,
    [cutoff.before, cutoff.excludedSessionId, JSON.stringify(exerciseIds)],
  );
}

/**
 * Returns the e1RM that a session starting at `cutoff.before` must beat, for each of `exerciseIds`
 * that has one. Stored PRs suffice only up to the excluded session, whose sets can outrank later ones.
 */
export async function selectBestE1rms(
  sql: Sql,
  exerciseIds: readonly string[],
  { before, excludedSessionId }: HistoryCutoff,
): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ exerciseId: string; e1rm: number }>(
    `WITH requested AS (SELECT value FROM json_each(?))
     SELECT exerciseId, max(e1rm) AS e1rm FROM (
       SELECT exerciseId, sessionId, sessionStart, e1rm FROM top_sets INDEXED BY top_sets_records
         WHERE exerciseId IN requested AND isPR = 1
       UNION ALL
       SELECT exerciseId, sessionId, sessionStart, e1rm FROM top_sets INDEXED BY top_sets_by_exercise
         WHERE exerciseId IN requested AND e1rm IS NOT NULL
           AND sessionStart >= (SELECT start FROM sessions WHERE id = ?)
     )
     WHERE sessionStart <= ? AND sessionId IS NOT ? GROUP BY exerciseId`,
    [JSON.stringify(exerciseIds), excludedSessionId, before, excludedSessionId],
  );
  return new Map(rows.map((row) => [row.exerciseId, row.e1rm]));
}
