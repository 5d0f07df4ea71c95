import type { Exercise } from '@/models/exercise';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { buildTopSet, createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

import { deleteCustomExercise, mergeExercises, saveCustomExercise } from '../customExercises';
import { loadExerciseLibrary } from '../exerciseLibrary';

let context: NodeContext;
let custom: Exercise;
let sessionId: string;

beforeEach(async () => {
  context = await createTestContext();
  const topSets = [buildTopSet(90, 5, 'Zork press')];
  sessionId = (await saveTestSession(context, { topSets })).id;
  custom = (await findExercise('Zork press'))!;
});

async function findExercise(name: string) {
  return (await loadExerciseLibrary(context)).index.findByName(name);
}

async function loadTopSet() {
  return (await loadSession(context, sessionId)).topSets[0];
}

async function mergeIntoBenchPress() {
  const benchPress = (await findExercise('Bench press'))!;
  await mergeExercises(context, custom.id, benchPress.id);
  return benchPress;
}

test('a rename keeps the sets and the PR under the new name', async () => {
  await saveCustomExercise(context, { ...custom, name: 'Quux press' }, custom.id);
  expect(await loadTopSet()).toMatchObject({
    exerciseId: custom.id,
    exercise: 'Quux press',
    isPR: true,
  });
});

test('the old name still resolves after a rename', async () => {
  await saveCustomExercise(context, { ...custom, name: 'Quux press' }, custom.id);
  expect(await findExercise('zork PRESS')).toMatchObject({ id: custom.id });
});

test('a name that belongs to another exercise is refused', async () => {
  const rename = saveCustomExercise(context, { ...custom, name: 'bench press' }, custom.id);
  await expect(rename).rejects.toThrow('already belongs to “Bench press”');
});

test('marking an exercise as assisted removes its e1RM and PR', async () => {
  await saveCustomExercise(context, { ...custom, isAssisted: true }, custom.id);
  expect(await loadTopSet()).toMatchObject({ e1rm: null, isPR: false });
});

test('a merge ranks the moved sets against the target’s history', async () => {
  await saveTestSession(context, { start: NOW - DAY_MS, topSets: [buildTopSet(100, 5)] });
  const benchPress = await mergeIntoBenchPress();
  expect(await loadTopSet()).toMatchObject({
    exerciseId: benchPress.id,
    weightKg: 90,
    isPR: false,
  });
});

test('every earlier name resolves to the target after a merge', async () => {
  await saveCustomExercise(context, { ...custom, name: 'Quux press' }, custom.id);
  const benchPress = await mergeIntoBenchPress();
  expect(await findExercise('Zork press')).toBe(benchPress);
  expect(await findExercise('Quux press')).toBe(benchPress);
});

test('a failed merge changes nothing', async () => {
  const before = await loadTopSet();
  context.connection.onStatement = (source) => {
    if (source.startsWith('DELETE FROM custom_exercises')) throw new Error('disk full');
  };
  await expect(mergeIntoBenchPress()).rejects.toThrow('disk full');
  expect(await loadTopSet()).toEqual(before);
});

test('an exercise with sets cannot be deleted', async () => {
  await expect(deleteCustomExercise(context, custom.id)).rejects.toThrow('has logged sets');
});

test('an exercise without sets can be deleted', async () => {
  const { id } = await saveCustomExercise(context, { ...custom, name: 'Quux press' });
  await deleteCustomExercise(context, id);
  expect(await findExercise('Quux press')).toBeUndefined();
});
