import { createExerciseIndex } from '../exerciseIndex';
import { searchExercises } from '../exerciseSearch';
import { createCustomExercise } from './createCustomExercise';

const index = createExerciseIndex(
  [createCustomExercise({ name: 'Atlas stone 🪨' })],
  [{ normalizedName: 'kreuzheben', exerciseId: 'deadlift' }],
);

function searchIds(query: string, recentIds: string[] = []): string[] {
  return searchExercises(index, query, recentIds).map(({ id }) => id);
}

describe('searchExercises', () => {
  it.each([
    ['word prefixes in any order', 'pre ben', 'bench-press'],
    ['a catalogue alias', 'milit', 'overhead-press'],
    ['a complete user alias', 'Kreuzheben', 'deadlift'],
    ['muscle and equipment labels', 'hamstr barb', 'good-morning'],
    ['an abbreviation', 'db inc', 'incline-dumbbell-press'],
    ['a compound word typed without a space', 'pullu', 'pull-up'],
    ['a custom exercise', 'atl', 'custom-1'],
    ['an emoji', '🪨', 'custom-1'],
  ])('matches %s', (_rule, query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it('does not match inside a word', () => {
    expect(searchIds('ench')).toEqual([]);
  });

  it('requires every word to match', () => {
    expect(searchIds('bench calves')).toEqual([]);
  });

  it('ranks the exercise that the query resolves to first', () => {
    expect(searchIds('romanian deadlift dumbbell')[0]).toBe('dumbbell-romanian-deadlift');
  });

  it('ranks a whole word above a word prefix', () => {
    expect(searchIds('row')[0]).toBe('barbell-row');
  });

  it('ranks the start of a name above a later word', () => {
    expect(searchIds('later')[0]).toBe('lateral-raise');
  });

  it('ranks a name match above a muscle match', () => {
    const ids = searchIds('chest').filter((id) => ['push-up', 'chest-dip'].includes(id));
    expect(ids).toEqual(['chest-dip', 'push-up']);
  });

  it('ranks matching recent exercises first, in the given order', () => {
    const ids = searchIds('squat', ['hack-squat', 'deadlift', 'front-squat']);
    expect(ids.slice(0, 3)).toEqual(['hack-squat', 'front-squat', 'back-squat']);
  });

  it('lists recent exercises, then the rest alphabetically, for an empty query', () => {
    const ids = searchIds(' ', ['yoga', 'deadlift']);
    expect(ids.slice(0, 4)).toEqual(['yoga', 'deadlift', 'ab-wheel', 'air-bike']);
  });

  it('lists each exercise once despite repeated and unknown recent ids', () => {
    expect(searchIds('', ['yoga', 'yoga', 'deleted'])).toHaveLength(index.exercises.length);
  });
});
