import type { Muscle } from '@/models/muscle';
import type { Session } from '@/models/session';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';

/** Returns the latest sessions that fatigued `muscle` and started in the interval, newest first. */
export function selectMuscleSessions(
  sql: Sql,
  muscle: Muscle,
  { start, end }: Interval,
  limit: number,
): Promise<Session[]> {
  return selectRows(
    sql,
    SESSIONS_TABLE,
    `WHERE start BETWEEN ? AND ? AND instr(muscles, ?)
       AND activityType NOT IN ('mobility', 'cooldown')
     ORDER BY start DESC LIMIT ?`,
    [start, end, JSON.stringify(muscle), limit],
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
