import { MINUTE_MS } from '@/utils/time';

import { describeTimeUntilReady, formatShare } from '../muscleText';

test.each([
  [25, 'Ready in 25 min'],
  [60, 'Ready in 1 h'],
  [31 * 60 + 20, 'Ready in 31 h'],
])('%i minutes until ready read "%s"', (minutes, expected) => {
  expect(describeTimeUntilReady(minutes * MINUTE_MS, 0)).toBe(expected);
});

test('a small share is not shown as none', () => {
  expect([0, 0.002, 0.126].map(formatShare)).toEqual(['0%', '<1%', '13%']);
});
