import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import type { SessionInput } from '@/models/session';
import { saveCheckIn } from '@/services/checkIns';
import { loadWeeklyRecap } from '@/services/history';
import type { NodeContext } from '@dev/node/nodeContext';
import { createTestContext, parseLocalTime, saveTestSession } from '@dev/testing/builders';

// Today is Thursday 14 January, and a session has load 480 by default.
let context: NodeContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function saveSessions(januaryDays: number[], fields: Partial<SessionInput> = {}) {
  for (const day of januaryDays) {
    const start = parseLocalTime(`2027-01-${String(day).padStart(2, '0')}T06:00`);
    await saveTestSession(context, { start, ...fields });
  }
}

test('the recap sums the sessions from Monday to Sunday', async () => {
  await saveSessions([3, 4, 4, 10, 11]);

  const recap = await loadWeeklyRecap(context, -1);

  expect(recap).toMatchObject({ sessionCount: 3, totalLoad: 1440 });
  expect(recap.dailyLoads.map((day) => day.load)).toEqual([960, 0, 0, 0, 0, 0, 480]);
});

test('an estimated RPE stays out of the average', async () => {
  await saveSessions([11], { rpe: 9 });
  await saveSessions([12], { rpe: 10 });
  await saveSessions([13], { rpe: null });

  expect((await loadWeeklyRecap(context)).averageRpe).toBe(9.5);
});

test('readiness is averaged over the scored dates up to today', async () => {
  await saveSessions([13]);
  await saveCheckIn(context, '2027-01-14', { ...NEUTRAL_CHECK_IN, soreness: 5 });

  expect((await loadWeeklyRecap(context)).averageReadiness).toBe((50 + 45) / 2);
});

test('an empty history has no averages and no change', async () => {
  expect(await loadWeeklyRecap(context)).toMatchObject({
    sessionCount: 0,
    averageRpe: null,
    averageReadiness: null,
    loadChangePct: null,
    firstSessionDate: null,
  });
});

test('a finished week is compared with the whole week before', async () => {
  await saveSessions([2, 3, 4, 6, 10]);

  expect((await loadWeeklyRecap(context, -1)).loadChangePct).toBe(50);
});

test('an unfinished week is compared up to yesterday while today has no session', async () => {
  await saveSessions([4, 7, 9, 11]);

  expect((await loadWeeklyRecap(context)).loadChangePct).toBe(0);
});

test('today joins the comparison once it has a session', async () => {
  await saveSessions([4, 7, 9, 14]);

  expect((await loadWeeklyRecap(context)).loadChangePct).toBe(-50);
});
