import { createMuscleRoles } from '@/models/muscle';
import { loadSessionForm } from '@/services/sessions/sessionForm';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { buildTopSet, NOW, saveTestSession, TODAY } from '@dev/testing/builders';
import { buildWorkout, syncWorkouts } from '@dev/testing/healthSync';

import { createDraft, repeatSession } from '../createDraft';
import { addExercise, removeExercise } from '../draftExercises';
import { toSessionInput } from '../draftInput';
import { selectSport } from '../draftSport';
import { attachDraftWorkout, selectStart } from '../draftWorkouts';
import { setFieldText } from '../numericFields';
import { selectActivityType, selectSplitDay } from '../suggestions';
import {
  CATALOGUE_INDEX,
  createSplitContext,
  createTrainedContext,
  loadTrainedForm,
} from './formBuilders';

const FIRST_WEIGHT = { key: 'weight', exerciseIndex: 0, setIndex: 0 } as const;

describe('a new form', () => {
  test('repeats the planned day’s last session, ending now and without its notes', async () => {
    const { data, pull } = await loadTrainedForm();
    expect(toSessionInput(createDraft(data), data)).toMatchObject({
      name: 'Pull',
      splitDayId: pull.id,
      start: NOW - 70 * MINUTE_MS,
      durationMin: 70,
      rpe: 7,
      notes: '',
      topSets: [buildTopSet(80, 6, 'Barbell row')],
    });
  });

  test('has the day’s muscles and no sets when there is no history', async () => {
    const { context, push } = await createSplitContext();
    const draft = createDraft(await loadSessionForm(context, 'kg'));
    expect(draft).toMatchObject({
      muscles: createMuscleRoles(push.muscles),
      exercises: [],
      rpe: null,
    });
  });

  test('suggests no day and no sets once today’s day is logged', async () => {
    const { context, pull } = await createTrainedContext();
    await saveTestSession(context, { splitDayId: pull.id, topSets: [buildTopSet(80, 6)] });
    const draft = createDraft(await loadSessionForm(context, 'kg'));
    expect(draft).toMatchObject({ splitDayId: null, exercises: [] });
  });
});

describe('a template', () => {
  test('without sets takes those of its day’s last session', async () => {
    const { data, push } = await loadTrainedForm();
    const input = toSessionInput(createDraft(data, { splitDayId: push.id, rpe: 6 }), data);
    expect(input).toMatchObject({ rpe: 6, topSets: [buildTopSet(100, 5)] });
  });

  test('with muscles and no day takes nothing from the planned day', async () => {
    const { data } = await loadTrainedForm();
    const draft = createDraft(data, { muscles: { neck: 'primary' } });
    expect(draft).toMatchObject({ splitDayId: null, exercises: [] });
    expect(draft.muscles).toEqual({ neck: 'primary' });
  });
});

describe('changing the day or type', () => {
  test('another day brings its own last session', async () => {
    const { data, push } = await loadTrainedForm();
    const draft = selectSplitDay(createDraft(data), push.id, data);
    expect(toSessionInput(draft, data).topSets).toEqual([buildTopSet(100, 5)]);
  });

  test('another day keeps the sets that the user changed', async () => {
    const { data, push } = await loadTrainedForm();
    const draft = selectSplitDay(
      setFieldText(createDraft(data), FIRST_WEIGHT, '85'),
      push.id,
      data,
    );
    expect(toSessionInput(draft, data).topSets).toEqual([buildTopSet(85, 6, 'Barbell row')]);
  });

  test('a run saves no sets or split day, and takes the sport’s muscles', async () => {
    const { data } = await loadTrainedForm();
    const draft = selectSport(selectActivityType(createDraft(data), 'cardio', data), 'cycling');
    const input = toSessionInput(draft, data);
    expect(input).toMatchObject({ name: 'Cycling', splitDayId: null, topSets: [] });
    expect(input.muscles).toEqual({ quads: 'supporting', glutes: 'supporting' });
  });

  test('switching to cardio and back restores typed sets', async () => {
    const { data } = await loadTrainedForm();
    const typed = setFieldText(createDraft(data), FIRST_WEIGHT, '85');
    const draft = selectActivityType(selectActivityType(typed, 'cardio', data), 'strength', data);
    expect(toSessionInput(draft, data)).toEqual(toSessionInput(typed, data));
  });

  test('repeating a session takes its day and sets', async () => {
    const { data, push } = await loadTrainedForm();
    const draft = repeatSession(createDraft(data), data.recentSessions[0]!, data);
    expect(toSessionInput(draft, data)).toMatchObject({
      name: 'Push',
      splitDayId: push.id,
      topSets: [buildTopSet(100, 5)],
    });
  });
});

describe('exercises', () => {
  const benchPress = CATALOGUE_INDEX.findByName('Bench press')!;

  test('adding one fills in its muscles, pattern and equipment, and an empty set', async () => {
    const { data } = await loadTrainedForm();
    const draft = addExercise(createDraft(data, { muscles: {} }), benchPress, []);
    expect(draft).toMatchObject({
      muscles: { chest: 'primary', triceps: 'supporting' },
      patterns: ['horizontal_push'],
      equipment: ['barbell'],
      exercises: [{ sets: [{ weight: '', reps: '' }] }],
    });
  });

  test('removing one removes its muscles and keeps the user’s own', async () => {
    const { data } = await loadTrainedForm();
    const draft = addExercise(createDraft(data, { muscles: { neck: 'primary' } }), benchPress, []);
    expect(removeExercise(draft, 0, CATALOGUE_INDEX).muscles).toEqual({ neck: 'primary' });
  });
});

describe('a health workout', () => {
  async function loadFormAfterWorkout(time: string, sport: 'strength' | 'walking') {
    const { context, pull } = await createTrainedContext();
    const workout = buildWorkout(`${TODAY}T${time}`, 50, { sport });
    await syncWorkouts(context, workout);
    return { pull, workout, data: await loadSessionForm(context, 'kg') };
  }

  test('that ended in the last 3 hours supplies the times of the planned day', async () => {
    const { data, pull, workout } = await loadFormAfterWorkout('05:00', 'strength');
    expect(toSessionInput(createDraft(data), data)).toMatchObject({
      healthWorkoutId: workout.id,
      start: workout.start,
      durationMin: 50,
      splitDayId: pull.id,
    });
  });

  test('that ended earlier is not attached', async () => {
    const { data } = await loadFormAfterWorkout('04:00', 'strength');
    expect(toSessionInput(createDraft(data), data).healthWorkoutId).toBeNull();
  });

  test('of an incompatible type is not attached', async () => {
    const { data } = await loadFormAfterWorkout('07:00', 'walking');
    expect(toSessionInput(createDraft(data), data).healthWorkoutId).toBeNull();
  });

  test('attached by hand supplies its sport and times', async () => {
    const { data, workout } = await loadFormAfterWorkout('04:00', 'walking');
    const cardioDraft = selectActivityType(createDraft(data), 'cardio', data);
    const draft = attachDraftWorkout(cardioDraft, data.workouts[0]!);
    expect(toSessionInput(draft, data)).toMatchObject({ sport: 'walking', start: workout.start });
  });

  test('is withdrawn when the start moves to another day', async () => {
    const { data } = await loadFormAfterWorkout('07:00', 'strength');
    const draft = selectStart(createDraft(data), NOW - 20 * HOUR_MS, data);
    expect(toSessionInput(draft, data).healthWorkoutId).toBeNull();
  });
});
