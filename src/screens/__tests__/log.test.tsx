import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { loadExerciseLibrary } from '@/services/exerciseLibrary';
import { storedSessionDrafts } from '@/services/storedValues';
import { hydrateStores } from '@/stores/hydrateStores';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { buildTopSet, NOW, saveTestSession, TODAY } from '@dev/testing/builders';
import { buildWorkout, loadSessionRows } from '@dev/testing/healthSync';
import {
  createFixtureContext,
  flushEffects,
  pressControl,
  renderApp,
  selectRpe,
} from '@dev/testing/renderApp';

let context: NodeContext;

beforeEach(async () => {
  context = await createFixtureContext('empty');
});

async function openForm(overrides?: Parameters<typeof renderApp>[1]): Promise<void> {
  await renderApp(context, overrides);
  await pressControl('Log');
  await screen.findByRole('button', { name: 'Save session' });
}

async function pressControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

/** Leaves the keypad open on the weight. */
async function addBenchPress(): Promise<void> {
  await pressControl('Add exercise');
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'barbell bench press');
  await pressControl('Bench press');
}

describe('saving', () => {
  test('60 minutes at RPE 8 is a load of 480, and tires chest more than triceps', async () => {
    await openForm();
    await pressControl('Choose muscles');
    // The planned Push day opens with these three as primary, beside chest.
    const removals = ['Front delts', 'Side delts'].flatMap((muscle) => [
      `${muscle}, primary`,
      `${muscle}, supporting`,
    ]);
    for (const name of ['Triceps, primary', ...removals]) {
      fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
    }
    await pressControl('Done');
    selectRpe(8);
    await pressControl('Save session');

    expect(await screen.findByLabelText('Session load 480, 60 min × RPE 8')).toBeOnTheScreen();
    const rowTexts = screen
      .getAllByText(/^(Chest|Triceps|\d+%)$/)
      .map(({ props }) => props.children);
    expect(rowTexts).toEqual(['Chest', '20%', 'Triceps', '68%']);
  });

  test('a first set of 100 kg × 5 shows an e1RM of 116.7 and a PR badge', async () => {
    await openForm();
    await addBenchPress();
    await pressControls('1', '0', '0', 'Next', '5', 'Hide keypad');
    expect(screen.getByLabelText('Estimated 1RM 116.7 kg, would be a PR')).toBeOnTheScreen();

    await pressControl('Save session');
    expect(await screen.findByText('New PR')).toBeOnTheScreen();
    expect(screen.getAllByText('116.7 kg e1RM')).not.toHaveLength(0);
  });

  test('a set of 12 reps has no e1RM and no PR', async () => {
    await openForm();
    await addBenchPress();
    await pressControls('6', '0', 'Next', '1', '2', 'Hide keypad', 'Save session');

    expect(await screen.findByText('60 kg × 12')).toBeOnTheScreen();
    expect(screen.queryByText(/e1RM|PR$/)).toBeNull();
  });

  test('a PR shows its gain over the previous best', async () => {
    await saveTestSession(context, { start: NOW - DAY_MS, topSets: [buildTopSet(100, 5)] });
    await openForm();
    await addBenchPress();
    expect(screen.getByText('Last time 100 kg × 5')).toBeOnTheScreen();
    await pressControls('+2.5', 'Hide keypad', 'Save session');
    expect(await screen.findByText('+2.9 kg')).toBeOnTheScreen();
  });

  test('a decimal comma is typed and saved where the phone uses one', async () => {
    await openForm({ getRegionalFormat: () => ({ locale: 'de-DE', uses24HourClock: true }) });
    await addBenchPress();
    await pressControls('8', '2', 'Decimal separator', '5', 'Next', '5', 'Hide keypad');
    expect(screen.getByRole('button', { name: 'Bench press weight, 82,5 kg' })).toBeOnTheScreen();

    await pressControl('Save session');
    const [session] = await loadSessionRows(context);
    expect((await loadSession(context, session!.id)).topSets).toMatchObject([{ weightKg: 82.5 }]);
  });

  test('a double tap saves once', async () => {
    await openForm();
    const button = screen.getByRole('button', { name: 'Save session' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Session saved');
    expect(await loadSessionRows(context)).toHaveLength(1);
  });

  test('a failed write shows a toast and keeps the form', async () => {
    await openForm();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Felt strong');
    context.connection.onStatement = (source) => {
      if (source.startsWith('INSERT INTO sessions')) throw new Error('disk full');
    };
    await pressControl('Save session');

    expect(await screen.findByText(/wasn’t saved.*disk full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Felt strong')).toBeOnTheScreen();
  });

  test('invalid values are named beside their fields and stay as typed', async () => {
    await openForm();
    await pressControls(/^Duration/, '7', '0', '0', 'Done', /^Start/);
    fireEvent.changeText(screen.getByLabelText('Date and time'), `${TODAY}T09:00`);
    await pressControl('Save session');

    expect(screen.getByText('Start time can’t be in the future.')).toBeOnTheScreen();
    expect(screen.getByText(/^Duration must be/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Duration, 700 min' })).toBeOnTheScreen();
    expect(await loadSessionRows(context)).toEqual([]);
  });

  test('an edit updates the session and its summary', async () => {
    await openForm();
    await pressControls('Save session', 'Edit');
    await screen.findByRole('button', { name: 'Save changes' });
    selectRpe(9);
    await pressControl('Save changes');

    expect(await screen.findByLabelText(/^Session load 540/)).toBeOnTheScreen();
    expect(await loadSessionRows(context)).toHaveLength(1);
  });
});

test('a screen reader adjusts the effort as one control', async () => {
  await openForm();
  selectRpe(7);
  const slider = screen.getByRole('adjustable', { name: 'Session effort' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ text: 'RPE 8 · Very hard' });
});

test('cardio asks for heart rate in place of exercises, and takes its load from it', async () => {
  await openForm();
  await pressControl('Cardio', 'radio');
  await pressControls(/^Avg heart rate/, '1', '5', '2', 'Hide keypad');

  expect(screen.queryByRole('button', { name: 'Add exercise' })).toBeNull();
  expect(screen.getByLabelText('Load 240')).toBeOnTheScreen();
});

describe('a workout that just ended', () => {
  beforeEach(() => {
    context.healthSource.state.workouts = [
      buildWorkout(`${TODAY}T06:45`, 50, { sport: 'strength' }),
    ];
  });

  test('becomes the saved session', async () => {
    await openForm();
    expect(screen.getByText('Strength training attached')).toBeOnTheScreen();
    await pressControl('Save session');
    expect(await loadSessionRows(context)).toMatchObject([{ name: 'Push', durationMin: 50 }]);
  });

  test('stays a session of its own when detached', async () => {
    await openForm();
    await pressControls('Detach', 'Save session');
    expect(await loadSessionRows(context)).toHaveLength(2);
  });
});

test('an exercise created in the picker is stored and added to the form', async () => {
  await openForm();
  await pressControl('Add exercise');
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'Zork press');
  await pressControls('Create “Zork press”', 'Neck, not used', 'Save exercise');

  expect(await screen.findByRole('heading', { name: 'Zork press' })).toBeOnTheScreen();
  const { index } = await loadExerciseLibrary(context);
  expect(index.findByName('Zork press')?.muscles).toEqual({ neck: 'primary' });
});

describe('the draft', () => {
  beforeEach(async () => {
    await openForm();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Felt strong');
    await flushEffects();
  });

  async function loadDraft() {
    return (await storedSessionDrafts.load(context.storage)).newSession;
  }

  test('survives a relaunch the next day, and says which day it is for', async () => {
    screen.unmount();
    context.clock.now += DAY_MS;
    await openForm();
    expect(screen.getByDisplayValue('Felt strong')).toBeOnTheScreen();
    expect(screen.getByText(/will be logged for yesterday/)).toBeOnTheScreen();

    await pressControl('Save session');
    expect(await loadSessionRows(context)).toMatchObject([{ localDate: TODAY }]);
  });

  test('is cleared by saving', async () => {
    await pressControl('Save session');
    expect(await loadDraft()).toBeNull();
  });

  test('is kept when the user declines to discard it', async () => {
    await pressControls('Close', 'Keep editing');
    expect(screen.getByDisplayValue('Felt strong')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('makes Back close the keypad first, and then ask', async () => {
      await pressControl(/^Duration/);
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.queryByRole('button', { name: 'Hide keypad' })).toBeNull();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(await screen.findByText('Discard this session?')).toBeOnTheScreen();
    });
  }

  test('is cleared by discarding', async () => {
    await pressControls('Close', 'Discard');
    expect(screen.queryByRole('button', { name: 'Save session' })).toBeNull();
    expect(await loadDraft()).toBeNull();
  });

  test('is forgotten once its key is removed and the stores are hydrated', async () => {
    await pressControls('Close', 'Keep as draft');
    await context.storage.removeItem('tonus.sessionDraft');
    await act(() => hydrateStores(context));
    await pressControl('Log');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });
});
