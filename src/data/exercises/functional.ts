import { type CatalogueEntry, defineExercises } from './defineExercises';

export const FUNCTIONAL_EXERCISES: readonly CatalogueEntry[] = [
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['glutes', 'hamstrings', 'quads'],
      supporting: ['upper_back', 'lower_back', 'calves', 'forearms'],
    },
    ['clean', 'Clean', 'barbell', 'Squat clean'],
    ['power-clean', 'Power clean', 'barbell'],
    ['hang-clean', 'Hang clean', 'barbell'],
    ['hang-power-clean', 'Hang power clean', 'barbell'],
    ['clean-pull', 'Clean pull', 'barbell'],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['glutes', 'hamstrings', 'quads'],
      supporting: ['upper_back', 'lower_back', 'front_delts', 'side_delts', 'triceps'],
    },
    ['snatch', 'Snatch', 'barbell'],
    ['power-snatch', 'Power snatch', 'barbell'],
    ['hang-snatch', 'Hang snatch', 'barbell'],
    ['clean-and-jerk', 'Clean and jerk', 'barbell'],
    ['clean-and-press', 'Clean and press', 'barbell'],
    ['dumbbell-snatch', 'Dumbbell snatch', 'dumbbell'],
    ['kettlebell-snatch', 'Kettlebell snatch', 'kettlebell'],
  ),
  ...defineExercises(
    {
      pattern: 'vertical_push',
      primary: ['front_delts', 'quads'],
      supporting: ['triceps', 'glutes', 'side_delts', 'abs'],
    },
    ['push-jerk', 'Push jerk', 'barbell'],
    ['split-jerk', 'Split jerk', 'barbell'],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['glutes', 'hamstrings'],
      supporting: ['lower_back', 'abs', 'forearms'],
    },
    ['kettlebell-swing', 'Kettlebell swing', 'kettlebell'],
  ),
  ...defineExercises(
    {
      pattern: 'squat',
      primary: ['quads', 'glutes', 'front_delts'],
      supporting: ['triceps', 'abs'],
    },
    ['thruster', 'Thruster', 'barbell'],
    ['dumbbell-thruster', 'Dumbbell thruster', 'dumbbell'],
    ['wall-ball', 'Wall ball', 'other'],
  ),
  ...defineExercises(
    { pattern: 'squat', primary: ['quads', 'glutes'], supporting: ['calves', 'hamstrings'] },
    ['box-jump', 'Box jump', 'bodyweight'],
    ['jump-squat', 'Jump squat', 'bodyweight'],
    ['broad-jump', 'Broad jump', 'bodyweight'],
  ),
  ...defineExercises(
    {
      pattern: 'carry',
      primary: ['forearms', 'upper_back'],
      supporting: ['abs', 'obliques', 'glutes'],
    },
    ['farmers-carry', "Farmer's carry", 'dumbbell', "Farmer's walk"],
  ),
  ...defineExercises(
    { pattern: 'carry', primary: ['obliques', 'forearms'], supporting: ['upper_back', 'abs'] },
    ['suitcase-carry', 'Suitcase carry', 'dumbbell'],
  ),
  ...defineExercises(
    { pattern: 'locomotion', primary: ['quads', 'glutes'], supporting: ['calves', 'hamstrings'] },
    ['sled-push', 'Sled push', 'other', 'Prowler push'],
    ['sled-pull', 'Sled pull', 'other', 'Sled drag'],
  ),
  ...defineExercises(
    {
      pattern: 'trunk',
      primary: ['abs', 'front_delts'],
      supporting: ['obliques', 'glutes', 'triceps'],
    },
    ['turkish-get-up', 'Turkish get-up', 'kettlebell'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['abs', 'lats'], supporting: ['front_delts', 'triceps'] },
    ['medicine-ball-slam', 'Medicine ball slam', 'other', 'Ball slam'],
  ),
  ...defineExercises(
    {
      pattern: 'vertical_pull',
      primary: ['lats', 'forearms'],
      supporting: ['biceps', 'upper_back', 'abs'],
    },
    ['rope-climb', 'Rope climb', 'bodyweight'],
  ),
];
