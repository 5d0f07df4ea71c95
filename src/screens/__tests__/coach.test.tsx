import { fireEvent, screen } from '@testing-library/react-native';

import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { saveCheckIn } from '@/services/checkIns';
import { loadSplit } from '@/services/split';
import { loadToday } from '@/services/today';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildTopSet, NOW, saveTestSession, TODAY } from '@dev/testing/builders';
import {
  createFixtureContext,
  selectOption,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

async function renderScoredApp(
  prepare?: (context: NodeContext) => Promise<unknown>,
): Promise<NodeContext> {
  const context = await createFixtureContext('empty');
  await saveCheckIn(context, TODAY, NEUTRAL_CHECK_IN);
  await prepare?.(context);
  await renderApp(context);
  return context;
}

async function pressRepeatedly(name: string, count: number): Promise<void> {
  const button = await screen.findByRole('button', { name });
  for (let index = 0; index < count; index += 1) fireEvent.press(button);
}

describe('briefing', () => {
  test('its button swaps today’s split day', async () => {
    await renderScoredApp((context) => saveTestSession(context, { start: NOW - DAY_MS / 2 }));
    expect(await screen.findByText('Swap Push for Pull')).toBeVisible();

    await pressControl('Swap to Pull');

    expect(await screen.findByText('Pull, as planned')).toBeVisible();
  });

  test('its button opens the log form for the planned day', async () => {
    const context = await renderScoredApp();

    await pressControl('Log Push');
    await pressControl('Save session');

    expect((await loadToday(context)).sessions).toMatchObject([{ name: 'Push' }]);
  });
});

describe('plan card', () => {
  test('a flagged muscle replaces “All muscles ready”', async () => {
    await renderScoredApp((context) =>
      saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, flaggedMuscles: ['triceps'] }),
    );

    expect(await screen.findByRole('button', { name: 'Sore or injured' })).toBeVisible();
    expect(screen.queryByText('All muscles ready')).toBeNull();
  });

  test('today’s advice to rest is not shown under the next day', async () => {
    await renderScoredApp(async (context) => {
      await saveTestSession(context);
      await saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, isSick: true });
    });

    expect(await screen.findByText('Done today · next up')).toBeVisible();
    expect(screen.queryByText('Better left for another day')).toBeNull();
  });
});

test('adjusting the forecast shows the next hour’s value', async () => {
  await renderScoredApp();

  fireEvent(
    await screen.findByRole('adjustable', { name: /Readiness by hour/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );

  expect(screen.getByText('About 51 at 09:00')).toBeVisible();
});

describe('guidance', () => {
  test('an option opens the log form with its muscles and the usual exercises', async () => {
    await renderScoredApp((context) =>
      saveTestSession(context, {
        start: NOW - 9 * DAY_MS,
        topSets: [buildTopSet(70, 8, 'Barbell row')],
      }),
    );
    await pressControl('Guidance');

    await pressControl('Log Pull');

    expect(await screen.findByRole('button', { name: 'Lats, primary' })).toBeVisible();
    expect(screen.getByText('Barbell row')).toBeVisible();
  });

  test('chosen ready muscles are filled into the log form', async () => {
    await renderScoredApp();
    await pressControl('Guidance');

    await pressControl('Calves', 'checkbox');
    await pressControl('Log chosen muscles');

    expect(await screen.findByRole('button', { name: 'Calves, primary' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Chest, primary' })).toBeNull();
  });
});

describe('simulator', () => {
  async function simulateLegs(): Promise<void> {
    await pressControl('Simulator');
    await pressControl('Legs', 'checkbox');
    await pressRepeatedly('Increase Duration', 6);
    await pressRepeatedly('Increase Effort', 1);
  }

  test('legs for 90 minutes at RPE 9 shows projections and leaves History and Muscles unchanged', async () => {
    const context = await renderScoredApp();

    await simulateLegs();

    expect(screen.getByRole('img', { name: 'If you rest: 50' })).toBeVisible();
    expect(screen.getByRole('img', { name: 'With this session: 44' })).toBeVisible();
    expect(screen.getAllByText('In 66 h · Saturday night')).toHaveLength(4);
    await pressControl('Back');
    await pressControl('Muscles', 'tab');
    expect(await screen.findByText(/18 of 18 ready/i)).toBeVisible();
    await pressControl('History', 'tab');
    expect(await screen.findByText(/No sessions yet/)).toBeVisible();
    expect((await loadToday(context)).sessions).toEqual([]);
  });

  test('“Log this session” carries the inputs into the form', async () => {
    const context = await renderScoredApp();
    await simulateLegs();

    await pressControl('Log this session');
    await pressControl('Save session');

    expect((await loadToday(context)).sessions).toMatchObject([
      { name: 'Legs', load: 810, muscles: { quads: 'primary' } },
    ]);
  });
});

describe('split editor', () => {
  async function openEditor(): Promise<void> {
    // The header's button precedes the manual-mode banner's.
    fireEvent.press(screen.getAllByRole('button', { name: 'Settings' })[0]!);
    await pressControl(/Training split/);
  }

  async function submitDay(name: string, muscleLabel: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('Day name'), name);
    await pressControl(muscleLabel, 'checkbox');
    await pressControl('Done');
  }

  async function loadDayNames(context: NodeContext): Promise<string[]> {
    return (await loadSplit(context)).map(({ name }) => name);
  }

  test('with a custom split, changing a past session’s day moves the next planned day', async () => {
    const context = await renderScoredApp((seeded) =>
      saveTestSession(seeded, { name: 'Old session', start: NOW - 9 * DAY_MS }),
    );
    await openEditor();
    await pressControl('Custom', 'radio');
    await submitDay('Torso', 'Chest');
    await pressControl('Add a day');
    await submitDay('Arms', 'Biceps');
    await pressControl('Add a day');
    await submitDay('Thighs', 'Quads');
    await pressControl('Save split');
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: 'Log Torso' })).toBeVisible();

    await pressControl('History', 'tab');
    await pressControl(/Old session/);
    await selectOption('Split day', (await loadSplit(context))[1]!.id);
    await pressControl('Back');
    await pressControl('Today', 'tab');

    expect(await screen.findByRole('button', { name: 'Log Thighs' })).toBeVisible();
  });

  test('a day without a name or muscles is refused with both messages', async () => {
    await renderScoredApp();
    await openEditor();
    await pressControl('Add a day');

    fireEvent.changeText(screen.getByLabelText('Day name'), '  ');
    await pressControl('Done');

    expect(screen.getByText('Give this day a name.')).toBeVisible();
    expect(screen.getByText('Choose at least one muscle for this day.')).toBeVisible();
  });

  test('a typed name survives closing the sheet and choosing to keep editing', async () => {
    await renderScoredApp();
    await openEditor();
    await pressControl('Add a day');
    fireEvent.changeText(screen.getByLabelText('Day name'), 'Arms');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Day name')).toHaveDisplayValue('Arms');
  });

  test('the move action reorders a day', async () => {
    const context = await renderScoredApp();
    await openEditor();

    fireEvent(await screen.findByRole('button', { name: /^Edit Legs/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await pressControl('Save split');

    expect(await loadDayNames(context)).toEqual(['Push', 'Legs', 'Pull']);
  });

  test('deleting a day keeps its sessions', async () => {
    const context = await renderScoredApp(async (seeded) =>
      saveTestSession(seeded, {
        start: NOW - 9 * DAY_MS,
        splitDayId: (await loadSplit(seeded))[0]!.id,
      }),
    );
    await openEditor();

    await pressControl(/^Edit Push/);
    await pressControl('Delete day');
    await pressControl('Delete');
    await pressControl('Save split');

    expect(await loadDayNames(context)).toEqual(['Pull', 'Legs']);
    expect((await loadToday(context)).sessions).toHaveLength(1);
  });

  test('a day keeps its id through other presets', async () => {
    const context = await renderScoredApp();
    const legsId = (await loadSplit(context))[2]!.id;
    await openEditor();

    await pressControl('Full body', 'radio');
    await pressControl('Body part', 'radio');
    await pressControl('Save split');

    expect((await loadSplit(context))[3]).toMatchObject({ name: 'Legs', id: legsId });
  });

  test('leaving with unsaved changes asks, and discarding keeps the stored split', async () => {
    const context = await renderScoredApp();
    await openEditor();
    await pressControl('Full body', 'radio');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(await loadDayNames(context)).toEqual(['Push', 'Pull', 'Legs']);
  });
});
