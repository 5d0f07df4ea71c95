import type { Interval } from '@/models/time';

import type { Sql } from './connection';

/**
 * Returns when the least and the most recently written session or check-in were written, or null
 * without any. Each subquery reads one index entry.
 */
export async function findChangeInterval(sql: Sql): Promise<Interval | null> {
  const [interval] = await sql.getAllAsync<Interval>(
    `WITH changes (changedAt) AS (VALUES
       ((SELECT min(updatedAt) FROM sessions)),
       ((SELECT max(updatedAt) FROM sessions)),
       ((SELECT createdAt FROM check_ins ORDER BY date LIMIT 1)),
       ((SELECT createdAt FROM check_ins ORDER BY date DESC LIMIT 1))
     )
     SELECT min(changedAt) AS start, max(changedAt) AS "end" FROM changes HAVING count(changedAt) > 0`,
    [],
  );
  return interval ?? null;
}
