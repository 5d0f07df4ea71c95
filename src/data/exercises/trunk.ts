import { type CatalogueEntry, defineExercises } from './defineExercises';

export const TRUNK_EXERCISES: readonly CatalogueEntry[] = [
  ...defineExercises(
    { pattern: 'trunk', primary: ['abs'], supporting: ['obliques'] },
    ['crunch', 'Crunch', 'bodyweight'],
    ['cable-crunch', 'Cable crunch', 'cable', 'Kneeling cable crunch', 'Rope crunch'],
    ['machine-crunch', 'Machine crunch', 'machine', 'Ab crunch machine'],
    ['decline-crunch', 'Decline crunch', 'bodyweight'],
    ['reverse-crunch', 'Reverse crunch', 'bodyweight'],
    ['sit-up', 'Sit-up', 'bodyweight'],
    ['decline-sit-up', 'Decline sit-up', 'bodyweight'],
    ['roman-chair-sit-up', 'Roman chair sit-up', 'bodyweight', 'GHD sit-up'],
    ['v-up', 'V-up', 'bodyweight', 'Jackknife sit-up'],
    ['lying-leg-raise', 'Lying leg raise', 'bodyweight', 'Leg raise'],
    [
      'captains-chair-knee-raise',
      "Captain's chair knee raise",
      'bodyweight',
      'Parallel bar knee raise',
    ],
    [
      'captains-chair-leg-raise',
      "Captain's chair leg raise",
      'bodyweight',
      'Parallel bar leg raise',
    ],
    ['flutter-kick', 'Flutter kick', 'bodyweight'],
    ['hollow-hold', 'Hollow hold', 'bodyweight', 'Hollow body hold'],
    ['dead-bug', 'Dead bug', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['abs'], supporting: ['obliques', 'forearms'] },
    ['hanging-leg-raise', 'Hanging leg raise', 'bodyweight'],
    ['hanging-knee-raise', 'Hanging knee raise', 'bodyweight'],
    ['toes-to-bar', 'Toes-to-bar', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['abs'], supporting: ['obliques', 'front_delts'] },
    ['plank', 'Plank', 'bodyweight', 'Front plank'],
    ['mountain-climber', 'Mountain climber', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['abs'], supporting: ['obliques', 'lats'] },
    ['ab-wheel', 'Ab wheel', 'other', 'Ab wheel rollout', 'Ab rollout'],
    ['dragon-flag', 'Dragon flag', 'bodyweight'],
    ['l-sit', 'L-sit', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['obliques'], supporting: ['abs'] },
    ['side-plank', 'Side plank', 'bodyweight'],
    ['side-bend', 'Side bend', 'dumbbell'],
    ['pallof-press', 'Pallof press', 'cable'],
  ),
  ...defineExercises(
    { pattern: 'trunk', primary: ['adductors', 'obliques'], supporting: ['abs'] },
    ['copenhagen-plank', 'Copenhagen plank', 'bodyweight'],
  ),
  ...defineExercises({ pattern: 'trunk', primary: ['lower_back'], supporting: ['glutes', 'abs'] }, [
    'bird-dog',
    'Bird dog',
    'bodyweight',
  ]),
  ...defineExercises(
    { pattern: 'rotation', primary: ['obliques'], supporting: ['abs'] },
    ['russian-twist', 'Russian twist', 'bodyweight'],
    ['cable-twist', 'Cable twist', 'cable'],
    ['high-to-low-woodchop', 'High-to-low woodchop', 'cable', 'Woodchop', 'Woodchopper'],
    ['low-to-high-woodchop', 'Low-to-high woodchop', 'cable', 'Reverse woodchop'],
    ['torso-rotation', 'Torso rotation', 'machine', 'Rotary torso'],
    ['landmine-rotation', 'Landmine rotation', 'barbell', 'Landmine twist'],
  ),
  ...defineExercises(
    { pattern: 'rotation', primary: ['abs', 'obliques'] },
    ['bicycle-crunch', 'Bicycle crunch', 'bodyweight'],
    ['cross-body-crunch', 'Cross-body crunch', 'bodyweight', 'Oblique crunch'],
  ),
  ...defineExercises(
    { pattern: 'isolation', primary: ['neck'] },
    ['neck-curl', 'Neck curl', 'other', 'Neck flexion'],
    ['neck-extension', 'Neck extension', 'other'],
  ),
];
