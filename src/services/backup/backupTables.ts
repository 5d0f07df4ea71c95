import { z } from 'zod';

import { TABLES } from '@/database/snapshotRepository';
import type { BackupPayload, EncodedTable } from '@/models/backup';
import { ROW_SCHEMAS, TABLE_KEYS, type Snapshot, type TableKey } from '@/models/snapshot';
import { groupByKey } from '@/utils/collections';
import { sumValues } from '@/utils/math';
import { createProgressCounter, type ProgressListener } from '@/utils/progress';

import { createTableRefusal } from './refusals';

/** Rows that are validated between two progress reports. */
const CHUNK_SIZE = 5000;

type Row = Record<string, unknown>;

function decodeRow(key: TableKey, columns: readonly string[], values: unknown): Row {
  if (!Array.isArray(values) || values.length !== columns.length) {
    throw createTableRefusal(key, 'row');
  }
  const row: Row = {};
  columns.forEach((column, index) => {
    row[column] = values[index];
  });
  return row;
}

/** Groups by each key column in turn, which is faster than joining a string for every row. */
function hasDuplicateKey(rows: readonly Row[], keyColumns: readonly string[]): boolean {
  const [column, ...remainingColumns] = keyColumns;
  if (column === undefined) return rows.length > 1;
  return [...groupByKey(rows, (row) => row[column]).values()].some(
    (group) => group.length > 1 && hasDuplicateKey(group, remainingColumns),
  );
}

async function decodeTable(
  key: TableKey,
  { columns, rows }: EncodedTable,
  addProgress: (rowCount: number) => Promise<void>,
): Promise<Row[]> {
  if ([...columns].sort().join() !== Object.keys(TABLES[key].columns).sort().join()) {
    throw createTableRefusal(key, 'columns');
  }

  const schema = z.compile<z.ZodType>(ROW_SCHEMAS[key]);
  const decodedRows: Row[] = [];
  for (let offset = 0; offset < rows.length; offset += CHUNK_SIZE) {
    const chunk = rows.slice(offset, offset + CHUNK_SIZE);
    for (const values of chunk) {
      const row = decodeRow(key, columns, values);
      const { error } = schema.safeParse(row);
      if (error) throw createTableRefusal(key, 'row', { cause: error });
      // Not the schema's output, which trims text: a restore reproduces the stored values.
      decodedRows.push(row);
    }
    await addProgress(chunk.length);
  }
  if (hasDuplicateKey(decodedRows, TABLES[key].primaryKey)) {
    throw createTableRefusal(key, 'duplicate');
  }
  return decodedRows;
}

/** Mirrors the schema's foreign keys. */
function assertReferences(snapshot: Snapshot): void {
  const splitDayIds = new Set(snapshot.splitDays.map((day) => day.id));
  const sessionIds = new Set(snapshot.sessions.map((session) => session.id));
  const references: [TableKey, (string | null)[], Set<string>][] = [
    ['dayChoices', snapshot.dayChoices.map((row) => row.splitDayId), splitDayIds],
    ['sessions', snapshot.sessions.map((row) => row.splitDayId), splitDayIds],
    ['topSets', snapshot.topSets.map((row) => row.sessionId), sessionIds],
    ['healthWorkouts', snapshot.healthWorkouts.map((row) => row.sessionId), sessionIds],
  ];
  for (const [key, referencedIds, existingIds] of references) {
    if (referencedIds.some((id) => id !== null && !existingIds.has(id))) {
      throw createTableRefusal(key, 'reference');
    }
  }
}

/** Validates the counts, columns, rows, keys and references of every table. */
export async function decodeTables(
  { tables, rowCounts }: BackupPayload,
  onProgress?: ProgressListener,
): Promise<Snapshot> {
  const addProgress = createProgressCounter(sumValues(Object.values(rowCounts)), onProgress);
  const rowsByTable: Partial<Record<TableKey, object[]>> = {};
  for (const key of TABLE_KEYS) {
    if (tables[key].rows.length !== rowCounts[key]) throw createTableRefusal(key, 'count');
    rowsByTable[key] = await decodeTable(key, tables[key], addProgress);
  }
  const snapshot = rowsByTable as Snapshot;
  assertReferences(snapshot);
  return snapshot;
}
