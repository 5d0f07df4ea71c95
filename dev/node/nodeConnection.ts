import SQLite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/database/connection';

export interface NodeConnection extends SqlConnection {
  /** Called before each statement, `BEGIN` and `COMMIT` included. Throwing fails the statement. */
  onStatement: ((source: string) => void) | null;
}

/** Implements the app's connection on better-sqlite3. Like expo-sqlite, it caches no statement. */
export function openNodeConnection(filePath = ':memory:'): NodeConnection {
  const sqlite = new SQLite(filePath);
  const connection: NodeConnection = {
    onStatement: null,
    async execAsync(source) {
      connection.onStatement?.(source);
      sqlite.exec(source);
    },
    async runAsync(source, params) {
      connection.onStatement?.(source);
      return sqlite.prepare(source).run(params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      connection.onStatement?.(source);
      return sqlite.prepare(source).all(params) as Row[];
    },
    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN');
      try {
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      sqlite.close();
    },
  };
  return connection;
}
