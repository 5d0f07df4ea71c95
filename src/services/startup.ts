import type { SqlConnection } from '@/database/connection';
import { initializeDatabase } from '@/database/database';

import type { ServiceContext } from './context';

type StartupDependencies = Omit<ServiceContext, 'database'> & {
  openDatabase(): Promise<SqlConnection>;
};

/** Opens and migrates the database, and returns the context that every service takes. */
export async function openServiceContext(
  dependencies: StartupDependencies,
): Promise<ServiceContext> {
  return { ...dependencies, database: await initializeDatabase(await dependencies.openDatabase()) };
}
