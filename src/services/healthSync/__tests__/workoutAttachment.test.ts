import { upsertSessions } from '@/database/sessionRepository';
import type { Session, SessionInput } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { deleteSession } from '@/services/sessions/deleteSession';
import { saveSession } from '@/services/sessions/saveSession';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import {
  buildTopSet,
  createTestContext,
  parseLocalTime,
  saveTestSession,
} from '@dev/testing/builders';
import { buildWorkout, syncWorkouts } from '@dev/testing/healthSync';

const lifting = buildWorkout('2027-01-13T18:00', 60, { sport: 'strength' });

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});

describe('a workout that overlaps a logged session', () => {
  it('attaches to it and adds no load', async () => {
    const logged = await saveTestSession(context, { start: lifting.start, name: 'Push' });
    expect(await syncWorkouts(context, { ...lifting, avgHr: 118, energyKcal: 300 })).toEqual([
      { ...logged, healthWorkoutId: lifting.id, avgHr: 118, energyKcal: 300 },
    ]);
  });

  it('recomputes cardio load from the heart rate that it fills', async () => {
    await saveTestSession(context, { start: lifting.start, activityType: 'cardio', rpe: 3 });
    expect(await syncWorkouts(context, { ...lifting, sport: 'running', avgHr: 152 })).toMatchObject(
      [{ rpe: 3, load: 480, loadMethod: 'heartRate' }],
    );
  });

  it('keeps a heart rate that the user typed', async () => {
    await saveTestSession(context, { start: lifting.start, avgHr: 100 });
    expect(await syncWorkouts(context, { ...lifting, avgHr: 118 })).toMatchObject([{ avgHr: 100 }]);
  });

  it('is a session of its own if its type is incompatible', async () => {
    await saveTestSession(context, { start: lifting.start });
    expect(await syncWorkouts(context, { ...lifting, sport: 'yoga' })).toHaveLength(2);
  });

  it('does not return after that session is deleted', async () => {
    const logged = await saveTestSession(context, { start: lifting.start });
    await syncWorkouts(context, lifting);
    await deleteSession(context, logged.id);
    expect(await syncWorkouts(context, lifting)).toEqual([]);
  });
});

describe('an edited import', () => {
  const run = { ...lifting, sport: 'running', avgHr: 150 } as const;

  async function importAndEdit(changes: Partial<SessionInput>): Promise<Session> {
    const [session] = await syncWorkouts(context, run);
    const input = { ...session!, topSets: [], ...changes };
    return saveSession(context, input, DEFAULT_SETTINGS, session!.id);
  }

  it('keeps its edits when the workout changes, and gains late energy', async () => {
    const edited = await importAndEdit({ name: 'Tempo', durationMin: 45, avgHr: 160 });
    expect(
      await syncWorkouts(context, { ...run, sport: 'cycling', avgHr: 140, energyKcal: 500 }),
    ).toEqual([{ ...edited, energyKcal: 500 }]);
  });

  it("keeps a cleared heart rate empty, even against a second app's copy", async () => {
    await importAndEdit({ avgHr: null });
    expect(
      await syncWorkouts(context, { ...run, avgHr: 151 }, { ...run, id: 'copy' }),
    ).toMatchObject([{ avgHr: null }]);
  });

  it("still counts a second app's copy after the user moved it", async () => {
    await importAndEdit({ start: parseLocalTime('2026-12-01T08:00') });
    expect(await syncWorkouts(context, run, { ...run, id: 'copy' })).toHaveLength(1);
  });
});

describe('a session imported from a file without a time', () => {
  async function saveUntimedSession(changes: Partial<Session> = {}): Promise<Session> {
    const saved = await saveTestSession(context, {
      start: parseLocalTime('2027-01-13T12:00'),
      durationMin: 30,
      topSets: [buildTopSet(100, 5)],
    });
    const session: Session = {
      ...saved,
      origin: 'import',
      isUserEdited: false,
      isStartEstimated: true,
      isDurationEstimated: true,
      ...changes,
    };
    await context.database.write((sql) => upsertSessions(sql, [session]));
    return session;
  }

  it("merges with that date's strength workout and takes its times", async () => {
    await saveUntimedSession();
    expect(await syncWorkouts(context, lifting)).toMatchObject([
      { start: lifting.start, durationMin: 60, load: 480, isStartEstimated: false },
    ]);
  });

  it('has its records reordered by the new start', async () => {
    await saveUntimedSession();
    const afternoon = await saveTestSession(context, {
      start: parseLocalTime('2027-01-13T14:00'),
      topSets: [buildTopSet(90, 5)],
    });
    await syncWorkouts(context, lifting);
    expect((await loadSession(context, afternoon.id)).topSets).toMatchObject([{ isPR: true }]);
  });

  it('keeps its times once the user has edited it', async () => {
    const { start } = await saveUntimedSession({ isUserEdited: true });
    expect(await syncWorkouts(context, lifting)).toMatchObject([
      { start, durationMin: 30, healthWorkoutId: lifting.id },
    ]);
  });

  it.each([false, true])('merges with one workout only (edited: %s)', async (isUserEdited) => {
    await saveUntimedSession({ isUserEdited });
    const morning = buildWorkout('2027-01-13T07:00', 20, { sport: 'strength' });
    expect(await syncWorkouts(context, morning, lifting)).toMatchObject([
      { origin: 'health', healthWorkoutId: morning.id },
      { origin: 'import', healthWorkoutId: lifting.id },
    ]);
  });
});
