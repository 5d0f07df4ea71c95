import type { Exercise } from '@/models/exercise';

export function createCustomExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: 'custom-1',
    name: 'Atlas stone',
    muscles: {},
    pattern: null,
    equipment: null,
    isAssisted: false,
    ...overrides,
  };
}
