import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { deleteAllData } from '@/services/deleteAllData';
import { openServiceContext } from '@/services/startup';
import { withTemporaryContext } from '@dev/commands/command';
import type { NodeContext } from '@dev/node/nodeContext';
import { NOW, saveTestSession } from '@dev/testing/builders';
import {
  createPopulatedContext,
  dumpDatabase,
  failStatement,
  recordStatements,
  seedEveryTable,
} from '@dev/testing/dataBuilders';

function relaunchApp(context: NodeContext) {
  return openServiceContext({ ...context, openDatabase: async () => context.connection });
}

async function expectNoData(context: NodeContext): Promise<void> {
  expect(Object.values(await dumpDatabase(context)).flat()).toEqual([]);
  expect(await context.storage.getAllKeys()).toEqual([]);
}

test('deleting removes every row, storage key and temporary file', async () => {
  const context = await createPopulatedContext();
  await context.storage.setItem('tonus.sessionDraft', '{}');
  await context.files.shareFile({ name: 'export.csv', type: 'csv', text: '' });

  await deleteAllData(context);

  await expectNoData(context);
  expect(context.files.sharedFiles).toEqual([]);
});

test('deleted text remains in neither the database file nor its write-ahead log', () =>
  withTemporaryContext(NOW, async (context) => {
    const [database] = await context.connection.getAllAsync<{ file: string }>(
      'PRAGMA database_list',
      [],
    );
    const directory = path.dirname(database!.file);
    const listFilesWithText = () =>
      readdirSync(directory).filter((name) =>
        readFileSync(path.join(directory, name)).includes('Sandbag'),
      );
    await seedEveryTable(context);
    await context.connection.execAsync('PRAGMA wal_checkpoint');
    expect(listFilesWithText()).toEqual(['tonus.db', 'tonus.db-wal']);

    await deleteAllData(context);

    expect(listFilesWithText()).toEqual([]);
  }));

test('a failure at any statement up to the commit changes nothing, also after a relaunch', async () => {
  const probe = await createPopulatedContext();
  const commitIndex = (await recordStatements(probe, () => deleteAllData(probe))).indexOf('COMMIT');
  const context = await createPopulatedContext();
  const expectedDump = await dumpDatabase(context);
  const expectedKeys = await context.storage.getAllKeys();

  expect(commitIndex).toBeGreaterThan(0);
  for (let statementIndex = 0; statementIndex <= commitIndex; statementIndex += 1) {
    failStatement(context, statementIndex);
    await expect(deleteAllData(context)).rejects.toThrow('disk I/O error');
    await relaunchApp(context);
    expect(await dumpDatabase(context)).toEqual(expectedDump);
    expect(await context.storage.getAllKeys()).toEqual(expectedKeys);
  }
});

test('a deletion interrupted before its transaction resumes at launch', async () => {
  const context = await createPopulatedContext();
  // A write that never settles stands for a terminated process.
  await new Promise<void>((resolve) => {
    const write = () => new Promise<never>(() => resolve());
    void deleteAllData({ ...context, database: { ...context.database, write } });
  });

  await relaunchApp(context);

  await expectNoData(context);
});

test('a deletion that failed to clear the settings resumes at launch', async () => {
  const context = await createPopulatedContext();
  jest.spyOn(context.storage, 'multiRemove').mockRejectedValueOnce(new Error('disk full'));
  await expect(deleteAllData(context)).rejects.toThrow('Your history was deleted');

  await relaunchApp(context);

  await expectNoData(context);
});

test('resuming after a failed compaction keeps the sessions logged since', async () => {
  const context = await createPopulatedContext();
  context.connection.onStatement = (source) => {
    if (source.startsWith('VACUUM')) throw new Error('disk full');
  };
  await expect(deleteAllData(context)).rejects.toThrow('Your history was deleted');
  context.connection.onStatement = null;
  await saveTestSession(context);

  const statements = await recordStatements(context, () => relaunchApp(context));

  expect(statements.at(-1)).toMatch(/^VACUUM/);
  expect((await dumpDatabase(context)).sessions).toHaveLength(1);
});
