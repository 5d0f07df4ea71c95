import type { Muscle } from '@/models/muscle';
import type { DayChoice, ScheduledDay, SplitDay } from '@/models/split';
import type { LocalDate } from '@/models/time';

import type { Sql } from './connection';
import { selectRows, upsertRows, type Table } from './table';

export const SPLIT_DAYS_TABLE: Table<SplitDay & { position: number }> = {
  name: 'split_days',
  primaryKey: ['id'],
  columns: { id: 'plain', name: 'plain', position: 'plain', muscles: 'json' },
};

export const DAY_CHOICES_TABLE: Table<DayChoice> = {
  name: 'day_choices',
  primaryKey: ['date'],
  columns: { date: 'plain', splitDayId: 'plain', chosenAt: 'plain' },
};

export async function selectScheduledDays(sql: Sql): Promise<ScheduledDay[]> {
  const rows = await sql.getAllAsync<Omit<ScheduledDay, 'muscles'> & { muscles: string }>(
    `SELECT id, name, muscles,
       (SELECT max(splitAssignedAt) FROM sessions WHERE splitDayId = split_days.id) AS lastAssignedAt
     FROM split_days ORDER BY position`,
    [],
  );
  return rows.map((row) => ({ ...row, muscles: JSON.parse(row.muscles) as Muscle[] }));
}

/** Sessions of a removed day keep their data and lose only the assignment, by foreign key. */
export async function replaceSplitDays(sql: Sql, days: readonly SplitDay[]): Promise<void> {
  await sql.runAsync('DELETE FROM split_days WHERE id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(days.map((day) => day.id)),
  ]);
  await upsertRows(
    sql,
    SPLIT_DAYS_TABLE,
    days.map((day, position) => ({ ...day, position })),
  );
}

export async function findDayChoice(sql: Sql, date: LocalDate): Promise<DayChoice | undefined> {
  const [choice] = await selectRows(sql, DAY_CHOICES_TABLE, 'WHERE date = ?', [date]);
  return choice;
}

export function upsertDayChoice(sql: Sql, choice: DayChoice): Promise<void> {
  return upsertRows(sql, DAY_CHOICES_TABLE, [choice]);
}

export async function deleteDayChoice(sql: Sql, date: LocalDate): Promise<void> {
  await sql.runAsync('DELETE FROM day_choices WHERE date = ?', [date]);
}
