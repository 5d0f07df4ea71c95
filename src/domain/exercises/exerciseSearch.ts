import type { Exercise } from '@/models/exercise';
import { compareText } from '@/utils/collections';

import type { ExerciseIndex } from './exerciseIndex';
import { normalizeExerciseName } from './exerciseName';
import { listCanonicalWords } from './lookupKey';
import { getSearchDocument, type SearchDocument } from './searchDocument';

const alphabeticalCache = new WeakMap<ExerciseIndex, readonly Exercise[]>();

/**
 * Lists the exercises in which every word of `query` starts a word of the name, an alias, a primary
 * muscle or the equipment. Those in `recentIds` (most recent first) lead, then the best matches.
 * An empty `query` lists the rest alphabetically.
 */
export function searchExercises(
  index: ExerciseIndex,
  query: string,
  recentIds: readonly string[],
): Exercise[] {
  const matches = query.trim() === '' ? listAlphabetically(index) : listMatches(index, query);
  const matchSet = new Set(matches);
  const recentMatches = recentIds.flatMap((id) => {
    const exercise = index.findById(id);
    return exercise && matchSet.has(exercise) ? [exercise] : [];
  });
  return [...new Set([...recentMatches, ...matches])];
}

function listAlphabetically(index: ExerciseIndex): readonly Exercise[] {
  let exercises = alphabeticalCache.get(index);
  if (!exercises) {
    exercises = [...index.exercises].sort(compareNames);
    alphabeticalCache.set(index, exercises);
  }
  return exercises;
}

/** Compares code units, because `localeCompare` is a slow native call on Hermes. */
function compareNames(first: Exercise, second: Exercise): number {
  return compareText(
    getSearchDocument(first).normalizedName,
    getSearchDocument(second).normalizedName,
  );
}

/** Lists matches by descending quality, starting with the exercise that `query` resolves to. */
function listMatches(index: ExerciseIndex, query: string): Exercise[] {
  const normalizedQuery = normalizeExerciseName(query);
  const spellings = [normalizedQuery.split(' '), listCanonicalWords(query)];
  const prefixLists = spellings.map((words) => words.map((word) => ` ${word}`));
  const containsQuery = (words: string): boolean =>
    prefixLists.some((prefixes) => prefixes.every((prefix) => words.includes(prefix)));

  const candidates = index.exercises.filter((exercise) =>
    containsQuery(getSearchDocument(exercise).labelWords),
  );
  // In descending order of match quality.
  const matchTests: ((document: SearchDocument) => boolean)[] = [
    ({ normalizedName }) => ` ${normalizedName} `.includes(` ${normalizedQuery} `),
    ({ normalizedName }) => normalizedName.startsWith(normalizedQuery),
    ({ nameWords }) => containsQuery(nameWords),
    ({ aliasWords }) => containsQuery(aliasWords),
  ];
  const rankedMatches = matchTests.flatMap((isMatch) =>
    candidates.filter((exercise) => isMatch(getSearchDocument(exercise))),
  );
  const exactMatch = index.findByName(query);
  return [...new Set([...(exactMatch ? [exactMatch] : []), ...rankedMatches, ...candidates])];
}
