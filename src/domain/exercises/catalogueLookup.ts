import { CATALOGUE } from '@/data/exercises/catalogue';
import { EQUIPMENT_LABELS, type Exercise } from '@/models/exercise';

import { createLookupKey } from './lookupKey';

export const CATALOGUE_EXERCISES: readonly Exercise[] = CATALOGUE.map(({ exercise }) => exercise);

const entriesById = new Map(CATALOGUE.map((entry) => [entry.exercise.id, entry]));

// Built on first use, because most screens look up by id only.
let exercisesByKey: Map<string, Exercise> | undefined;

export function findCatalogueExerciseById(id: string): Exercise | undefined {
  return entriesById.get(id)?.exercise;
}

export function listCatalogueAliases(id: string): readonly string[] {
  return entriesById.get(id)?.aliases ?? [];
}

export function findCatalogueExerciseByName(name: string): Exercise | undefined {
  exercisesByKey ??= indexCatalogueByKey();
  return exercisesByKey.get(createLookupKey(name));
}

/** Indexes each name with and without its equipment, as in "Bench press (Barbell)". */
function indexCatalogueByKey(): Map<string, Exercise> {
  const exercises = new Map<string, Exercise>();
  for (const { exercise, aliases } of CATALOGUE) {
    for (const name of [exercise.name, ...aliases]) {
      exercises.set(createLookupKey(name), exercise);
      if (exercise.equipment) {
        exercises.set(createLookupKey(`${name} ${EQUIPMENT_LABELS[exercise.equipment]}`), exercise);
      }
    }
  }
  return exercises;
}
