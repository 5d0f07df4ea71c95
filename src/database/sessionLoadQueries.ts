import type { Session } from '@/models/session';

import type { Sql } from './connection';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';

export function selectHeartRateLoadSessions(sql: Sql): Promise<Session[]> {
  return selectRows(sql, SESSIONS_TABLE, `WHERE loadMethod = 'heartRate'`);
}

export async function updateSessionLoads(
  sql: Sql,
  sessions: readonly Pick<Session, 'id' | 'load'>[],
): Promise<void> {
  await sql.runAsync(
    `UPDATE sessions SET load = entry.value ->> 1
     FROM json_each(?) AS entry WHERE sessions.id = entry.value ->> 0`,
    [JSON.stringify(sessions.map(({ id, load }) => [id, load]))],
  );
}
