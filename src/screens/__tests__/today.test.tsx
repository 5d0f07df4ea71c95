import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { opacities } from '@/theme/tokens';
import { sumValues } from '@/utils/math';
import { addDays, DAY_MS } from '@/utils/time';
import { buildNight, TODAY } from '@dev/testing/builders';
import { buildWorkout } from '@dev/testing/healthSync';
import {
  createFixtureContext,
  flushEffects,
  pressControl,
  renderApp,
  renderFixture,
} from '@dev/testing/renderApp';

function getScore() {
  const ring = screen.getByRole('img', { name: /^Readiness \d+ out of 100/ });
  return Number(ring.props['aria-label'].split(' ')[1]);
}

describe('onboarding', () => {
  test('a fresh install with permission denied shows manual mode and the empty state', async () => {
    const context = await createFixtureContext('fresh');
    context.healthSource.state.access = { status: 'denied' };
    await renderApp(context);

    await pressControl('Get started');
    await pressControl('Allow access');
    await pressControl('Finish setup');

    expect(await screen.findByText('Manual mode')).toBeVisible();
    expect(await screen.findByText('No score yet')).toBeVisible();
  });

  test('granting access leads to a score from the first sync', async () => {
    await renderFixture('fresh');

    await pressControl('Get started');
    await pressControl('Allow access');
    await pressControl('Finish setup');

    expect(await screen.findByRole('button', { name: /^HRV, .*ms · usual/ })).toBeVisible();
  });

  test('skipping stores the default split', async () => {
    const context = await renderFixture('fresh');

    await pressControl('Skip setup');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
    expect(
      await context.connection.getAllAsync('SELECT name FROM split_days ORDER BY position', []),
    ).toEqual([{ name: 'Push' }, { name: 'Pull' }, { name: 'Legs' }]);
  });
});

describe('readiness', () => {
  test('ten days of samples give a score whose contributors sum to the score minus 50', async () => {
    const context = await createFixtureContext('empty');
    const earlierNights = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((daysAgo) =>
      buildNight(addDays(TODAY, -daysAgo)),
    );
    context.healthSource.state.samples = [
      ...earlierNights,
      ...buildNight(TODAY, { hrvMs: 66, rhrBpm: 53 }),
    ];
    await renderApp(context);

    const points = screen
      .getAllByRole('button', { name: /, [+−]?\d+ points?, / })
      .map((row) =>
        Number(row.props.accessibilityLabel.match(/([+−]?\d+) point/)[1].replace('−', '-')),
      );

    expect(points).toEqual([24, -8, 0, 0, 0]);
    expect(getScore()).toBe(50 + sumValues(points));
  });

  test('a contributor opens an explanation with the user’s own numbers', async () => {
    await renderFixture('established');

    await pressControl(/^Sleep, /);

    expect(screen.getByText(/7 h 30 min scores 0/)).toBeVisible();
    expect(screen.getByText('7 h 02 min')).toBeVisible();
  });

  test('the first days show calibration progress', async () => {
    await renderFixture('calibrating');
    expect(screen.getByRole('img', { name: /calibrating, 4 of 7 days/ })).toBeVisible();
  });

  test('a watch without HRV gives a partial score that names the cause', async () => {
    await renderFixture('no-hrv');
    expect(screen.getByText('Partial')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'HRV, 0 points, Not supplied by your watch' }),
    ).toBeVisible();
  });

  test('a signal that is not shared names access as the cause', async () => {
    await renderFixture('partial-access');
    expect(screen.getByRole('button', { name: /^HRV, .*access is off/ })).toBeVisible();
  });

  test('a failed read of another kind is not the cause of a missing signal', async () => {
    const context = await createFixtureContext('no-hrv');
    context.healthSource.state.failures = { workout: 'timeout' };
    await renderApp(context);
    expect(screen.getByRole('button', { name: /^HRV, .*Not supplied/ })).toBeVisible();
  });

  test('a month without training is named as the cause of a missing load ratio', async () => {
    const context = await createFixtureContext('empty');
    context.healthSource.state.samples = buildNight(TODAY);
    context.healthSource.state.workouts = [buildWorkout(`${addDays(TODAY, -35)}T18:00`, 40)];
    await renderApp(context);
    expect(screen.getByText('No training in 28 days')).toBeVisible();
  });

  test('returning to the foreground after midnight shows the new date', async () => {
    const context = await renderFixture('established');
    context.clock.now += DAY_MS;

    await act(async () =>
      AppState.addEventListener.mock.calls
        .filter(([event]) => event === 'change')
        .at(-1)[1]('active'),
    );
    await flushEffects();

    expect(screen.getByText(/Friday,? 15 January/)).toBeVisible();
  });
});

describe('check-in', () => {
  test('soreness 5 lowers the score by 5 and is listed under modifiers', async () => {
    await renderFixture('established');
    const scoreBefore = getScore();

    await pressControl('Soreness 5, Severe', 'radio');
    await pressControl('Save check-in');

    expect(getScore()).toBe(scoreBefore - 5);
    expect(screen.getByText('Soreness −5')).toBeVisible();
    expect(
      await screen.findByText(`Checked in. Readiness ${scoreBefore} → ${scoreBefore - 5}`),
    ).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    const context = await renderFixture('established');
    const inserts = [];
    context.connection.onStatement = (source) =>
      source.startsWith('INSERT INTO check_ins') && inserts.push(source);

    const button = screen.getByRole('button', { name: 'Save check-in' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushEffects();

    expect(inserts).toHaveLength(1);
  });

  test('a failed write shows a toast and keeps the score and the ratings', async () => {
    const context = await renderFixture('established');
    const scoreBefore = getScore();
    context.connection.onStatement = (source) => {
      if (source === 'COMMIT') throw new Error('database or disk is full');
    };

    await pressControl('Soreness 5, Severe', 'radio');
    await pressControl('Save check-in');

    expect(await screen.findByText(/check-in couldn’t be saved.*disk is full/)).toBeOnTheScreen();
    expect(getScore()).toBe(scoreBefore);
    expect(screen.getByRole('radio', { name: 'Soreness 5, Severe' })).toBeChecked();
  });
});

test('choosing another day changes today’s plan', async () => {
  await renderFixture('established');

  await pressControl('Change today’s plan');
  await pressControl(/^Legs/, 'radio');

  expect(screen.getByText('Legs')).toBeVisible();
  expect(screen.queryByText('Pull')).toBeNull();
});

describe('shared controls', () => {
  test('a button dims while it is pressed', async () => {
    await renderFixture('denied');

    fireEvent(screen.getByRole('button', { name: 'Check in' }), 'pressIn');

    expect(screen.getByRole('button', { name: 'Check in' })).toHaveStyle({
      opacity: opacities.pressed,
    });
  });

  test('an open sheet hides the screen below it from screen readers', async () => {
    await renderFixture('denied');

    await pressControl('Check in');

    expect(screen.queryByRole('tab', { name: 'History' })).toBeNull();
  });

  test('closing a sheet returns the screen to screen readers', async () => {
    await renderFixture('denied');
    await pressControl('Check in');

    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'History' })).toBeVisible();
  });
});
