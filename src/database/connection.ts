export type SqlValue = string | number | null;

/** The statements that a repository can run. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends Sql {
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
