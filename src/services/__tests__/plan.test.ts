import { chooseDayForToday, saveSplit } from '@/services/split';
import { loadToday } from '@/services/today';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { seedOnboarding } from '@dev/sampleData/seed';
import { createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

let context, push, pull, legs;

beforeEach(async () => {
  context = await createTestContext();
  [push, pull, legs] = await seedOnboarding(context);
});

async function getPlan() {
  const { plan } = await loadToday(context);
  return { name: plan.day.name, isDone: plan.isDone };
}

test('without an assignment the plan is the first day', async () => {
  expect(await getPlan()).toEqual({ name: 'Push', isDone: false });
});

test('the plan follows the last assigned day cyclically, however long ago', async () => {
  await saveTestSession(context, { start: NOW - 200 * DAY_MS, splitDayId: pull.id });
  await saveTestSession(context, { start: NOW - 100 * DAY_MS, splitDayId: legs.id });
  expect((await getPlan()).name).toBe('Push');
});

test('a back-dated session does not move the plan', async () => {
  await saveTestSession(context, { start: NOW - DAY_MS, splitDayId: push.id });
  await saveTestSession(context, { start: NOW - 3 * DAY_MS, splitDayId: pull.id });
  expect((await getPlan()).name).toBe('Pull');
});

test('a session with a split day completes today and shows the next day', async () => {
  await saveTestSession(context, { splitDayId: push.id });
  expect(await getPlan()).toEqual({ name: 'Pull', isDone: true });
});

test('cardio does not complete today', async () => {
  await saveTestSession(context, { activityType: 'cardio' });
  expect((await getPlan()).isDone).toBe(false);
});

test('a chosen day holds for today only', async () => {
  await chooseDayForToday(context, legs.id);
  expect((await getPlan()).name).toBe('Legs');
  context.clock.now += DAY_MS;
  expect((await getPlan()).name).toBe('Push');
});

test('logging the chosen day clears the choice, even with a start before it', async () => {
  await chooseDayForToday(context, pull.id);
  context.clock.now += MINUTE_MS;
  await saveTestSession(context, { start: NOW - HOUR_MS, splitDayId: pull.id });
  expect(await getPlan()).toEqual({ name: 'Legs', isDone: true });
});

test('the limiting muscle is the planned muscle with the lowest recovery', async () => {
  await saveTestSession(context, {
    start: NOW - DAY_MS,
    muscles: { quads: 'primary', triceps: 'supporting' },
  });
  expect((await loadToday(context)).limitingMuscle.muscle).toBe('triceps');
});

test('deleting a split day keeps its sessions', async () => {
  await saveTestSession(context, { splitDayId: push.id });
  await saveSplit(context, [pull, legs]);
  expect((await loadToday(context)).sessions).toMatchObject([{ load: 480, splitDayId: null }]);
});
