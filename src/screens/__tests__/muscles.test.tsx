import { act, fireEvent, screen } from '@testing-library/react-native';

import { BodyCanvas } from '@/components/muscles/body/BodyCanvas';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import type { SessionInput } from '@/models/session';
import { saveCheckIn } from '@/services/checkIns';
import { deleteSession } from '@/services/sessions/deleteSession';
import { invalidateScreenData } from '@/stores/revisionStore';
import { DAY_MS } from '@/utils/time';
import { buildTopSet, NOW, saveTestSession, TODAY } from '@dev/testing/builders';
import {
  createFixtureContext,
  pressControl,
  renderApp,
  renderFixture,
  selectRpe,
} from '@dev/testing/renderApp';

const bodyCanvas = jest.mocked(BodyCanvas);

/** Saves one session, by default chest and triceps for 60 minutes at RPE 8, and opens the tab. */
async function openMusclesAfterSession(fields: Partial<SessionInput> = {}): Promise<void> {
  const context = await createFixtureContext('empty');
  await saveTestSession(context, fields);
  await renderApp(context);
  await pressControl('Muscles', 'tab');
}

/** Logs chest as primary and triceps as supporting, for 60 minutes at RPE 8, through the form. */
async function logChestAndTricepsSession(): Promise<void> {
  await pressControl('Log');
  await pressControl('Choose muscles');
  // The form opens with the Push day's muscles as primary; each press advances a muscle's role.
  for (const name of [
    'Triceps, primary',
    'Front delts, primary',
    'Front delts, supporting',
    'Side delts, primary',
    'Side delts, supporting',
  ]) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  }
  await pressControl('Done');
  selectRpe(8);
  await pressControl('Save session');
  await screen.findByLabelText(/^Session load 480/);
  await pressControl('Done');
}

function getBodyProps() {
  return bodyCanvas.mock.lastCall![0];
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

afterEach(() => {
  bodyCanvas.mockClear().mockImplementation(() => null);
});

test('a logged strength session leaves its primary muscle less recovered than its supporting one', async () => {
  await renderFixture('empty');
  await pressControl('Muscles', 'tab');
  await logChestAndTricepsSession();
  expect(getRow(/^Chest$/)).toHaveTextContent(/Ready Sat 16 Jan, 08:00.*20%/);
  expect(getRow(/^Triceps/)).toHaveTextContent(/68%/);
  expect(screen.getByText('16 of 18 ready')).toBeOnTheScreen();
});

test('the list has all 18 muscles, least recovered first', async () => {
  await openMusclesAfterSession({ muscles: { neck: 'primary', calves: 'supporting' } });
  const buttons = screen.getAllByRole('button', { name: /^Details of/ });
  expect(buttons).toHaveLength(18);
  expect(buttons[0]).toHaveAccessibleName('Details of Neck');
  expect(buttons[1]).toHaveAccessibleName('Details of Calves');
});

test('the limiting muscle of the planned day is marked', async () => {
  await openMusclesAfterSession();
  expect(getRow(/^Chest$/)).toHaveTextContent(/Limiting/);
});

test('the time control previews recovery', async () => {
  await openMusclesAfterSession();
  await pressControl(/24 h/, 'radio');
  expect(getRow(/^Chest$/)).toHaveTextContent(/60%/);
  expect(screen.getByText('17 of 18 ready in 24 h')).toBeOnTheScreen();
});

test('choosing a muscle in the list selects it and turns the body to it', async () => {
  await openMusclesAfterSession();
  await pressControl(/^Hamstrings/);
  expect(getBodyProps().selectedMuscle).toBe('hamstrings');
  expect(getBodyProps().rotation.isFacingFront()).toBe(false);
});

test('balance shows shares, sets, ratios and the muscles not trained', async () => {
  await openMusclesAfterSession({ topSets: [{ ...buildTopSet(100, 5), setCount: 4 }] });
  await pressControl('Balance', 'radio');
  expect(getRow(/^Chest$/)).toHaveTextContent(/4 sets · 1 session.*71%/);
  expect(screen.getByLabelText('Push to Pull: Push only')).toBeOnTheScreen();
  expect(getRow(/^Quads$/)).toBeOnTheScreen();
});

test('the callout opens the detail with the time until ready and the last impact', async () => {
  await openMusclesAfterSession();
  await pressControl('Open Chest: 20%, Ready in 48 h');
  expect(await screen.findByText('Last trained today')).toBeOnTheScreen();
  expect(screen.getByText('Ready in 48 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery went from 100% to 20%')).toBeOnTheScreen();
  expect(screen.getByText(/every 24 hours. It’s 3 sessions short of Familiar/)).toBeOnTheScreen();
});

test('the detail dates a workout from last year', async () => {
  await openMusclesAfterSession({ start: NOW - 365 * DAY_MS });
  await pressControl('Details of Chest');
  expect(await screen.findByText('Last trained 14 Jan 2026')).toBeOnTheScreen();
});

test('a recent session opens its detail', async () => {
  await openMusclesAfterSession({ name: 'Heavy bench', notes: 'Paused reps' });
  await pressControl('Details of Chest');
  await pressControl(/^Heavy bench/);
  expect(await screen.findByText('Paused reps')).toBeOnTheScreen();
});

test('a flagged muscle is marked and does not count as ready', async () => {
  const context = await createFixtureContext('empty');
  await saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, flaggedMuscles: ['lower_back'] });
  await renderApp(context);
  await pressControl('Muscles', 'tab');
  expect(getRow(/^Lower back/)).toHaveTextContent(/Sore or injured/);
  expect(screen.getByText('17 of 18 ready')).toBeOnTheScreen();
});

test('a flagged muscle that is still recovering keeps its ready time', async () => {
  const context = await createFixtureContext('empty');
  await saveTestSession(context);
  await saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, flaggedMuscles: ['chest'] });
  await renderApp(context);
  await pressControl('Muscles', 'tab');
  expect(getRow(/^Chest$/)).toHaveTextContent(/Sore spot.*Ready Sat 16 Jan, 08:00/);
});

test('deleting the only session ends the preview', async () => {
  const context = await createFixtureContext('empty');
  const { id } = await saveTestSession(context);
  await renderApp(context);
  await pressControl('Muscles', 'tab');
  await pressControl(/24 h/, 'radio');
  await deleteSession(context, id);
  act(invalidateScreenData);
  expect(await screen.findByText('18 of 18 ready')).toBeOnTheScreen();
});

test('with nothing logged the screen offers logging and import', async () => {
  await renderFixture('empty');
  await pressControl('Muscles', 'tab');
  expect(getRow(/^Log one/)).toBeOnTheScreen();
  expect(getRow(/Bring your history/)).toBeOnTheScreen();
});

describe('when GL fails', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(async () => {
    // React logs the error that the boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    bodyCanvas.mockImplementation(() => {
      throw new Error('Error creating WebGL context.');
    });
    await openMusclesAfterSession();
  });

  afterEach(() => consoleError.mockRestore());

  test('the screen names the cause', () => {
    expect(screen.getByText(/couldn’t start 3D graphics/)).toBeOnTheScreen();
  });

  test('a row opens the detail', async () => {
    await pressControl(/^Chest$/);
    expect(await screen.findByText('Last trained today')).toBeOnTheScreen();
  });

  test('trying again restores the body', async () => {
    bodyCanvas.mockImplementation(() => null);
    await pressControl('Try again');
    expect(screen.getByLabelText(/^3D body/)).toBeOnTheScreen();
  });
});
