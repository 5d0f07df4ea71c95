import { createExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { searchExercises } from '@/domain/exercises/exerciseSearch';

const MAX_WORD_COUNT = 8;
/** Shorter words are a prefix of too many names. */
const MIN_QUERY_LENGTH = 3;

/**
 * Returns the longest run of words in an unmatched `name` that finds a catalogue exercise, or an
 * empty string. Later words win a tie, because a brand or a variation usually comes first.
 */
export function suggestSearchQuery(name: string): string {
  const catalogue = createExerciseIndex([], []);
  const words = name
    .replace(/\(.*?\)/g, ' ')
    .trim()
    .split(/\s+/, MAX_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    for (let offset = words.length - wordCount; offset >= 0; offset--) {
      const query = words.slice(offset, offset + wordCount).join(' ');
      if (query.length >= MIN_QUERY_LENGTH && searchExercises(catalogue, query, []).length > 0) {
        return query;
      }
    }
  }
  return '';
}
