import { exerciseSchema } from '@/models/exercise';
import { listMuscles, MUSCLES } from '@/models/muscle';

import { CARDIO_EXERCISES } from '../cardio';
import { CATALOGUE } from '../catalogue';
import { MOBILITY_EXERCISES } from '../mobility';

const exercises = CATALOGUE.map(({ exercise }) => exercise);

describe('the exercise catalogue', () => {
  it('has at least 240 entries', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(240);
  });

  it('has unique ids', () => {
    const ids = exercises.map(({ id }) => id);
    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(exercises.filter(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('satisfies the exercise schema', () => {
    expect(exercises.filter((exercise) => !exerciseSchema.safeParse(exercise).success)).toEqual([]);
  });

  it.each(MUSCLES)('has an exercise with %s as a primary muscle', (muscle) => {
    expect(exercises.some(({ muscles }) => muscles[muscle] === 'primary')).toBe(true);
  });

  it('omits a primary muscle for cardio and mobility only', () => {
    const entries = CATALOGUE.filter(
      ({ exercise }) => listMuscles(exercise.muscles, 'primary').length === 0,
    );
    expect(entries).toEqual([...CARDIO_EXERCISES, ...MOBILITY_EXERCISES]);
  });

  it('gives cardio the locomotion pattern', () => {
    expect(CARDIO_EXERCISES.filter(({ exercise }) => exercise.pattern !== 'locomotion')).toEqual(
      [],
    );
  });

  it('gives mobility work no muscles', () => {
    expect(MOBILITY_EXERCISES.flatMap(({ exercise }) => listMuscles(exercise.muscles))).toEqual([]);
  });

  it('flags exactly the exercises that are named as assisted', () => {
    expect(exercises.filter(({ isAssisted }) => isAssisted)).toEqual(
      exercises.filter(({ name }) => /assisted/i.test(name)),
    );
  });
});
