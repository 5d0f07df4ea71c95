import { calculateMuscleBalance } from '@/domain/muscles/balance';
import { MUSCLES } from '@/models/muscle';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { seedOnboarding } from '@dev/sampleData/seed';
import { buildTopSet, createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

import { loadMuscleDetail, loadMuscleOverview } from '../muscles';

const FIVE_BENCH_SETS = [{ ...buildTopSet(100, 5), setCount: 5 }];

let context: NodeContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedOnboarding(context);
});

async function loadBalance() {
  return calculateMuscleBalance((await loadMuscleOverview(context)).muscles);
}

describe('28-day sets', () => {
  test('a set counts fully for a primary muscle and half for a supporting one', async () => {
    await saveTestSession(context, { topSets: FIVE_BENCH_SETS });
    expect((await loadMuscleOverview(context)).sets28d).toMatchObject({
      chest: 5,
      triceps: 3,
      quads: 0,
    });
  });

  test('halves are summed before rounding', async () => {
    await saveTestSession(context, { topSets: FIVE_BENCH_SETS });
    await saveTestSession(context, { start: NOW - 2 * DAY_MS, topSets: FIVE_BENCH_SETS });
    expect((await loadMuscleOverview(context)).sets28d.triceps).toBe(5);
  });

  test('a session stops counting after 28 days', async () => {
    await saveTestSession(context, { start: NOW - 28 * DAY_MS, topSets: FIVE_BENCH_SETS });
    expect((await loadMuscleOverview(context)).sets28d.chest).toBe(0);
  });
});

describe('balance', () => {
  test('shares weight a supporting muscle at 40%', async () => {
    await saveTestSession(context);
    expect((await loadBalance()).shares).toEqual([
      { muscle: 'chest', share: expect.closeTo(1 / 1.4), relativeShare: 1, level: 'high' },
      { muscle: 'triceps', share: expect.closeTo(0.4 / 1.4), relativeShare: 0.4, level: 'medium' },
    ]);
  });

  test('ratios leave out the trunk', async () => {
    await saveTestSession(context, {
      muscles: { chest: 'primary', lats: 'primary', quads: 'primary', abs: 'primary' },
    });
    expect(await loadBalance()).toMatchObject({ pushShare: 1 / 2, upperShare: 2 / 3 });
  });

  test('without sessions there are no ratios and every muscle is untrained', async () => {
    expect(await loadBalance()).toEqual({
      shares: [],
      untrainedMuscles: MUSCLES,
      pushShare: null,
      upperShare: null,
    });
  });
});

test('no muscle limits a fully recovered day', async () => {
  expect((await loadMuscleOverview(context)).limit).toBeNull();
});

describe('muscle detail', () => {
  test('finds a workout from a year ago', async () => {
    const start = NOW - 365 * DAY_MS;
    await saveTestSession(context, { start });
    expect(await loadMuscleDetail(context, 'chest')).toMatchObject({
      recentSessions: [{ start }],
      lastImpact: { recoveryPctBefore: 100, recoveryPctAfter: 20 },
    });
  });

  test('omits a workout older than a year', async () => {
    await saveTestSession(context, { start: NOW - 366 * DAY_MS });
    expect((await loadMuscleDetail(context, 'chest')).recentSessions).toEqual([]);
  });

  test('omits the workouts of other muscles', async () => {
    await saveTestSession(context, { muscles: { upper_back: 'primary' } });
    expect((await loadMuscleDetail(context, 'lower_back')).recentSessions).toEqual([]);
  });

  test.each(['mobility', 'cooldown'] as const)('%s is not a workout', async (activityType) => {
    await saveTestSession(context, { activityType });
    expect((await loadMuscleDetail(context, 'chest')).recentSessions).toEqual([]);
  });

  test('the last impact starts from the fatigue of earlier sessions', async () => {
    // Ends one half-life before the second session starts.
    await saveTestSession(context, { start: NOW - 26 * HOUR_MS });
    await saveTestSession(context);
    expect((await loadMuscleDetail(context, 'triceps')).lastImpact).toEqual({
      role: 'supporting',
      load: 192,
      recoveryPctBefore: 84,
      recoveryPctAfter: 52,
    });
  });

  test('the curve passes through the current recovery', async () => {
    await saveTestSession(context);
    const { curve } = await loadMuscleDetail(context, 'chest');
    expect(curve).toContainEqual({ instant: NOW, recoveryPct: 20 });
  });

  test('the curve reaches a ready time more than three days away', async () => {
    await saveTestSession(context, { start: NOW - 10 * HOUR_MS, durationMin: 600, rpe: 10 });
    const { curve, state } = await loadMuscleDetail(context, 'chest');
    expect(curve.at(-1)).toEqual({ instant: state.readyAt, recoveryPct: expect.closeTo(80) });
  });
});
