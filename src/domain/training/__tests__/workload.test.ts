import { calculateLoadState } from '@/domain/training/workload';

const DAY_NUMBER = 1000;

function getLoadState(loadsByDaysAgo) {
  return calculateLoadState(
    new Map(Object.entries(loadsByDaysAgo).map(([daysAgo, load]) => [DAY_NUMBER - daysAgo, load])),
    DAY_NUMBER,
  );
}

test('acute load is the 7 days that end the day before', () => {
  expect(getLoadState({ 0: 1000, 1: 100, 7: 20, 8: 3 }).acute).toBe(120);
});

test('chronic load is the weekly average of the 28 days that end the day before', () => {
  expect(getLoadState({ 0: 1000, 2: 400, 28: 400, 29: 5000 })).toMatchObject({
    chronic: 200,
    acwr: 2,
  });
});

test('a short history divides by its own length', () => {
  expect(getLoadState({ 1: 300, 14: 300 })).toMatchObject({ chronic: 300, acwr: 1 });
});

test('the ratio is null with 13 days of history', () => {
  expect(getLoadState({ 1: 300, 13: 300 }).acwr).toBeNull();
});

test('a gap of 28 days restarts the history', () => {
  expect(getLoadState({ 3: 300, 31: 300 })).toMatchObject({ historyDays: 3, acwr: null });
});

test('a gap of 27 days does not restart the history', () => {
  expect(getLoadState({ 3: 300, 30: 300 }).acwr).toBe(4);
});

test('the ratio is null when the chronic window is empty', () => {
  expect(getLoadState({ 30: 300 })).toMatchObject({ chronic: 0, acwr: null });
});
