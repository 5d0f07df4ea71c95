import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import { createBackup } from '@/services/backup/createBackup';
import { storedSettings } from '@/services/storedValues';
import { startHealthSync, waitForHealthSync } from '@/stores/syncStore';
import { DAY_MS } from '@/utils/time';
import { createPickedFile } from '@dev/fakes/fakeFileAccess';
import type { NodeContext } from '@dev/node/nodeContext';
import { NOW, saveTestSession, TODAY } from '@dev/testing/builders';
import { createPopulatedContext, dumpDatabase } from '@dev/testing/dataBuilders';
import {
  createFixtureContext,
  flushEffects,
  pressControl,
  renderApp,
  selectOption,
} from '@dev/testing/renderApp';

let context: NodeContext;

beforeEach(async () => {
  context = await createPopulatedContext();
});

/** By label, because the manual-mode banner has a button with the same text. */
async function pressSettingsButton(): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Settings'));
  await flushEffects();
}

async function openSettings(): Promise<void> {
  await renderApp(context);
  await pressSettingsButton();
}

async function pickTime(title: string, time: string): Promise<void> {
  await pressControl(title);
  fireEvent.changeText(screen.getByLabelText('Date and time'), `${TODAY}T${time}`);
  await flushEffects();
}

/** Presses the control named `name` and returns the text that reaches the share sheet. */
async function shareFile(name: string): Promise<string> {
  await pressControl(name);
  await waitFor(() => expect(context.files.sharedFiles).toHaveLength(1));
  await flushEffects();
  return context.files.sharedFiles[0]!.text;
}

async function pickBackup(text: string): Promise<void> {
  context.files.fileToPick = createPickedFile('backup.json', text);
  await pressControl('Restore a backup');
}

async function deleteEverything(): Promise<void> {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await screen.findByText('All data deleted');
}

describe('in airplane mode', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalGlobals = NETWORK_GLOBALS.map((name) => [name, Reflect.get(globalThis, name)]);
  const accessNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });

  beforeEach(() => {
    for (const name of NETWORK_GLOBALS) Reflect.set(globalThis, name, accessNetwork);
  });

  afterEach(() => {
    Object.assign(globalThis, Object.fromEntries(originalGlobals));
  });

  test('a session is logged, and the CSV export shares one row per session', async () => {
    expect(globalThis.fetch).toBe(accessNetwork);
    await renderApp(context);

    await pressControl('Log');
    await pressControl('Save session');
    await pressControl('Done');
    await pressSettingsButton();
    const csv = await shareFile('Export CSV');

    const rows = Papa.parse<{ Date: string }>(csv, { header: true }).data;
    expect(rows.map((row) => row.Date)).toEqual(['2027-01-12', '2027-01-13', TODAY]);
    expect(accessNetwork).not.toHaveBeenCalled();
  });
});

test('backup, delete all and restore return the same sessions, check-ins and split', async () => {
  await openSettings();
  const expectedDump = await dumpDatabase(context);

  const backupText = await shareFile('Back up now');
  await deleteEverything();
  expect(Object.values(await dumpDatabase(context)).flat()).toEqual([]);
  await pickBackup(backupText);
  await pressControl('Restore');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  expect(await dumpDatabase(context)).toEqual(expectedDump);
});

test('the confirmation compares phone and file, and cancelling changes nothing', async () => {
  const { text } = await createBackup(context);
  await saveTestSession(context);
  await openSettings();
  const expectedDump = await dumpDatabase(context);

  await pickBackup(text);
  expect(await screen.findByLabelText('Sessions: 3 on this phone, 2 in the backup')).toBeVisible();
  await pressControl('Cancel');

  expect(await dumpDatabase(context)).toEqual(expectedDump);
});

test('a restore from Settings shows the restored preferences at once', async () => {
  const { text } = await createBackup(context);
  context = await createFixtureContext('empty');
  await openSettings();

  await pickBackup(text);
  await pressControl('Replace my data');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByText('Pounds (lb)')).toBeVisible();
});

test('a refused file shows its cause', async () => {
  await openSettings();

  await pickBackup((await createBackup(context)).text.slice(0, 500));

  expect(await screen.findByText(/incomplete or damaged.*Nothing on this phone/)).toBeVisible();
});

test('cancelling the document picker shows no dialog', async () => {
  await openSettings();

  await pressControl('Restore a backup');

  expect(screen.queryByText(/Can’t restore|couldn’t|Restore this backup/)).toBeNull();
});

test('a sync that is running during delete all leaves nothing behind', async () => {
  await openSettings();
  context.healthSource.state.delayMs = 200;
  void startHealthSync(context);

  await deleteEverything();
  await waitForHealthSync();

  expect(Object.values(await dumpDatabase(context)).flat()).toEqual([]);
  expect(await context.storage.getAllKeys()).toEqual([]);
});

test('a backup updates the last backup date', async () => {
  await openSettings();
  expect(screen.getByText('No backup yet')).toBeVisible();

  await shareFile('Back up now');

  expect(screen.getByText('Last backup created today')).toBeVisible();
});

test('a share sheet that fails shows the cause and records no backup', async () => {
  jest.spyOn(context.files, 'shareFile').mockRejectedValue(new Error('No space left'));
  await openSettings();

  await pressControl('Back up now');

  expect(await screen.findByText(/backup couldn’t be created.*No space left/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeVisible();
});

test('the biometrics switch adds health values to the JSON export', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Include biometrics' }));
  await flushEffects();

  expect(await shareFile('Export JSON')).toContain('"hrvMs": 61.5');
});

test('a new unit applies to the next export', async () => {
  await openSettings();

  await selectOption('Units', 'kg');

  expect(await shareFile('Export CSV')).toContain('Bench press 1 × 100 × 5');
});

test('a new birth year is stored', async () => {
  await openSettings();

  await selectOption('Birth year', '1967');

  expect((await storedSettings.load(context.storage)).birthYear).toBe(1967);
});

test('a new bedtime is stored and shown', async () => {
  await openSettings();

  await pickTime('Bedtime', '00:30');

  expect(screen.getByText('00:30')).toBeVisible();
  expect((await storedSettings.load(context.storage)).sleepTime).toBe('00:30');
});

test('a wake time equal to the bedtime is refused', async () => {
  await openSettings();

  await pickTime('Wake time', '23:00');

  expect(await screen.findByText('Wake time and bedtime can’t be the same.')).toBeOnTheScreen();
  expect(screen.getByText('06:15')).toBeVisible();
});

test.each(['Back up now', 'Dismiss: Back up your training'])(
  '"%s" hides the backup reminder on Today',
  async (controlName) => {
    context.clock.now = NOW + 30 * DAY_MS;
    await renderApp(context);

    await pressControl(controlName);

    await waitFor(() => expect(screen.queryByText('Back up your training')).toBeNull());
  },
);
