import { normalizeExerciseName } from './exerciseName';

/** Alternative spellings of one word, in singular form. */
const WORD_SYNONYMS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['bw', 'bodyweight'],
  ['banded', 'band'],
  ['flye', 'fly'],
  ['flie', 'fly'],
  ['calve', 'calf'],
  ['ext', 'extension'],
  ['pause', 'paused'],
  ['sitting', 'seated'],
  ['supinated', 'underhand'],
  ['legged', 'leg'],
  ['abductor', 'abduction'],
  ['adductor', 'adduction'],
  ['pressdown', 'pushdown'],
]);

/** Phrases that become one token, because spacing varies or their word order has meaning. */
const PHRASE_RULES: readonly [pattern: RegExp, replacement: string][] = [
  [/\b(high|low) (?:to )?(high|low)\b/g, '$1to$2'],
  [/\b(pull|push|chin|sit|step|press|warm|muscle) (up|down|over)\b/g, '$1$2'],
  [/\b(?:one|1|single) arm\b/g, 'singlearm'],
  // "Leg" stays a word, since "single-leg press" also means "leg press, single leg".
  [/\b(?:one|1|single) leg\b/g, 'singleleg leg'],
  [/\bskull crusher\b/g, 'skullcrusher'],
  [/\bdead lift\b/g, 'deadlift'],
  [/\bbody weight\b/g, 'bodyweight'],
  [/\bsmith machine\b/g, 'smith'],
  [/\bresistance band\b/g, 'band'],
  [/\b(close|wide|neutral|underhand) grip\b/g, '$1'],
];

/**
 * Words that never distinguish two lifts. "Weighted" is one, since a bodyweight exercise logs its
 * added weight; "s" is what normalisation leaves of a possessive.
 */
const IGNORED_WORDS = new Set(['the', 'on', 'with', 'and', 's', 'flat', 'bicep', 'weighted']);

function foldWord(word: string): string {
  const singular = word.replace(/(ss|ch|sh)es$/, '$1').replace(/([^s])s$/, '$1');
  return WORD_SYNONYMS.get(singular) ?? singular;
}

/** Splits `name` into words with plurals, abbreviations and compounds in one canonical form. */
export function listCanonicalWords(name: string): string[] {
  const foldedName = normalizeExerciseName(name).split(' ').map(foldWord).join(' ');
  return PHRASE_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldedName,
  ).split(' ');
}

/** Returns a key that is equal for names that differ only in word order or spelling. */
export function createLookupKey(name: string): string {
  const words = listCanonicalWords(name).filter((word) => !IGNORED_WORDS.has(word));
  return [...new Set(words)].sort().join(' ');
}
