import { act, fireEvent, screen } from '@testing-library/react-native';

import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { saveCheckIn } from '@/services/checkIns';
import { loadSplit } from '@/services/split';
import { loadToday } from '@/services/today';
import { addDays, MINUTE_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildNight, parseLocalTime, saveTestSession, TODAY } from '@dev/testing/builders';
import { buildWorkout } from '@dev/testing/healthSync';
import {
  createFixtureContext,
  flushEffects,
  pressControl,
  renderApp,
  selectOption,
} from '@dev/testing/renderApp';

const YESTERDAY = addDays(TODAY, -1);
const TOMORROW = addDays(TODAY, 1);

let context: NodeContext;

beforeEach(async () => {
  context = await createFixtureContext('empty');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('an app that is left open overnight', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    context.clock.now = parseLocalTime(`${TODAY}T23:50`);
    context.healthSource.state.samples = buildNight(TODAY);
    await saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, feel: 5 });
    await renderApp(context);
  });

  /** Sets the clock and fires the quarter-hour timer, without a foreground event. */
  async function advanceClock(dateTime: string): Promise<void> {
    context.clock.now = parseLocalTime(dateTime);
    await act(async () => jest.advanceTimersByTime(15 * MINUTE_MS));
    await flushEffects();
  }

  test('starts the new date without a check-in', async () => {
    await advanceClock(`${TOMORROW}T00:00`);

    expect(screen.getByText(/Friday,? 15 January/)).toBeVisible();
    expect(screen.getByText('Not checked in yet')).toBeVisible();
  });

  test('closes the sheet that edits the previous date’s check-in', async () => {
    await pressControl(/^Edit check-in/);

    await advanceClock(`${TOMORROW}T00:00`);

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Feel 3, Okay' })).toBeChecked();
  });

  test('syncs the night’s sleep', async () => {
    context.healthSource.state.samples.push(...buildNight(TOMORROW));

    await advanceClock(`${TOMORROW}T07:00`);

    expect(screen.getByText('Updated 07:00')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sleep, 0 points, 7 h 30 min' })).toBeVisible();
  });

  test('saves an open log form to the date on which its session started', async () => {
    await pressControl('Log');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Late push');

    await advanceClock(`${TOMORROW}T00:15`);
    await pressControl('Save session');

    expect(await screen.findByText('Late push · yesterday, 23:15')).toBeVisible();
  });
});

describe('after travel to Berlin', () => {
  /** Logs Push at `isoStart` on a phone whose zone is `utcOffsetMin` east of UTC. */
  async function savePushAbroad(isoStart: string, utcOffsetMin: number): Promise<void> {
    const [pushDay] = await loadSplit(context);
    const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset');
    offsetSpy.mockReturnValue(-utcOffsetMin);
    await saveTestSession(context, { start: Date.parse(isoStart), splitDayId: pushDay!.id });
    offsetSpy.mockRestore();
  }

  test.each([
    ['a short westward flight keeps today done', `${TODAY}T07:00+04:00`, 240, /^Push done/],
    ['a date repeated from Auckland is not done', `${TODAY}T07:00+13:00`, 780, /^Pull, as planned/],
    [
      'last night in California is not today',
      `${YESTERDAY}T18:00-08:00`,
      -480,
      /^Pull, as planned/,
    ],
  ])('%s', async (_title, isoStart, utcOffsetMin, expectedHeadline) => {
    await savePushAbroad(isoStart, utcOffsetMin);

    await renderApp(context);

    expect(screen.getByText(expectedHeadline)).toBeVisible();
  });
});

describe('the day after a sick check-in', () => {
  beforeEach(async () => {
    context.healthSource.state.samples = buildNight(TODAY);
    await saveCheckIn(context, YESTERDAY, { ...NEUTRAL_CHECK_IN, isSick: true });
    await renderApp(context);
  });

  test('the briefing asks for a check-in before training', () => {
    expect(screen.getByText(/You were sick yesterday, so check in first/)).toBeVisible();
  });

  test('a healthy check-in leads to a gentle return', async () => {
    await pressControl('Save check-in');

    expect(screen.getByText('Ease back in with Push')).toBeVisible();
    expect(screen.getByText(/You were sick yesterday, so start gently/)).toBeVisible();
  });
});

test('a strength workout from the watch is completed from the briefing and advances the plan', async () => {
  context.healthSource.state.workouts = [buildWorkout(`${TODAY}T06:30`, 60, { sport: 'strength' })];
  await renderApp(context);

  await pressControl('Add muscles');
  await selectOption('Split day', (await loadSplit(context))[0]!.id);
  await pressControl(/^Save/);

  expect(await screen.findByText(/Your chest is at \d+%.*Next up is Pull\./)).toBeVisible();
  expect((await loadToday(context)).sessions).toHaveLength(1);
});

test('in manual mode the check-in precedes the briefing', async () => {
  await saveTestSession(context);
  await renderApp(context);

  const captions = screen.getAllByText(/^(How do you feel today\?|Coach briefing)$/);

  expect(captions.map(({ props }) => props.children)).toEqual([
    'How do you feel today?',
    'Coach briefing',
  ]);
});

test('the explanation of missing sleep opens the check-in', async () => {
  await saveTestSession(context);
  await renderApp(context);

  await pressControl(/^Sleep, /);
  await pressControl('Enter hours slept');

  expect(screen.getByRole('checkbox', { name: 'Hours slept' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});
