import { createExerciseIndex } from '../exerciseIndex';
import { createCustomExercise } from './createCustomExercise';

const custom = createCustomExercise();

describe('createExerciseIndex', () => {
  it('finds custom and catalogue exercises by id', () => {
    const index = createExerciseIndex([custom], []);
    expect(index.findById(custom.id)).toBe(custom);
    expect(index.findById('back-squat')?.name).toBe('Back squat');
  });

  it('lists custom exercises with the catalogue', () => {
    const { exercises } = createExerciseIndex([], []);
    expect(createExerciseIndex([custom], []).exercises).toEqual([custom, ...exercises]);
  });

  it('reports only custom ids as custom', () => {
    const index = createExerciseIndex([custom], []);
    expect([custom.id, 'deadlift', 'unknown'].map(index.isCustom)).toEqual([true, false, false]);
  });

  it('prefers a custom name to the catalogue', () => {
    const index = createExerciseIndex([createCustomExercise({ name: 'Deadlift' })], []);
    expect(index.findByName('DEADLIFT!')?.id).toBe(custom.id);
  });

  it('prefers a user alias to the catalogue', () => {
    const index = createExerciseIndex([], [{ normalizedName: 'squat', exerciseId: 'front-squat' }]);
    expect(index.findByName('Squat')?.id).toBe('front-squat');
  });

  it('prefers a custom name to a user alias', () => {
    const alias = { normalizedName: 'atlas stone', exerciseId: 'deadlift' };
    expect(createExerciseIndex([custom], [alias]).findByName('Atlas stone')).toBe(custom);
  });

  it('ignores an alias whose exercise does not exist', () => {
    const index = createExerciseIndex([], [{ normalizedName: 'squat', exerciseId: 'deleted' }]);
    expect(index.findByName('Squat')?.id).toBe('back-squat');
  });
});
