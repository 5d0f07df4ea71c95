import { type CatalogueEntry, defineExercises } from './defineExercises';

export const CARDIO_EXERCISES: readonly CatalogueEntry[] = [
  ...defineExercises(
    { pattern: 'locomotion', supporting: ['quads', 'hamstrings', 'glutes', 'calves'] },
    ['running', 'Running', null, 'Run', 'Jogging', 'Outdoor running'],
    ['treadmill', 'Treadmill', 'machine', 'Treadmill running'],
    ['sprints', 'Sprints', null],
    ['walking', 'Walking', null, 'Walk'],
    ['incline-walk', 'Incline walk', 'machine', 'Incline treadmill walk'],
    ['hiking', 'Hiking', null, 'Hike'],
    ['cycling', 'Cycling', 'other', 'Bike'],
    ['indoor-cycling', 'Indoor cycling', 'machine', 'Spinning', 'Stationary bike', 'Exercise bike'],
    ['elliptical', 'Elliptical', 'machine', 'Elliptical trainer', 'Cross trainer'],
    [
      'stair-climber',
      'Stair climber',
      'machine',
      'Stair machine',
      'Stair machine floors',
      'Stair machine steps',
      'StairMaster',
    ],
  ),
  ...defineExercises(
    {
      pattern: 'locomotion',
      supporting: ['quads', 'glutes', 'hamstrings', 'lats', 'upper_back', 'biceps'],
    },
    ['rowing-machine', 'Rowing machine', 'machine', 'Rowing', 'Rower'],
  ),
  ...defineExercises(
    { pattern: 'locomotion', supporting: ['quads', 'glutes', 'chest', 'front_delts'] },
    ['air-bike', 'Air bike', 'machine', 'Assault bike', 'Fan bike'],
    ['burpee', 'Burpee', 'bodyweight'],
  ),
  ...defineExercises({ pattern: 'locomotion', supporting: ['lats', 'triceps', 'abs'] }, [
    'ski-erg',
    'Ski erg',
    'machine',
    'SkiErg',
  ]),
  ...defineExercises(
    { pattern: 'locomotion', supporting: ['lats', 'upper_back', 'front_delts', 'chest'] },
    ['swimming', 'Swimming', null, 'Swim'],
  ),
  ...defineExercises(
    { pattern: 'locomotion', supporting: ['calves', 'quads'] },
    ['jump-rope', 'Jump rope', 'other', 'Skipping'],
    ['jumping-jack', 'Jumping jack', 'bodyweight'],
    ['high-knees', 'High knees', 'bodyweight'],
  ),
  ...defineExercises({ pattern: 'locomotion', supporting: ['front_delts', 'forearms', 'abs'] }, [
    'battle-ropes',
    'Battle ropes',
    'other',
  ]),
];
