import { type CatalogueEntry, defineExercises } from './defineExercises';

export const MOBILITY_EXERCISES: readonly CatalogueEntry[] = [
  ...defineExercises(
    { pattern: null },
    ['stretching', 'Stretching', null, 'Stretch'],
    ['warm-up', 'Warm-up', null],
    ['cool-down', 'Cool-down', null],
    ['mobility', 'Mobility', null],
    ['yoga', 'Yoga', null],
    ['foam-rolling', 'Foam rolling', 'other'],
  ),
];
