import type { Sql, SqlValue } from './connection';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
export type ColumnEncoding = 'plain' | 'boolean' | 'json';

/** Maps a model to a table whose column names equal the model's field names. */
export interface Table<Model> {
  name: string;
  primaryKey: readonly (keyof Model & string)[];
  columns: Record<keyof Model & string, ColumnEncoding>;
}

/** Half of SQLite's limit of 32,766. Each statement costs several native round trips on a phone. */
const MAX_PARAMETER_COUNT = 16_000;

function listColumns<Model>(table: Table<Model>): (keyof Model & string)[] {
  return Object.keys(table.columns) as (keyof Model & string)[];
}

function quoteColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (encoding === 'plain') return value as SqlValue;
  return encoding === 'boolean' ? Number(value) : JSON.stringify(value);
}

async function writeRows<Model>(
  sql: Sql,
  table: Table<Model>,
  rows: readonly Model[],
  conflictClause: string,
): Promise<void> {
  const columns = listColumns(table);
  const encodedColumns = columns.map((name) => ({ name, encoding: table.columns[name] }));
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const { name, encoding } of encodedColumns) {
        params.push(encodeValue(row[name], encoding));
      }
    }
    const placeholders = batch.map(() => rowPlaceholders).join(',');
    await sql.runAsync(
      `INSERT INTO ${table.name} (${quoteColumns(columns)}) VALUES ${placeholders} ${conflictClause}`,
      params,
    );
  }
}

/** Inserts `rows` with multi-row statements. A duplicate key rejects. */
export function insertRows<Model>(
  sql: Sql,
  table: Table<Model>,
  rows: readonly Model[],
): Promise<void> {
  return writeRows(sql, table, rows, '');
}

/** Inserts or updates `rows`. Unlike `REPLACE`, an update triggers no cascading delete. */
export function upsertRows<Model>(
  sql: Sql,
  table: Table<Model>,
  rows: readonly Model[],
): Promise<void> {
  const assignments = listColumns(table)
    .filter((column) => !table.primaryKey.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  return writeRows(
    sql,
    table,
    rows,
    `ON CONFLICT (${quoteColumns(table.primaryKey)}) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

/** Selects `columns` of `table`, followed by the SQL in `clauses`, and decodes each row. */
export async function selectColumns<Model, Column extends keyof Model & string>(
  sql: Sql,
  table: Table<Model>,
  columns: readonly Column[],
  clauses: string,
  params: SqlValue[],
): Promise<Pick<Model, Column>[]> {
  const rows = await sql.getAllAsync<Record<string, unknown>>(
    `SELECT ${quoteColumns(columns)} FROM ${table.name} ${clauses}`,
    params,
  );
  for (const column of columns) {
    const encoding = table.columns[column];
    if (encoding === 'plain') continue;
    for (const row of rows) {
      row[column] = encoding === 'boolean' ? row[column] === 1 : JSON.parse(row[column] as string);
    }
  }
  return rows as Pick<Model, Column>[];
}

/** Selects whole models from `table`, followed by the SQL in `clauses`. */
export function selectRows<Model>(
  sql: Sql,
  table: Table<Model>,
  clauses = '',
  params: SqlValue[] = [],
): Promise<Model[]> {
  return selectColumns(sql, table, listColumns(table), clauses, params) as Promise<Model[]>;
}
