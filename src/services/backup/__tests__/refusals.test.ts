import fc from 'fast-check';

import { MAX_BACKUP_BYTES, type BackupPayload } from '@/models/backup';
import { TABLE_KEYS, type TableKey } from '@/models/snapshot';
import { UserError } from '@/models/userError';
import { serializeBackup } from '@/services/backup/backupText';
import { createBackup } from '@/services/backup/createBackup';
import { inspectBackup } from '@/services/backup/restoreBackup';
import { createJsonExport } from '@/services/export/exportJson';
import type { NodeContext } from '@dev/node/nodeContext';
import { createPopulatedContext, recordStatements, restoreText } from '@dev/testing/dataBuilders';

let context: NodeContext;
let backupText: string;

beforeEach(async () => {
  context = await createPopulatedContext();
  backupText = (await createBackup(context)).text;
});

async function expectRefusal(text: string, message: string | typeof UserError): Promise<void> {
  const statements = await recordStatements(context, () =>
    expect(restoreText(context, text)).rejects.toThrow(message),
  );
  expect(statements).toEqual([]);
}

/** Applies `editPayload` and renews the checksum, to reach the checks that follow it. */
function createEditedBackup(editPayload: (payload: BackupPayload) => unknown): Promise<string> {
  const { sha256, ...payload } = JSON.parse(backupText);
  editPayload(payload);
  return serializeBackup(context, payload);
}

function setFirstCell(payload: BackupPayload, key: TableKey, column: string, value: unknown): void {
  const { columns, rows } = payload.tables[key];
  (rows[0] as unknown[])[columns.indexOf(column)] = value;
}

test.each<[string, (text: string) => string, string]>([
  ['an empty file', () => ' \n', 'This file is empty'],
  ['a CSV file', () => 'Date,Exercise\n2027-01-01,Squat', 'isn’t a Tonus backup'],
  ['another app’s JSON', () => '{"version":1,"tables":{}}', 'isn’t a Tonus backup'],
  ['JSON that is not an object', () => 'null', 'isn’t a Tonus backup'],
  ['a truncated file', (text) => text.slice(0, text.length / 2), 'incomplete or damaged'],
  ['a changed value', (text) => text.replace('Sandbag', 'Sandbox'), 'checksum'],
  ['a renamed key', (text) => text.replace('"tables"', '"table"'), 'checksum'],
  ['a missing checksum', (text) => text.replace(/,"sha256":"\w+"/, ''), 'checksum'],
  ['a newer format', (text) => text.replace('"formatVersion":1', '"formatVersion":2'), 'newer'],
])('%s is refused with its cause', (_name, editText, message) =>
  expectRefusal(editText(backupText), message),
);

test('a JSON export is refused as not being a backup', async () => {
  await expectRefusal((await createJsonExport(context)).text, 'export, not a backup');
});

test('an oversized file is refused before it is read', async () => {
  const file = { name: 'video.mov', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  await expect(inspectBackup(context, file)).rejects.toThrow('larger than 100 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

test.each(['1.9.1', '1.10.0', '2.0.0'])('version 1.9.0 refuses a backup of %s', async (version) => {
  const { text } = await createBackup({ ...context, appVersion: version });
  context.appVersion = '1.9.0';

  await expectRefusal(text, 'newer version of Tonus');
});

test('version 1.10.0 accepts a backup of 1.9.5', async () => {
  const { text } = await createBackup({ ...context, appVersion: '1.9.5' });
  context.appVersion = '1.10.0';

  await expect(restoreText(context, text)).resolves.toBeUndefined();
});

test.each<[string, (payload: BackupPayload) => unknown, string]>([
  ['a missing table', ({ tables }) => Reflect.deleteProperty(tables, 'samples'), 'are missing'],
  ['equal wake and sleep times', ({ settings }) => (settings.sleepTime = '06:15'), 'its settings'],
  ['a missing row', ({ tables }) => tables.topSets.rows.pop(), 'top sets are incomplete'],
  ['a renamed column', ({ tables }) => (tables.sessions.columns[0] = 'key'), 'unknown layout'],
  ['a short row', ({ tables }) => (tables.checkIns.rows[0] = []), 'check-ins contain an invalid'],
  [
    'a value out of range',
    (payload) => setFirstCell(payload, 'sessions', 'durationMin', 0),
    'sessions contain an invalid entry',
  ],
  [
    'a duplicate key',
    (payload) => setFirstCell(payload, 'topSets', 'position', 1),
    'top sets contain a duplicate',
  ],
  [
    'no rows',
    ({ tables, rowCounts }) => {
      for (const key of TABLE_KEYS) [tables[key].rows, rowCounts[key]] = [[], 0];
    },
    'This backup is empty',
  ],
])('a backup with a valid checksum and %s is refused', async (_name, editPayload, message) =>
  expectRefusal(await createEditedBackup(editPayload), message),
);

test.each<[TableKey, string]>([
  ['dayChoices', 'splitDayId'],
  ['sessions', 'splitDayId'],
  ['topSets', 'sessionId'],
  ['healthWorkouts', 'sessionId'],
])('a dangling %s.%s is refused', async (key, column) => {
  const text = await createEditedBackup((payload) => setFirstCell(payload, key, column, 'absent'));

  await expectRefusal(text, 'refer to something that isn’t in the file');
});

test('every replaced, inserted or deleted byte that changes the content is refused', async () => {
  const bytes = [...Buffer.from(backupText)];
  const mutationArbitrary = fc.record({
    index: fc.noBias(fc.nat(bytes.length - 1)),
    deleteCount: fc.nat(1),
    insertedBytes: fc.array(fc.noBias(fc.nat(255)), { maxLength: 1 }),
  });

  function hasOriginalContent(text: string): boolean {
    try {
      return JSON.stringify(JSON.parse(text)) === backupText;
    } catch {
      return false;
    }
  }

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async ({ index, deleteCount, insertedBytes }) => {
      const mutatedBytes = [...bytes];
      mutatedBytes.splice(index, deleteCount, ...insertedBytes);
      const text = Buffer.from(mutatedBytes).toString();
      fc.pre(!hasOriginalContent(text.trim()));
      await expectRefusal(text, UserError);
    }),
    { numRuns: 1000 },
  );
});
