// Explicit ranges, so that identity does not depend on the engine's Unicode property tables.
// They cover ASCII and Latin-1 punctuation, general punctuation and CJK punctuation. U+200C and
// U+200D are excluded because they join letters and emoji.
const SEPARATOR_RUN =
  /[\s!-/:-@[-`{-~\u00a1\u00a7\u00ab\u00b6\u00b7\u00bb\u00bf\u060c\u061b\u061f\u0964\u0965\u200b\u2010-\u205e\u2e00-\u2e4f\u3001-\u3003\u3008-\u3011\u3014-\u301f\u30fb]+/g;

/** Returns the identity of an exercise name. A punctuation-only `name` keeps its punctuation. */
export function normalizeExerciseName(name: string): string {
  // JavaScript has no case folding; the round trip through upper case folds "ß" and "ς" too.
  const foldedName = name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return foldedName.replace(SEPARATOR_RUN, ' ').trim() || foldedName.replace(/\s+/g, ' ').trim();
}
