import type { DataSummary } from '@/models/backup';
import {
  TABLE_KEYS,
  type RowCounts,
  type Snapshot,
  type TableKey,
  type TableRow,
} from '@/models/snapshot';
import type { LocalDate } from '@/models/time';
import { mapToRecord } from '@/utils/collections';
import { sumValues } from '@/utils/math';
import { createProgressCounter, type ProgressListener } from '@/utils/progress';

import { CHECK_INS_TABLE } from './checkInRepository';
import type { Sql } from './connection';
import { DAILY_SIGNALS_TABLE } from './dailySignalsRepository';
import { CUSTOM_EXERCISES_TABLE, EXERCISE_ALIASES_TABLE } from './exerciseRepository';
import { HEALTH_WORKOUTS_TABLE } from './healthWorkoutRepository';
import { SAMPLES_TABLE } from './sampleRepository';
import { SESSIONS_TABLE } from './sessionRepository';
import { DAY_CHOICES_TABLE, SPLIT_DAYS_TABLE } from './splitRepository';
import { insertRows, selectRows, type Table } from './table';
import { TOP_SETS_TABLE } from './topSetRepository';
import { selectValueArrays } from './valueArrays';

export const TABLES: { [Key in TableKey]: Table<TableRow<Key>> } = {
  splitDays: SPLIT_DAYS_TABLE,
  dayChoices: DAY_CHOICES_TABLE,
  customExercises: CUSTOM_EXERCISES_TABLE,
  exerciseAliases: EXERCISE_ALIASES_TABLE,
  sessions: SESSIONS_TABLE,
  topSets: TOP_SETS_TABLE,
  checkIns: CHECK_INS_TABLE,
  samples: SAMPLES_TABLE,
  dailySignals: DAILY_SIGNALS_TABLE,
  healthWorkouts: HEALTH_WORKOUTS_TABLE,
};

/** Rows between two progress reports. Each page is one query, so pages are large. */
const READ_PAGE_SIZE = 40_000;
const WRITE_CHUNK_SIZE = 8000;

export async function selectDataSummary(sql: Sql): Promise<DataSummary> {
  const counts = TABLE_KEYS.map((key) => `(SELECT count(*) FROM ${TABLES[key].name}) AS ${key}`);
  const [row] = await sql.getAllAsync<RowCounts & { latestSessionDate: LocalDate | null }>(
    `SELECT ${counts.join(', ')}, (SELECT max(localDate) FROM sessions) AS latestSessionDate`,
    [],
  );
  if (!row) throw new Error('The row count query returned no row');
  const { latestSessionDate, ...rowCounts } = row;
  return { rowCounts, latestSessionDate };
}

/** Reads the tables of `keys` whole, passing `selectPage` the SQL clauses of each page. */
async function selectPages<Key extends TableKey, Row>(
  sql: Sql,
  keys: readonly Key[],
  selectPage: (key: Key, clauses: string) => Promise<Row[]>,
  onProgress?: ProgressListener,
): Promise<Record<Key, Row[]>> {
  const { rowCounts } = await selectDataSummary(sql);
  const addProgress = createProgressCounter(
    sumValues(keys.map((key) => rowCounts[key])),
    onProgress,
  );
  const rowsByTable = mapToRecord(keys, (): Row[] => []);
  for (const key of keys) {
    const order = TABLES[key].primaryKey.join(', ');
    for (let offset = 0; offset < rowCounts[key]; offset += READ_PAGE_SIZE) {
      const page = await selectPage(
        key,
        `ORDER BY ${order} LIMIT ${READ_PAGE_SIZE} OFFSET ${offset}`,
      );
      rowsByTable[key] = rowsByTable[key].concat(page);
      await addProgress(page.length);
    }
  }
  return rowsByTable;
}

/** Returns the models in the tables of `keys`, each table in primary key order. */
export function selectSnapshot<Key extends TableKey>(
  sql: Sql,
  keys: readonly Key[],
  onProgress?: ProgressListener,
): Promise<Snapshot<Key>> {
  return selectPages(
    sql,
    keys,
    (key, clauses) => selectRows(sql, TABLES[key], clauses),
    onProgress,
  );
}

/** Returns every row of every table as an array of values, in the order of the table's columns. */
export function selectAllValues(
  sql: Sql,
  onProgress?: ProgressListener,
): Promise<Record<TableKey, unknown[][]>> {
  return selectPages(
    sql,
    TABLE_KEYS,
    (key, clauses) => selectValueArrays(sql, TABLES[key], clauses),
    onProgress,
  );
}

/** Empties referencing tables first, so that no foreign key action runs. */
export function deleteAllRows(sql: Sql): Promise<void> {
  const statements = TABLE_KEYS.map((key) => `DELETE FROM ${TABLES[key].name}`);
  return sql.execAsync(statements.reverse().join('; '));
}

/** Must run in a transaction, which also restores the indexes if it rolls back. */
export async function replaceAllRows(
  sql: Sql,
  snapshot: Snapshot,
  onProgress?: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(
    sumValues(TABLE_KEYS.map((key) => snapshot[key].length)),
    onProgress,
  );

  async function insertTable<Key extends TableKey>(key: Key): Promise<void> {
    for (let offset = 0; offset < snapshot[key].length; offset += WRITE_CHUNK_SIZE) {
      const chunk = snapshot[key].slice(offset, offset + WRITE_CHUNK_SIZE);
      await insertRows<TableRow<Key>>(sql, TABLES[key], chunk);
      await addProgress(chunk.length);
    }
  }

  // Building each index once is much faster than updating it for every deleted and inserted row.
  const indexes = await sql.getAllAsync<{ name: string; definition: string }>(
    `SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL`,
    [],
  );
  await sql.execAsync(indexes.map(({ name }) => `DROP INDEX ${name}`).join('; '));
  await deleteAllRows(sql);
  for (const key of TABLE_KEYS) await insertTable(key);
  await sql.execAsync(indexes.map(({ definition }) => definition).join('; '));
}

/** Removes deleted rows from free pages and the write-ahead log. Fails inside a transaction. */
export function compactDatabase(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
