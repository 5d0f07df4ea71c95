import { CATALOGUE } from '@/data/exercises/catalogue';
import { EQUIPMENT_LABELS } from '@/models/exercise';

import { findCatalogueExerciseByName } from '../catalogueLookup';

describe('findCatalogueExerciseByName', () => {
  it('has no lookup key that two entries claim', () => {
    const conflicts = CATALOGUE.flatMap(({ exercise, aliases }) => {
      const suffix = exercise.equipment ? ` (${EQUIPMENT_LABELS[exercise.equipment]})` : '';
      return [exercise.name, ...aliases]
        .flatMap((name) => [name, name + suffix])
        .filter((name) => findCatalogueExerciseByName(name) !== exercise);
    });
    expect(conflicts).toEqual([]);
  });

  it.each(['Bench Press (Barbell)', 'Flat Barbell Bench Press', 'Barbell Bench Press'])(
    'resolves "%s" to the bench press',
    (name) => {
      expect(findCatalogueExerciseByName(name)?.id).toBe('bench-press');
    },
  );

  it.each([
    ['folds plurals', 'Cable crunches', 'cable-crunch'],
    ['folds abbreviations', 'DB flyes', 'dumbbell-fly'],
    ['folds compound words', 'Pullups', 'pull-up'],
    ['folds "one arm" into "single arm"', 'One arm cable row', 'single-arm-cable-row'],
    ['accepts a trailing "single leg"', 'Leg press (single leg)', 'single-leg-press'],
    ['treats added weight as the same exercise', 'Weighted chin-up', 'chin-up'],
    ['distinguishes assistance', 'Chin-up (assisted)', 'assisted-chin-up'],
    ['distinguishes equipment', 'Bench press (dumbbell)', 'dumbbell-bench-press'],
    ['keeps a downward direction', 'Cable fly, high to low', 'high-to-low-cable-fly'],
    ['keeps an upward direction', 'Cable fly, low to high', 'low-to-high-cable-fly'],
  ])('%s', (_rule, name, expectedId) => {
    expect(findCatalogueExerciseByName(name)?.id).toBe(expectedId);
  });

  it.each(['Bench press (kettlebell)', 'Spoto bench press', 'Weighted', '💪', ''])(
    'does not guess an entry for "%s"',
    (name) => {
      expect(findCatalogueExerciseByName(name)).toBeUndefined();
    },
  );
});
