import type { Session } from '@/models/session';
import type { SplitDay } from '@/models/split';
import { reassignSplitDay } from '@/services/sessions/reassignSplitDay';
import { chooseDayForToday } from '@/services/split';
import { loadToday } from '@/services/today';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { seedOnboarding } from '@dev/sampleData/seed';
import { createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

let context: NodeContext;
let push: SplitDay, pull: SplitDay, legs: SplitDay;
let oldSession: Session, latestSession: Session;

beforeEach(async () => {
  context = await createTestContext();
  [push, pull, legs] = (await seedOnboarding(context)) as [SplitDay, SplitDay, SplitDay];
  oldSession = await saveTestSession(context, { start: NOW - 9 * DAY_MS, splitDayId: legs.id });
  latestSession = await saveTestSession(context, { start: NOW - DAY_MS, splitDayId: push.id });
});

async function getPlannedDayName(): Promise<string | undefined> {
  return (await loadToday(context)).plan.day?.name;
}

test('reassigning an old session moves the plan', async () => {
  const nextDay = await reassignSplitDay(context, oldSession.id, pull.id);

  expect(nextDay?.name).toBe('Legs');
  expect(await getPlannedDayName()).toBe('Legs');
});

test('the later of two reassignments decides, even at one clock time', async () => {
  await reassignSplitDay(context, oldSession.id, pull.id);
  await reassignSplitDay(context, latestSession.id, legs.id);

  expect(await getPlannedDayName()).toBe('Push');
});

test('removing the assignment plans from the previous one', async () => {
  const nextDay = await reassignSplitDay(context, latestSession.id, null);

  expect(nextDay?.name).toBe('Push');
});

test('a reassignment overrides the day chosen earlier today', async () => {
  await chooseDayForToday(context, push.id);
  context.clock.now += MINUTE_MS;

  await reassignSplitDay(context, oldSession.id, pull.id);

  expect(await getPlannedDayName()).toBe('Legs');
});

test('a reassignment changes no other field of the session', async () => {
  await reassignSplitDay(context, oldSession.id, pull.id);

  expect(await loadSession(context, oldSession.id)).toMatchObject({
    ...oldSession,
    splitDayId: pull.id,
    splitAssignedAt: NOW,
  });
});

test('a day that is not in the split is refused', async () => {
  await expect(reassignSplitDay(context, oldSession.id, 'removed')).rejects.toThrow(
    'That day is no longer in your split.',
  );
});
