/** Characters that people treat as one, and that case conversion alone does not relate. */
const EQUIVALENT_CHARACTERS = ['iIİı', 'σςΣ', 'ßẞ', "'’‘", '"“”'];
const GLOB_OPERATORS = '*?[';

function toCharacterPattern(character: string): string {
  if (GLOB_OPERATORS.includes(character)) return `[${character}]`;
  const equivalents = EQUIVALENT_CHARACTERS.find((group) => group.includes(character));
  if (equivalents) return `[${equivalents}]`;
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  // A case that expands to several characters cannot be part of a character class.
  const variants = new Set(cases.filter((variant) => variant.length === character.length));
  return variants.size > 1 ? `[${[...variants].join('')}]` : character;
}

/**
 * Returns a `GLOB` pattern for values that contain `text` in any letter case. SQLite's `LIKE`
 * folds ASCII only, so it would not find "Übung" for "übung".
 */
export function createContainsPattern(text: string): string {
  return `*${Array.from(text.normalize('NFC'), toCharacterPattern).join('')}*`;
}
