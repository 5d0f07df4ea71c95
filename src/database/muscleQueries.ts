import type { Muscle } from '@/models/muscle';
import type { Session } from '@/models/session';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';

/** Returns the latest sessions that fatigued `muscle` and started by `now`, newest first. */
export function selectMuscleSessions(
  sql: Sql,
  muscle: Muscle,
  now: number,
  limit: number,
): Promise<Session[]> {
  // SQLite uses a partial index only if the query repeats its condition with the same literals.
  return selectRows(
    sql,
    SESSIONS_TABLE,
    `INDEXED BY sessions_with_${muscle}
     WHERE instr(muscles, '"${muscle}"') AND activityType NOT IN ('mobility', 'cooldown')
       AND start <= ?
     ORDER BY start DESC LIMIT ?`,
    [now, limit],
  );
}

/** Sums each exercise's sets over the sessions that start after `start` and no later than `end`. */
export function selectExerciseSetCounts(
  sql: Sql,
  { start, end }: Interval,
): Promise<{ exerciseId: string; setCount: number }[]> {
  // CROSS JOIN fixes the join order, so that the start index bounds the scan.
  return sql.getAllAsync(
    `SELECT exerciseId, sum(setCount) AS setCount
     FROM sessions CROSS JOIN top_sets ON sessionId = id
     WHERE start > ? AND start <= ? GROUP BY exerciseId`,
    [start, end],
  );
}
