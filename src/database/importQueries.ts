import type { Session } from '@/models/session';
import type { Interval } from '@/models/time';

import type { Sql } from './connection';
import { SESSIONS_TABLE } from './sessionRepository';
import { selectRows } from './table';

export async function selectImportKeys(sql: Sql): Promise<Set<string>> {
  const rows = await sql.getAllAsync<{ importKey: string }>(
    'SELECT importKey FROM sessions WHERE importKey IS NOT NULL',
    [],
  );
  return new Set(rows.map((row) => row.importKey));
}

/** Returns the sessions that start in `range`, except those imported under `excludedKeys`. */
export function selectSessionsForImport(
  sql: Sql,
  range: Interval,
  excludedKeys: readonly string[],
): Promise<Session[]> {
  return selectRows(
    sql,
    SESSIONS_TABLE,
    `WHERE start BETWEEN ? AND ?
       AND (importKey IS NULL OR importKey NOT IN (SELECT value FROM json_each(?)))`,
    [range.start, range.end, JSON.stringify(excludedKeys)],
  );
}

/** Returns those of `sessionIds` that have at least one top set. */
export async function selectSessionIdsWithSets(
  sql: Sql,
  sessionIds: readonly string[],
): Promise<Set<string>> {
  const rows = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM top_sets WHERE sessionId = value)',
    [JSON.stringify(sessionIds)],
  );
  return new Set(rows.map((row) => row.value));
}
