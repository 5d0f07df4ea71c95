import type { SplitDay } from '@/models/split';

import { insertDay, reuseDayIds } from '../splitEditing';

function buildDay(id: string, name = id): SplitDay {
  return { id, name, muscles: ['chest'] };
}

test('a new day takes the id of a known day of the same name, in any case', () => {
  const days = reuseDayIds(
    [buildDay('new-1', 'Arms'), buildDay('new-2', 'Legs')],
    [buildDay('stored', 'legs')],
  );

  expect(days.map(({ id }) => id)).toEqual(['new-1', 'stored']);
});

test('two days of one name never share an id', () => {
  const days = reuseDayIds(
    [buildDay('new-1', 'Legs'), buildDay('new-2', 'Legs')],
    [buildDay('stored', 'Legs')],
  );

  expect(days.map(({ id }) => id)).toEqual(['stored', 'new-2']);
});

test('placing an existing day moves it', () => {
  const days = ['a', 'b', 'c'].map((id) => buildDay(id));

  expect(insertDay(days, buildDay('a'), 2).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});
