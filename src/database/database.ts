import type { Sql, SqlConnection } from './connection';
import { applyMigrations } from './migrations';

/** Runs one task at a time, so no read sees a half-written transaction. Tasks must not nest. */
export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction, which rolls back if it rejects. */
  write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
}

// With the default 2 MB page cache and on-disk statement journals, a bulk write spills to disk.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;
`;

/** Configures and migrates `connection`. On failure it closes it and leaves the file unchanged. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.execAsync(CONNECTION_SETTINGS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  let previousTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    // The previous task's rejection belongs to its own caller; this task runs either way.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: <Result>(task: (sql: Sql) => Promise<Result>) =>
      enqueueTask(async () => {
        let result: Result | undefined;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result as Result;
      }),
  };
}
