import type { SessionInput } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { loadExerciseHistories } from '@/services/sessions/exerciseHistories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { seedOnboarding } from '@dev/sampleData/seed';
import {
  buildSessionInput,
  buildTopSet,
  createTestContext,
  NOW,
  parseLocalTime,
  saveTestSession,
  TODAY,
} from '@dev/testing/builders';
import {
  buildWorkout,
  loadSessionRows,
  loadSyncedRows,
  syncWorkouts,
} from '@dev/testing/healthSync';

import { saveSession } from '../saveSession';

/** Covers the same hour as the default test session. */
const WORKOUT = buildWorkout(`${TODAY}T07:00`, 55, {
  sport: 'strength',
  avgHr: 120,
  energyKcal: 300,
});

let context: NodeContext;

beforeEach(async () => {
  context = await createTestContext();
});

function editSession(sessionId: string, fields: Partial<SessionInput>) {
  return saveSession(context, buildSessionInput(fields), DEFAULT_SETTINGS, sessionId);
}

test('a long name with emoji and quotes is stored unchanged', async () => {
  const name = `${'Überzüge '.repeat(15)}🏋️‍♀️ '); --`;
  const { id } = await saveTestSession(context, { name, topSets: [buildTopSet(20, 8, name)] });
  expect(await loadSession(context, id)).toMatchObject({ name, topSets: [{ exercise: name }] });
});

test('two sessions at one time both count', async () => {
  await saveTestSession(context);
  await saveTestSession(context);
  expect((await loadSessionRows(context)).map(({ load }) => load)).toEqual([480, 480]);
});

test('a session across midnight belongs to the date of its start', async () => {
  const session = await saveTestSession(context, { start: parseLocalTime('2027-01-13T23:30') });
  expect(session).toMatchObject({ localDate: '2027-01-13', load: 480 });
});

test('last time is the latest session before the cutoff, and the best may be older', async () => {
  await saveTestSession(context, { start: NOW - 3 * DAY_MS, topSets: [buildTopSet(90, 10)] });
  await saveTestSession(context, { start: NOW - 2 * DAY_MS, topSets: [buildTopSet(80, 5)] });
  await saveTestSession(context, { topSets: [buildTopSet(140, 5)] });
  const cutoff = { before: NOW - DAY_MS, excludedSessionId: null };
  const { histories } = await loadExerciseHistories(context, ['Bench press'], cutoff);
  expect(histories.get('Bench press')).toMatchObject({
    lastSets: [{ weightKg: 80 }],
    bestE1rm: 120,
  });
});

describe('with an imported workout', () => {
  beforeEach(() => syncWorkouts(context, WORKOUT));

  test('an overlapping session replaces it and takes its heart rate and energy', async () => {
    const { id } = await saveTestSession(context);
    expect(await loadSyncedRows(context)).toMatchObject({
      sessions: [{ id, load: 480, avgHr: 120, energyKcal: 300, healthWorkoutId: WORKOUT.id }],
      workouts: [{ sessionId: id }],
    });
  });

  test('a later sync does not bring it back', async () => {
    const session = await saveTestSession(context);
    expect(await syncWorkouts(context, WORKOUT)).toEqual([session]);
  });

  test('the links of another app’s copy move too', async () => {
    await syncWorkouts(context, WORKOUT, { ...WORKOUT, id: 'copy', source: 'other' });
    const { id } = await saveTestSession(context);
    const { workouts } = await loadSyncedRows(context);
    expect(workouts.map(({ sessionId }) => sessionId)).toEqual([id, id]);
  });

  test('a session that names it merges it without an overlap', async () => {
    await saveTestSession(context, { start: NOW - DAY_MS, healthWorkoutId: WORKOUT.id });
    expect(await loadSessionRows(context)).toMatchObject([{ origin: 'form', avgHr: 120 }]);
  });

  test.each<[string, Partial<SessionInput>]>([
    ['of an incompatible type', { activityType: 'cardio' }],
    ['that overlaps less than a third', { start: WORKOUT.start - 45 * MINUTE_MS }],
    ['from which the user detached it', { detachedWorkoutIds: [WORKOUT.id] }],
  ])('a session %s stays separate', async (_case, fields) => {
    await saveTestSession(context, fields);
    expect(await loadSessionRows(context)).toHaveLength(2);
  });

  test('an edit that moves a session over it merges it', async () => {
    const { id } = await saveTestSession(context, { start: NOW - 5 * HOUR_MS });
    await editSession(id, {});
    expect(await loadSessionRows(context)).toMatchObject([{ id, healthWorkoutId: WORKOUT.id }]);
  });

  test('detaching it in an edit makes it a session again', async () => {
    const { id } = await saveTestSession(context, { start: WORKOUT.start + MINUTE_MS });
    await editSession(id, { start: WORKOUT.start + MINUTE_MS, healthWorkoutId: null });
    expect(await loadSessionRows(context)).toMatchObject([
      { origin: 'health', healthWorkoutId: WORKOUT.id, avgHr: 120 },
      { id, healthWorkoutId: null },
    ]);
  });

  test('once detached, it survives later edits of the session', async () => {
    const { id } = await saveTestSession(context, { detachedWorkoutIds: [WORKOUT.id] });
    await editSession(id, { rpe: 9 });
    expect(await loadSessionRows(context)).toHaveLength(2);
  });

  test('a failed save leaves it untouched', async () => {
    const before = await loadSyncedRows(context);
    context.connection.onStatement = (source) => {
      if (source.startsWith('INSERT INTO top_sets')) throw new Error('disk full');
    };
    await expect(saveTestSession(context, { topSets: [buildTopSet(100, 5)] })).rejects.toThrow();
    expect(await loadSyncedRows(context)).toEqual(before);
  });

  test('a save with a split day, a PR and the absorption takes at most 12 SQL calls', async () => {
    const [day] = await seedOnboarding(context);
    const onStatement = jest.fn();
    context.connection.onStatement = onStatement;
    await saveTestSession(context, { splitDayId: day!.id, topSets: [buildTopSet(100, 5)] });
    expect(onStatement.mock.calls.length).toBeLessThanOrEqual(12);
  });
});
