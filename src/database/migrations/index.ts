import type { SqlConnection } from '@/database/connection';
import { UserError } from '@/models/userError';

import { INITIAL_SCHEMA } from './001InitialSchema';

/** Append only. The entry at index `n` migrates `user_version` from `n` to `n + 1`. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'Your data was saved by a newer version of Tonus. Update the app to open it.',
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
