import type { Sql } from './connection';
import type { ColumnEncoding } from './table';

function toJsonExpression(column: string, encoding: ColumnEncoding): string {
  if (encoding === 'json') return `json("${column}")`;
  if (encoding === 'boolean') return `json(iif("${column}", 'true', 'false'))`;
  // SQLite's default of 15 significant digits would change a weight that was entered in pounds.
  return `iif(typeof("${column}") = 'real', json(printf('%!.20e', "${column}")), "${column}")`;
}

/**
 * Selects the rows that `clauses` names as arrays of decoded values. SQLite returns them as one
 * JSON string, which crosses the native boundary several times faster than an object per row.
 */
export async function selectValueArrays(
  sql: Sql,
  table: { name: string; columns: Record<string, ColumnEncoding> },
  clauses: string,
): Promise<unknown[][]> {
  const expressions = Object.entries(table.columns).map(([column, encoding]) =>
    toJsonExpression(column, encoding),
  );
  const [result] = await sql.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${expressions.join(', ')})) AS json
     FROM (SELECT * FROM ${table.name} ${clauses})`,
    [],
  );
  if (!result) throw new Error(`The aggregate query on ${table.name} returned no row`);
  return JSON.parse(result.json) as unknown[][];
}
