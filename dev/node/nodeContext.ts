import { createHash, randomUUID } from 'node:crypto';

import { initializeDatabase } from '@/database/database';
import type { ServiceContext } from '@/services/context';
import { createFakeFileAccess, type FakeFileAccess } from '@dev/fakes/fakeFileAccess';
import { createFakeHealthSource, type FakeHealthSource } from '@dev/fakes/fakeHealthSource';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';

import { openNodeConnection, type NodeConnection } from './nodeConnection';
import { version } from '../../package.json';

/** The app's services on real SQLite, with the fakes and the clock exposed. */
export interface NodeContext extends ServiceContext {
  connection: NodeConnection;
  healthSource: FakeHealthSource;
  files: FakeFileAccess;
  /** Assign `clock.now` to move time. */
  clock: { now: number };
}

export async function createNodeContext(now: number, databasePath?: string): Promise<NodeContext> {
  const connection = openNodeConnection(databasePath);
  const clock = { now };
  return {
    connection,
    clock,
    database: await initializeDatabase(connection),
    storage: createMemoryStorage(),
    healthSource: createFakeHealthSource(),
    files: createFakeFileAccess(),
    appVersion: version,
    getNow: () => clock.now,
    createId: randomUUID,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}
