import { EQUIPMENT_LABELS, type Exercise } from '@/models/exercise';
import { listMuscles, MUSCLE_LABELS } from '@/models/muscle';

import { listCatalogueAliases } from './catalogueLookup';
import { normalizeExerciseName } from './exerciseName';
import { listCanonicalWords } from './lookupKey';

/**
 * The searchable text of one exercise. Each `Words` field has a space before every word, so that
 * a word-prefix test is one substring search, and it includes the field before it.
 */
export interface SearchDocument {
  normalizedName: string;
  nameWords: string;
  aliasWords: string;
  labelWords: string;
}

const documentCache = new WeakMap<Exercise, SearchDocument>();

export function getSearchDocument(exercise: Exercise): SearchDocument {
  let document = documentCache.get(exercise);
  if (!document) {
    document = createSearchDocument(exercise);
    documentCache.set(exercise, document);
  }
  return document;
}

function createSearchDocument(exercise: Exercise): SearchDocument {
  // Supporting muscles are omitted: "triceps" would otherwise list every press.
  const labels = listMuscles(exercise.muscles, 'primary').map((muscle) => MUSCLE_LABELS[muscle]);
  if (exercise.equipment) labels.push(EQUIPMENT_LABELS[exercise.equipment]);

  const nameWords = joinWords([exercise.name]);
  const aliasWords = nameWords + joinWords(listCatalogueAliases(exercise.id));
  return {
    normalizedName: normalizeExerciseName(exercise.name),
    nameWords,
    aliasWords,
    labelWords: aliasWords + joinWords(labels),
  };
}

/** Keeps both spellings, so that "Pull-up" matches "up" and "pullup". */
function joinWords(texts: readonly string[]): string {
  return texts
    .map((text) => ` ${normalizeExerciseName(text)} ${listCanonicalWords(text).join(' ')}`)
    .join('');
}
