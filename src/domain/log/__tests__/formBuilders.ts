import { createExerciseIndex } from '@/domain/exercises/exerciseIndex';
import type { WeightUnit } from '@/models/settings';
import { loadSessionForm } from '@/services/sessions/sessionForm';
import { DAY_MS } from '@/utils/time';
import { seedOnboarding } from '@dev/sampleData/seed';
import { buildTopSet, createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

export const CATALOGUE_INDEX = createExerciseIndex([], []);

/** Push, Pull and Legs with no sessions, so Push is planned. */
export async function createSplitContext() {
  const context = await createTestContext();
  const [push, pull, legs] = await seedOnboarding(context);
  return { context, push: push!, pull: pull!, legs: legs! };
}

/** Pull three days ago and Push two days ago, so Pull is planned. */
export async function createTrainedContext() {
  const split = await createSplitContext();
  await saveTestSession(split.context, {
    name: 'Pull',
    splitDayId: split.pull.id,
    start: NOW - 3 * DAY_MS,
    durationMin: 70,
    rpe: 7,
    notes: 'Left elbow',
    muscles: { lats: 'primary' },
    topSets: [buildTopSet(80, 6, 'Barbell row')],
  });
  await saveTestSession(split.context, {
    name: 'Push',
    splitDayId: split.push.id,
    start: NOW - 2 * DAY_MS,
    topSets: [buildTopSet(100, 5)],
  });
  return split;
}

export async function loadTrainedForm(unit: WeightUnit = 'kg') {
  const split = await createTrainedContext();
  return { ...split, data: await loadSessionForm(split.context, unit) };
}
