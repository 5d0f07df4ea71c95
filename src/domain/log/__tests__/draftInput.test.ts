import type { DraftValues } from '@/models/sessionDraft';
import { loadSessionForm } from '@/services/sessions/sessionForm';
import { formatWeight } from '@/utils/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { buildTopSet, NOW, saveTestSession } from '@dev/testing/builders';

import { createDraft, restoreDraft } from '../createDraft';
import { setDraftValues } from '../draftChanges';
import { addSet } from '../draftExercises';
import { toSessionInput, validateDraft } from '../draftInput';
import { markDraftChanged, resolveDraftStart } from '../draftTime';
import { setFieldText, stepField, type SetField } from '../numericFields';
import { selectActivityType } from '../suggestions';
import { createSplitContext, loadTrainedForm } from './formBuilders';

function getSetField(key: SetField['key'], setIndex = 0): SetField {
  return { key, exerciseIndex: 0, setIndex };
}

describe('validation', () => {
  test.each<[Partial<DraftValues>, string, RegExp]>([
    [{ durationMin: '' }, 'durationMin', /^Duration .* 1 to 600/],
    [{ durationMin: '0' }, 'durationMin', /^Duration .* 1 to 600/],
    [{ durationMin: '601' }, 'durationMin', /^Duration .* 1 to 600/],
    [{ start: NOW + MINUTE_MS }, 'start', /^Start time .* future/],
    [{ activityType: 'strength', muscles: {} }, 'muscles', /one muscle/],
    [{ activityType: 'functional', muscles: {} }, 'muscles', /one muscle/],
    [{ activityType: 'core', muscles: {} }, 'muscles', /one muscle/],
    [{ activityType: 'cardio', avgHr: '29' }, 'avgHr', /^Average heart rate/],
    [{ activityType: 'cardio', energyKcal: '20001' }, 'energyKcal', /^Energy/],
    [{ name: 'x'.repeat(201) }, 'name', /name .* 200/],
    [{ notes: 'x'.repeat(5001) }, 'notes', /^Notes .* 5000/],
  ])('case %# is rejected at its field', async (values, fieldId, message) => {
    const { data } = await loadTrainedForm();
    const errors = validateDraft(setDraftValues(createDraft(data), values), data);
    expect([...errors]).toEqual([[fieldId, expect.stringMatching(message)]]);
  });

  test.each<Partial<DraftValues>>([
    { durationMin: '1' },
    { durationMin: '600' },
    { start: NOW },
    { activityType: 'cardio', muscles: {} },
    { activityType: 'hybrid', muscles: {} },
    { activityType: 'mobility', muscles: {} },
    { activityType: 'cooldown', muscles: {} },
  ])('%j is accepted', async (values) => {
    const { data } = await loadTrainedForm();
    expect([...validateDraft(setDraftValues(createDraft(data), values), data)]).toEqual([]);
  });

  test.each([
    ['kg', 'weight', '1000.25', /^Weight .* 0 to 1000/],
    ['lb', 'weight', '1001', /^Weight .* 0 to 1000/],
    ['kg', 'weight', '', /^Weight .* 0 to 1000/],
    ['kg', 'reps', '0', /^Reps .* 1 to 100/],
    ['kg', 'reps', '101', /^Reps .* 1 to 100/],
    ['kg', 'setCount', '0', /^Sets .* 1 to 100/],
  ] as const)('in %s, %s "%s" is rejected at its own row', async (unit, key, text, message) => {
    const { data } = await loadTrainedForm(unit);
    const draft = setFieldText(addSet(createDraft(data), 0), getSetField(key, 1), text);
    expect([...validateDraft(draft, data)]).toEqual([
      [`0.1.${key}`, expect.stringMatching(message)],
    ]);
  });

  test('all errors are reported at once, in screen order', async () => {
    const { data } = await loadTrainedForm();
    const values = { muscles: {}, durationMin: '', name: 'x'.repeat(201) };
    const draft = setFieldText(setDraftValues(createDraft(data), values), getSetField('reps'), '');
    expect([...validateDraft(draft, data).keys()]).toEqual([
      'durationMin',
      '0.0.reps',
      'muscles',
      'name',
    ]);
  });
});

describe('weights', () => {
  test('45 lb reads back as 45 lb', async () => {
    const { data } = await loadTrainedForm('lb');
    const draft = setFieldText(createDraft(data), getSetField('weight'), '45');
    expect(formatWeight(toSessionInput(draft, data).topSets[0]!.weightKg, 'lb')).toBe('45 lb');
  });

  test('an untouched weight is not rounded by an edit in another unit', async () => {
    const { context } = await createSplitContext();
    const { id } = await saveTestSession(context, { topSets: [buildTopSet(82.5, 5)] });
    const data = await loadSessionForm(context, 'lb', id);
    const draft = setFieldText(createDraft(data), getSetField('reps'), '6');
    expect(toSessionInput(draft, data).topSets).toEqual([buildTopSet(82.5, 6)]);
  });

  test('a step never goes below the limit', async () => {
    const { data } = await loadTrainedForm();
    const draft = setFieldText(createDraft(data), getSetField('weight'), '1');
    expect(stepField(draft, getSetField('weight'), -1).exercises[0]?.sets[0]?.weight).toBe('0');
  });
});

test('an edit keeps the values that the session’s type does not normally show', async () => {
  const { context, push } = await createSplitContext();
  const fields = { splitDayId: push.id, topSets: [buildTopSet(20, 10)] };
  const { id } = await saveTestSession(context, { ...fields, activityType: 'mobility', avgHr: 90 });
  const data = await loadSessionForm(context, 'kg', id);
  expect(toSessionInput(createDraft(data), data)).toMatchObject({ ...fields, avgHr: 90 });
});

test('changing the type in an edit keeps the measured heart rate', async () => {
  const { context } = await createSplitContext();
  const { id } = await saveTestSession(context, { avgHr: 120 });
  const data = await loadSessionForm(context, 'kg', id);
  const draft = selectActivityType(createDraft(data), 'functional', data);
  expect(toSessionInput(draft, data).avgHr).toBe(120);
});

describe('a stored draft', () => {
  test('keeps its weights after the unit setting changed', async () => {
    const { data } = await loadTrainedForm('kg');
    const stored = setFieldText(createDraft(data), getSetField('weight'), '100');
    const draft = restoreDraft(stored, { ...data, unit: 'lb' })!;
    expect(draft.exercises[0]?.sets[0]?.weight).toBe('220.46');
    expect(toSessionInput(draft, data).topSets[0]?.weightKg).toBe(100);
  });

  test('resumed within three hours ends now', async () => {
    const { data } = await loadTrainedForm();
    const draft = markDraftChanged(createDraft(data), NOW);
    expect(resolveDraftStart(draft, NOW + HOUR_MS)).toBe(NOW + HOUR_MS - 70 * MINUTE_MS);
  });

  test('changed again the next day keeps its original start', async () => {
    const { data } = await loadTrainedForm();
    const draft = markDraftChanged(markDraftChanged(createDraft(data), NOW), NOW + DAY_MS);
    expect(resolveDraftStart(draft, NOW + DAY_MS)).toBe(NOW - 70 * MINUTE_MS);
  });

  test('loses a split day that has been deleted', async () => {
    const { data } = await loadTrainedForm();
    expect(toSessionInput(createDraft(data), { ...data, splitDays: [] }).splitDayId).toBeNull();
  });

  test('of an edit is dropped once the session has changed elsewhere', async () => {
    const { context } = await createSplitContext();
    const { id } = await saveTestSession(context);
    const data = await loadSessionForm(context, 'kg', id);
    expect(restoreDraft(markDraftChanged(createDraft(data), NOW - HOUR_MS), data)).toBeNull();
  });
});
