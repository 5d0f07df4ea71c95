import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeDatabase } from '@/database/database';
import { TABLES } from '@/database/snapshotRepository';
import { loadDataSummary } from '@/services/dataSummary';
import { openNodeConnection } from '@dev/node/nodeConnection';
import type { NodeContext } from '@dev/node/nodeContext';
import { createTestContext } from '@dev/testing/builders';
import { dumpDatabase, restoreText } from '@dev/testing/dataBuilders';

// Both fixtures hold the same records, as release 1.0.0 wrote them. They must never be regenerated.
function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

async function openSchema1Database(): Promise<NodeContext> {
  const connection = openNodeConnection();
  await connection.execAsync(readFixture('schema1.sql'));
  const database = await initializeDatabase(connection);
  return { ...(await createTestContext()), connection, database };
}

function selectSchema({ connection }: NodeContext): Promise<object[]> {
  return connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

test('a schema 1 database opens with every row', async () => {
  expect((await loadDataSummary(await openSchema1Database())).rowCounts).toMatchObject({
    splitDays: 3,
    dayChoices: 1,
    customExercises: 1,
    exerciseAliases: 1,
    sessions: 2,
    topSets: 2,
    checkIns: 1,
    samples: 3,
    dailySignals: 1,
    healthWorkouts: 1,
  });
});

test('a schema 1 database migrates to the schema of a new installation', async () => {
  expect(await selectSchema(await openSchema1Database())).toEqual(
    await selectSchema(await createTestContext()),
  );
});

test('a format 1 backup restores the rows of the schema 1 database', async () => {
  const context = await createTestContext();

  await restoreText(context, readFixture('format1.json'));

  expect(await dumpDatabase(context)).toEqual(await dumpDatabase(await openSchema1Database()));
});

test('a backup covers every table and column of the schema', async () => {
  const { connection } = await createTestContext();
  const columns = await connection.getAllAsync<{ name: string }>(
    `SELECT tables.name || '.' || columns.name AS name
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    [],
  );

  const backedUpColumns = Object.values(TABLES).flatMap((table) =>
    Object.keys(table.columns).map((column) => `${table.name}.${column}`),
  );

  expect(backedUpColumns.sort()).toEqual(columns.map(({ name }) => name).sort());
});
