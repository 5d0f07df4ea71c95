import { setRegionalFormat } from '@/utils/format';
import { parseLocalTime } from '@dev/testing/builders';

import { formatDayPart } from '../phrases';

beforeAll(() => setRegionalFormat({ locale: 'en-GB', uses24HourClock: true }));

// 14 January 2027 is a Thursday.
test.each([
  ['14T08:00', '14T15:00', 'this afternoon'],
  ['14T08:00', '15T02:00', 'tonight'],
  ['14T08:00', '15T09:00', 'tomorrow morning'],
  ['14T08:00', '16T19:00', 'Saturday evening'],
  ['14T00:15', '14T03:00', 'tonight'],
  ['14T00:15', '15T03:00', 'Thursday night'],
  ['14T00:15', '15T19:00', 'Friday evening'],
])('at %s, %s is "%s"', (now, instant, expectedText) => {
  expect(
    formatDayPart(parseLocalTime(`2027-01-${instant}`), parseLocalTime(`2027-01-${now}`)),
  ).toBe(expectedText);
});
