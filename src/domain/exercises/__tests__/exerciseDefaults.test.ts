import { combineExerciseDefaults } from '../exerciseDefaults';
import { createCustomExercise } from './createCustomExercise';

const press = createCustomExercise({
  muscles: { chest: 'primary', triceps: 'supporting', abs: 'supporting' },
  pattern: 'horizontal_push',
  equipment: 'barbell',
});
const extension = createCustomExercise({
  muscles: { triceps: 'primary', chest: 'supporting' },
  pattern: 'isolation',
  equipment: 'cable',
});

describe('combineExerciseDefaults', () => {
  it('makes a muscle primary when any exercise does', () => {
    expect(combineExerciseDefaults([press, extension]).muscles).toEqual({
      chest: 'primary',
      triceps: 'primary',
      abs: 'supporting',
    });
  });

  it('lists patterns and equipment once each, in canonical order', () => {
    expect(combineExerciseDefaults([extension, press, press])).toMatchObject({
      patterns: ['horizontal_push', 'isolation'],
      equipment: ['barbell', 'cable'],
    });
  });

  it('adds nothing for an exercise without defaults', () => {
    expect(combineExerciseDefaults([createCustomExercise()])).toEqual({
      muscles: {},
      patterns: [],
      equipment: [],
    });
  });
});
