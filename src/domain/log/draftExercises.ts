import {
  combineExerciseDefaults,
  type ExerciseDefaults,
} from '@/domain/exercises/exerciseDefaults';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import type { Exercise } from '@/models/exercise';
import { createMuscleRoles, listMuscles, type MuscleRoles } from '@/models/muscle';
import type { TopSet } from '@/models/session';
import type { DraftExercise, DraftSet, SessionDraft } from '@/models/sessionDraft';

import { setDraftValues } from './draftChanges';
import { toDraftSet } from './draftSets';

function combineMuscleRoles(left: MuscleRoles, right: MuscleRoles): MuscleRoles {
  return createMuscleRoles(
    [...listMuscles(left, 'primary'), ...listMuscles(right, 'primary')],
    [...listMuscles(left), ...listMuscles(right)],
  );
}

function createEmptySet(exercise: Exercise): DraftSet {
  const weight = exercise.equipment === 'bodyweight' ? '0' : '';
  return { weight, exactWeightKg: null, reps: '', setCount: '1' };
}

/** Returns the position of `exercise` in `entries` under any of its names, or −1. */
export function findExerciseIndex(
  entries: readonly DraftExercise[],
  exercise: Exercise,
  index: ExerciseIndex,
): number {
  return entries.findIndex(({ name }) => index.findByName(name)?.id === exercise.id);
}

/** Appends `exercise` with `lastSets` or one empty set, and adds its muscles, pattern and equipment. */
export function addExercise(
  draft: SessionDraft,
  exercise: Exercise,
  lastSets: readonly TopSet[],
): SessionDraft {
  const sets = lastSets.map((topSet) => toDraftSet(topSet, draft.unit));
  const defaults = combineExerciseDefaults([exercise]);
  return setDraftValues(draft, {
    exercises: [
      ...draft.exercises,
      { name: exercise.name, sets: sets.length > 0 ? sets : [createEmptySet(exercise)] },
    ],
    muscles: combineMuscleRoles(draft.muscles, defaults.muscles),
    patterns: [...new Set([...draft.patterns, ...defaults.patterns])],
    equipment: [...new Set([...draft.equipment, ...defaults.equipment])],
  });
}

/** Also removes the muscles, pattern and equipment that no remaining exercise supplies. */
export function removeExercise(
  draft: SessionDraft,
  exerciseIndex: number,
  index: ExerciseIndex,
): SessionDraft {
  const getDefaults = (entries: readonly DraftExercise[]): ExerciseDefaults =>
    combineExerciseDefaults(entries.flatMap(({ name }) => index.findByName(name) ?? []));
  const exercises = draft.exercises.filter((_, position) => position !== exerciseIndex);
  const before = getDefaults(draft.exercises);
  const after = getDefaults(exercises);

  const muscles: MuscleRoles = {};
  for (const muscle of listMuscles(draft.muscles)) {
    const isDerived = draft.muscles[muscle] === before.muscles[muscle];
    const role = isDerived ? after.muscles[muscle] : draft.muscles[muscle];
    if (role) muscles[muscle] = role;
  }
  return setDraftValues(draft, {
    exercises,
    muscles,
    patterns: draft.patterns.filter(
      (pattern) => after.patterns.includes(pattern) || !before.patterns.includes(pattern),
    ),
    equipment: draft.equipment.filter(
      (equipment) => after.equipment.includes(equipment) || !before.equipment.includes(equipment),
    ),
  });
}

export function updateSets(
  draft: SessionDraft,
  exerciseIndex: number,
  getSets: (sets: readonly DraftSet[]) => DraftSet[],
): SessionDraft {
  return setDraftValues(draft, {
    exercises: draft.exercises.map((entry, position) =>
      position === exerciseIndex ? { ...entry, sets: getSets(entry.sets) } : entry,
    ),
  });
}

/** Appends one more set of the last row's weight and repetitions. */
export function addSet(draft: SessionDraft, exerciseIndex: number): SessionDraft {
  return updateSets(draft, exerciseIndex, (sets) => [
    ...sets,
    ...sets.slice(-1).map((lastSet) => ({ ...lastSet, setCount: '1' })),
  ]);
}

export function removeSet(
  draft: SessionDraft,
  exerciseIndex: number,
  setIndex: number,
): SessionDraft {
  return updateSets(draft, exerciseIndex, (sets) =>
    sets.filter((_, position) => position !== setIndex),
  );
}
