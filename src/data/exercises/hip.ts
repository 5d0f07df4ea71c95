import { type CatalogueEntry, defineExercises } from './defineExercises';

export const HIP_EXERCISES: readonly CatalogueEntry[] = [
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['glutes', 'hamstrings', 'lower_back'],
      supporting: ['quads', 'upper_back', 'lats', 'forearms'],
    },
    ['deadlift', 'Deadlift', 'barbell', 'Conventional deadlift'],
    ['paused-deadlift', 'Paused deadlift', 'barbell'],
    ['deficit-deadlift', 'Deficit deadlift', 'barbell'],
    ['snatch-grip-deadlift', 'Snatch-grip deadlift', 'barbell'],
    ['dumbbell-deadlift', 'Dumbbell deadlift', 'dumbbell'],
    ['kettlebell-deadlift', 'Kettlebell deadlift', 'kettlebell'],
    ['smith-machine-deadlift', 'Smith machine deadlift', 'smith_machine'],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['glutes', 'quads'],
      supporting: ['hamstrings', 'adductors', 'lower_back', 'upper_back', 'forearms'],
    },
    ['sumo-deadlift', 'Sumo deadlift', 'barbell'],
    ['trap-bar-deadlift', 'Trap bar deadlift', 'barbell', 'Hex bar deadlift'],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['lower_back', 'glutes', 'upper_back'],
      supporting: ['hamstrings', 'forearms'],
    },
    ['rack-pull', 'Rack pull', 'barbell', 'Block pull'],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primary: ['hamstrings', 'glutes'],
      supporting: ['lower_back', 'adductors', 'forearms'],
    },
    ['romanian-deadlift', 'Romanian deadlift', 'barbell', 'RDL'],
    ['dumbbell-romanian-deadlift', 'Dumbbell Romanian deadlift', 'dumbbell', 'Dumbbell RDL'],
    [
      'smith-machine-romanian-deadlift',
      'Smith machine Romanian deadlift',
      'smith_machine',
      'Smith RDL',
    ],
    ['single-leg-romanian-deadlift', 'Single-leg Romanian deadlift', 'dumbbell', 'Single-leg RDL'],
    ['stiff-leg-deadlift', 'Stiff-leg deadlift', 'barbell', 'Straight-leg deadlift', 'SLDL'],
    [
      'dumbbell-stiff-leg-deadlift',
      'Dumbbell stiff-leg deadlift',
      'dumbbell',
      'Dumbbell straight-leg deadlift',
    ],
  ),
  ...defineExercises(
    { pattern: 'hinge', primary: ['hamstrings'], supporting: ['glutes', 'lower_back'] },
    ['good-morning', 'Good morning', 'barbell'],
    ['glute-ham-raise', 'Glute-ham raise', 'bodyweight', 'GHR'],
  ),
  ...defineExercises(
    { pattern: 'hinge', primary: ['glutes'], supporting: ['hamstrings', 'adductors'] },
    ['hip-thrust', 'Hip thrust', 'barbell'],
    ['machine-hip-thrust', 'Machine hip thrust', 'machine'],
    ['smith-machine-hip-thrust', 'Smith machine hip thrust', 'smith_machine'],
    ['dumbbell-hip-thrust', 'Dumbbell hip thrust', 'dumbbell'],
    ['single-leg-hip-thrust', 'Single-leg hip thrust', 'bodyweight'],
    ['glute-bridge', 'Glute bridge', 'bodyweight'],
    ['barbell-glute-bridge', 'Barbell glute bridge', 'barbell'],
    ['cable-pull-through', 'Cable pull-through', 'cable'],
  ),
  ...defineExercises(
    { pattern: 'hinge', primary: ['glutes'], supporting: ['hamstrings', 'lower_back'] },
    ['reverse-hyperextension', 'Reverse hyperextension', 'machine', 'Reverse hyper'],
  ),
  ...defineExercises(
    { pattern: 'isolation', primary: ['glutes'], supporting: ['hamstrings'] },
    ['cable-glute-kickback', 'Cable glute kickback', 'cable', 'Cable kickback'],
    ['machine-glute-kickback', 'Machine glute kickback', 'machine'],
    ['donkey-kick', 'Donkey kick', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'isolation', primary: ['glutes'] },
    ['hip-abduction', 'Hip abduction', 'machine', 'Abductor'],
    ['cable-hip-abduction', 'Cable hip abduction', 'cable'],
    ['lateral-band-walk', 'Lateral band walk', 'band'],
    ['clamshell', 'Clamshell', 'bodyweight'],
  ),
  ...defineExercises(
    { pattern: 'isolation', primary: ['adductors'] },
    ['hip-adduction', 'Hip adduction', 'machine', 'Adductor'],
    ['cable-hip-adduction', 'Cable hip adduction', 'cable'],
  ),
];
