import { screen } from '@testing-library/react-native';

import { createPickedFile } from '@dev/fakes/fakeFileAccess';
import type { FixtureName } from '@dev/fixtures';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadAllSessions } from '@dev/node/storedSessions';
import { buildStrongCsv } from '@dev/testing/importFiles';
import { createFixtureContext, pressControl, renderApp } from '@dev/testing/renderApp';

const STRONG_CSV = buildStrongCsv(
  { 'Set Order': 'W', Weight: 60 },
  {},
  { Date: '2026-09-02 18:00:00', 'Exercise Name': 'Technogym Leg Press', Duration: '19h' },
);

async function launchApp(
  text: string | null,
  fixture: FixtureName = 'empty',
): Promise<NodeContext> {
  const context = await createFixtureContext(fixture);
  context.files.fileToPick = text === null ? null : createPickedFile('strong.csv', text);
  await renderApp(context);
  return context;
}

async function pickFile(): Promise<void> {
  await pressControl(/Bring your history/);
  await pressControl('Choose a CSV file');
}

async function confirmImport(): Promise<void> {
  await pressControl(/Kilograms/, 'radio');
  await pressControl('Import 2 sessions');
}

it('previews a file and waits for the unit before it writes anything', async () => {
  const context = await launchApp(STRONG_CSV);
  await pickFile();

  expect(await screen.findByText('Strong export')).toBeVisible();
  expect(screen.getByText(/^26 Aug 2026 – 2 Sept? 2026$/)).toBeVisible();
  expect(screen.getByText('Sessions without a duration')).toBeVisible();
  expect(screen.getByText('Warm-ups')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeDisabled();
  expect(await loadAllSessions(context)).toEqual([]);
});

it('imports with the user’s match for an unfamiliar exercise', async () => {
  const context = await launchApp(STRONG_CSV);
  await pickFile();
  await pressControl(/^Match Technogym Leg Press/);
  await pressControl(/^Leg press$/);
  await confirmImport();

  expect(await screen.findByText('Your history is in')).toBeVisible();
  expect(await loadAllSessions(context)).toMatchObject([
    { muscles: { chest: 'primary' } },
    { muscles: { quads: 'primary' } },
  ]);
});

it('keeps the preview after a failed write', async () => {
  const context = await launchApp(STRONG_CSV);
  context.connection.onStatement = (source) => {
    if (source.startsWith('INSERT INTO top_sets')) throw new Error('database or disk is full');
  };
  await pickFile();
  await confirmImport();

  expect(await screen.findByText(/Nothing was imported.*disk is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeEnabled();
});

it('names the cause of a refusal', async () => {
  await launchApp('Date,Body fat\n2026-08-26,14');
  await pickFile();
  expect(await screen.findByText(/no header row from Strong, Hevy or FitNotes/)).toBeVisible();
});

it('stays as it was when the picker is cancelled', async () => {
  await launchApp(null);
  await pickFile();
  expect(screen.getByText('Start with your full history')).toBeVisible();
});

it('imports during onboarding and returns to it', async () => {
  const context = await launchApp(STRONG_CSV, 'fresh');
  await pressControl('Get started');
  await pressControl('Continue without a watch');
  await pickFile();
  await confirmImport();
  await pressControl('Continue setup');

  expect(await screen.findByRole('button', { name: 'Finish setup' })).toBeVisible();
  expect(await loadAllSessions(context)).toHaveLength(2);
});
