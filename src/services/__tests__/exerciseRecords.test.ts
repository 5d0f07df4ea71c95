import type { TopSetInput } from '@/models/session';
import { loadExerciseBests, loadExerciseDetail } from '@/services/records';
import { loadSessionDetail } from '@/services/sessions/sessionDetail';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildTopSet, createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

let context: NodeContext;

beforeEach(async () => {
  context = await createTestContext();
});

function saveSets(daysAgo: number, ...topSets: TopSetInput[]) {
  return saveTestSession(context, { start: NOW - daysAgo * DAY_MS, topSets });
}

async function listBests(query?: string) {
  return (await loadExerciseBests(context, query)).map(({ exercise, metric, topSet }) => [
    exercise.name,
    metric,
    topSet.weightKg,
    topSet.reps,
  ]);
}

async function listSessionRecords(sessionId: string) {
  return (await loadSessionDetail(context, sessionId))?.exercises.map(({ record }) => record);
}

test('a session’s record carries its status and the previous best', async () => {
  const first = await saveSets(2, buildTopSet(90, 10));
  const second = await saveSets(1, buildTopSet(60, 10), buildTopSet(120, 5));

  expect(await listSessionRecords(first.id)).toMatchObject([
    { status: 'former', e1rm: 120, previousE1rm: null },
  ]);
  expect(await listSessionRecords(second.id)).toMatchObject([
    { status: 'current', position: 1, e1rm: 140, previousE1rm: 120 },
  ]);
});

test('bests are listed most recently achieved first', async () => {
  await saveSets(3, buildTopSet(100, 5));
  await saveSets(2, buildTopSet(140, 3, 'Back squat'));
  await saveSets(1, buildTopSet(95, 5));

  expect(await listBests()).toEqual([
    ['Back squat', 'e1rm', 140, 3],
    ['Bench press', 'e1rm', 100, 5],
  ]);
});

test('a search lists only matching exercises', async () => {
  await saveSets(1, buildTopSet(100, 5), buildTopSet(140, 3, 'Back squat'));

  expect(await listBests('SQU')).toEqual([['Back squat', 'e1rm', 140, 3]]);
});

test('an exercise done with and without weight has an e1RM best and a reps best', async () => {
  await saveSets(3, buildTopSet(0, 12, 'Pull-up'));
  await saveSets(2, buildTopSet(20, 5, 'Pull-up'));
  await saveSets(1, buildTopSet(0, 9, 'Pull-up'));

  expect(await listBests()).toEqual([
    ['Pull-up', 'e1rm', 20, 5],
    ['Pull-up', 'reps', 0, 12],
  ]);
});

test('an assisted exercise ranks by reps, then by the least assistance', async () => {
  await saveSets(3, buildTopSet(30, 8, 'Assisted pull-up'));
  await saveSets(2, buildTopSet(20, 8, 'Assisted pull-up'));
  await saveSets(1, buildTopSet(10, 5, 'Assisted pull-up'));

  expect(await listBests()).toEqual([['Assisted pull-up', 'reps', 20, 8]]);
});

test('an exercise with only high-rep sets lists its heaviest set', async () => {
  await saveSets(2, buildTopSet(12.5, 12, 'Lateral raise'));
  await saveSets(1, buildTopSet(10, 20, 'Lateral raise'));

  expect(await listBests()).toEqual([['Lateral raise', 'weight', 12.5, 12]]);
});

test('the chart series has the best e1RM of each date', async () => {
  await saveSets(2, buildTopSet(60, 10), buildTopSet(90, 10));
  await saveSets(1, buildTopSet(75, 10), buildTopSet(100, 12));
  const [best] = await loadExerciseBests(context);

  const detail = await loadExerciseDetail(context, best!.exercise.id);

  expect(detail?.progress[0]?.dailyBests).toEqual([
    { date: '2027-01-12', value: 120 },
    { date: '2027-01-13', value: 100 },
  ]);
});
