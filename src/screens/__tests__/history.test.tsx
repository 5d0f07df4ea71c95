import { fireEvent, screen } from '@testing-library/react-native';

import { upsertSessions } from '@/database/sessionRepository';
import type { SessionInput } from '@/models/session';
import { loadHistoryPage } from '@/services/history';
import { loadSplit } from '@/services/split';
import { storedSettings } from '@/services/storedValues';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { buildTopSet, NOW, parseLocalTime, saveTestSession, TODAY } from '@dev/testing/builders';
import {
  createFixtureContext,
  flushEffects,
  pressControl,
  renderApp,
  selectOption,
} from '@dev/testing/renderApp';

let context: NodeContext;

beforeEach(async () => {
  context = await createFixtureContext('empty');
});

function saveNamedSession(name: string, daysAgo: number, fields: Partial<SessionInput> = {}) {
  return saveTestSession(context, { name, start: NOW - daysAgo * DAY_MS, ...fields });
}

async function saveTwoRecords(): Promise<void> {
  await saveNamedSession('Earlier', 2, { topSets: [buildTopSet(100, 5)] });
  await saveNamedSession('Later', 1, { topSets: [buildTopSet(105, 5)] });
}

async function openHistory(): Promise<void> {
  await renderApp(context);
  await pressControl('History', 'tab');
}

function queryRow(name: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${name},`) });
}

test('deleting a PR session returns the PR to the earlier best set', async () => {
  await saveTwoRecords();
  await openHistory();
  await pressControl(/^Earlier,/);
  expect(screen.getByText('Former PR')).toBeVisible();
  await pressControl('Back');

  await pressControl(/^Later,.*, PR$/);
  await pressControl('Delete session');
  await pressControl('Delete');

  expect(queryRow('Later')).toBeNull();
  await pressControl(/^Earlier,.*, PR$/);
  expect(screen.getByText('PR')).toBeVisible();
  expect(screen.getByText('116.7 kg e1RM')).toBeVisible();
});

test('cancelling the confirmation keeps the session', async () => {
  await saveNamedSession('Push', 1);
  await openHistory();
  await pressControl(/^Push,/);

  await pressControl('Delete session');
  await pressControl('Cancel');

  expect((await loadHistoryPage(context)).sessions).toHaveLength(1);
});

test('the detail screen closes without reloading the deleted session', async () => {
  await saveNamedSession('Push', 1);
  await openHistory();
  await pressControl(/^Push,/);
  await pressControl('Delete session');
  const statements: string[] = [];
  context.connection.onStatement = (source) => statements.push(source);

  await pressControl('Delete');

  const laterStatements = statements.slice(statements.indexOf('COMMIT'));
  expect(laterStatements).not.toContainEqual(expect.stringMatching(/FROM sessions WHERE id = /));
  expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
});

test('an edit shows on the detail screen and in the list', async () => {
  await saveNamedSession('Push', 1);
  await openHistory();
  await pressControl(/^Push,/);

  await pressControl('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Push'), 'Chest day');
  await pressControl('Save changes');

  expect(await screen.findByRole('heading', { name: 'Chest day' })).toBeVisible();
  await pressControl('Back');
  expect(queryRow('Chest day')).toBeVisible();
});

test('logging a session again repeats its sets without its notes', async () => {
  await saveNamedSession('Push', 3, { notes: 'Sore elbow', topSets: [buildTopSet(100, 5)] });
  await openHistory();
  await pressControl(/^Push,/);

  await pressControl('Log again');
  await pressControl('Save session');

  const [latest] = (await loadHistoryPage(context)).sessions;
  expect(await loadSession(context, latest!.id)).toMatchObject({
    name: 'Push',
    localDate: TODAY,
    notes: '',
    topSets: [{ exercise: 'Bench press', weightKg: 100, reps: 5 }],
  });
});

test('a session logged again under another split day takes that day’s name', async () => {
  const [push, pull] = await loadSplit(context);
  await saveNamedSession('Push', 3, { splitDayId: push!.id });
  await openHistory();
  await pressControl(/^Push,/);

  await pressControl('Log again');
  await selectOption('Split day', pull!.id);
  await pressControl('Save session');

  expect((await loadHistoryPage(context)).sessions[0]?.name).toBe('Pull');
});

describe('logging a session again while a draft exists', () => {
  beforeEach(async () => {
    await saveNamedSession('Garage', 3);
    await openHistory();
    await pressControl('Log');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Hotel');
    await pressControl('Close');
    await pressControl('Keep as draft');
    await pressControl(/^Garage,/);
    await pressControl('Log again');
  });

  test('names the draft in a question', () => {
    expect(screen.getByText(/^“Hotel” is still a draft/)).toBeOnTheScreen();
  });

  test('keeps the draft when the user finishes it', async () => {
    await pressControl('Finish draft');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hotel');
  });

  test('shows the chosen session when the user replaces the draft', async () => {
    await pressControl('Replace draft');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
  });
});

test('changing a session’s split day announces the next planned day', async () => {
  const [, pull] = await loadSplit(context);
  await saveNamedSession('Gym', 3);
  await openHistory();
  await pressControl(/^Gym,/);

  await selectOption('Split day', pull!.id);

  expect(await screen.findByText('Next up: Legs')).toBeOnTheScreen();
});

test('the previous-week arrow moves the recap and the list', async () => {
  await saveNamedSession('Current', 1);
  await saveNamedSession('Previous', 7, { rpe: 6 });
  await openHistory();
  expect(screen.getByLabelText('Total load: 480')).toBeVisible();

  await pressControl('Previous week');

  expect(await screen.findByLabelText('Total load: 360')).toBeVisible();
  await flushEffects();
  expect(queryRow('Current')).toBeNull();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('a search narrows the list to matching sessions', async () => {
  await saveNamedSession('Push', 1, { topSets: [buildTopSet(100, 5)] });
  await saveNamedSession('Legs', 2);
  await openHistory();

  await pressControl('Search');
  fireEvent.changeText(screen.getByLabelText('Search history'), 'bench');
  await flushEffects();

  expect(queryRow('Push')).toBeVisible();
  expect(queryRow('Legs')).toBeNull();
});

test('a type without sessions says so and offers all sessions', async () => {
  await saveNamedSession('Push', 1);
  await openHistory();

  await pressControl('Cardio', 'radio');
  expect(screen.getByText('You have no cardio sessions yet.')).toBeVisible();
  await pressControl('Show all sessions');

  expect(queryRow('Push')).toBeVisible();
});

test('an imported workout without muscles or RPE asks for muscles and labels the estimate', async () => {
  const session = await saveNamedSession('Watch workout', 1, { rpe: null });
  await context.database.write((sql) =>
    upsertSessions(sql, [{ ...session, origin: 'health', muscles: {} }]),
  );
  await openHistory();

  await pressControl(/^Watch workout,.*Add muscles$/);

  expect(screen.getByRole('button', { name: 'Add muscles' })).toBeVisible();
  expect(screen.getByText('60 min × estimated RPE 7')).toBeVisible();
});

test('a session from another zone shows its own wall-clock time', async () => {
  const start = parseLocalTime('2027-01-12T13:30');
  await saveTestSession(context, { name: 'Delhi', start, utcOffsetMin: 330 });
  await openHistory();

  await pressControl(/^Delhi,/);

  expect(screen.getByText('18:00 – 19:00 (UTC+5:30)')).toBeVisible();
});

test('an exercise’s PR history shows each gain in the chosen unit', async () => {
  const settings = await storedSettings.load(context.storage);
  await storedSettings.save(context.storage, { ...settings, units: 'lb' });
  await saveTwoRecords();
  await openHistory();

  await pressControl('Records', 'radio');
  await pressControl(/^Bench press, 270.1 lb/);

  expect(screen.getByRole('button', { name: /^PR, 270.1 lb, \+12.9 lb/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Former PR, 257.2 lb, First/ })).toBeVisible();
});

test('an empty history offers logging and import', async () => {
  await openHistory();

  expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Log a session' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Bring your history/ })).toBeVisible();
});

test('a failed read shows its cause, and retry loads the list', async () => {
  await saveNamedSession('Push', 1);
  await renderApp(context);
  context.connection.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await pressControl('History', 'tab');
  expect(screen.getByText(/disk I\/O error/)).toBeVisible();

  context.connection.onStatement = null;
  await pressControl('Try again');

  expect(queryRow('Push')).toBeVisible();
});
