import { CHECK_INS_TABLE } from '@/database/checkInRepository';
import { initializeDatabase } from '@/database/database';
import { insertRows, selectRows } from '@/database/table';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { addDays } from '@/utils/time';
import { openNodeConnection } from '@dev/node/nodeConnection';
import { createTestContext, TODAY } from '@dev/testing/builders';

const checkIn = {
  ...NEUTRAL_CHECK_IN,
  date: TODAY,
  isSick: true,
  flaggedMuscles: ['neck'],
  createdAt: 1,
};
const selectCheckIns = (sql) => selectRows(sql, CHECK_INS_TABLE);

async function insertThenFail(sql) {
  await insertRows(sql, CHECK_INS_TABLE, [checkIn]);
  await new Promise((resolve) => setImmediate(resolve));
  throw new Error('injected failure');
}

test('booleans and lists read back as they were written', async () => {
  const { database } = await createTestContext();
  await database.write((sql) => insertRows(sql, CHECK_INS_TABLE, [checkIn]));
  expect(await database.read(selectCheckIns)).toEqual([checkIn]);
});

test('a bulk insert may exceed the parameter limit of one statement', async () => {
  const { database } = await createTestContext();
  const rows = Array.from({ length: 5000 }, (_, index) => ({
    ...checkIn,
    date: addDays(TODAY, -index),
  }));
  await database.write((sql) => insertRows(sql, CHECK_INS_TABLE, rows));
  expect(await database.read(selectCheckIns)).toHaveLength(5000);
});

test('a read never sees a transaction that is still open and then fails', async () => {
  const { database } = await createTestContext();
  const [write, read] = await Promise.allSettled([
    database.write(insertThenFail),
    database.read(selectCheckIns),
  ]);
  expect(write).toMatchObject({ status: 'rejected', reason: { message: 'injected failure' } });
  expect(read).toEqual({ status: 'fulfilled', value: [] });
});

test('a migration that fails leaves no partial schema', async () => {
  const connection = { ...openNodeConnection(), closeAsync: jest.fn() };
  await connection.execAsync('CREATE TABLE samples (id)');
  await expect(initializeDatabase(connection)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
    { name: 'samples' },
  ]);
});
