import { normalizeExerciseName } from '../exerciseName';

describe('normalizeExerciseName', () => {
  it.each([
    ['collapses punctuation and spaces', '  Bench — Press_(Barbell) ', 'bench press barbell'],
    ['folds compatibility characters', 'Ｓｑｕａｔ', 'squat'],
    ['composes accents', 'De\u0301veloppe\u0301', 'développé'],
    ['folds case beyond lower-casing', 'Gesäß', 'gesäss'],
    ['keeps non-Latin letters', 'Жим «лёжа»', 'жим лёжа'],
    ['keeps an emoji-only name', ' 🏋️‍♀️ ', '🏋️‍♀️'],
    ['keeps a punctuation-only name', ' ?! ', '?!'],
    ['returns an empty string for a blank name', ' \t', ''],
  ])('%s', (_rule, name, expected) => {
    expect(normalizeExerciseName(name)).toBe(expected);
  });
});
