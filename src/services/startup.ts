import type { SqlConnection } from '@/database/connection';
import { initializeDatabase } from '@/database/database';

import type { ServiceContext } from './context';
import { resumePendingDeletion } from './deleteAllData';

type StartupDependencies = Omit<ServiceContext, 'database'> & {
  openDatabase(): Promise<SqlConnection>;
};

/** Opens and migrates the database, finishes an interrupted deletion, and returns the context. */
export async function openServiceContext(
  dependencies: StartupDependencies,
): Promise<ServiceContext> {
  const database = await initializeDatabase(await dependencies.openDatabase());
  const context = { ...dependencies, database };
  await resumePendingDeletion(context);
  return context;
}
