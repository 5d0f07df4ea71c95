import type { LocalDate } from '@/models/time';

import type { Sql } from './connection';

export async function findFirstSessionDate(sql: Sql): Promise<LocalDate | null> {
  const [row] = await sql.getAllAsync<{ date: LocalDate | null }>(
    'SELECT min(localDate) AS date FROM sessions',
    [],
  );
  return row?.date ?? null;
}
