import {
  formatDuration,
  formatNumber,
  formatRelativeDate,
  formatSigned,
  formatTime,
  formatWeight,
  setRegionalFormat,
} from '@/utils/format';
import { toKilograms } from '@/utils/units';
import { parseLocalTime, TODAY } from '@dev/testing/builders';

const EVENING = parseLocalTime(`${TODAY}T17:30`);

beforeEach(() => setRegionalFormat({ locale: 'en-GB', uses24HourClock: true }));

test('45 lb reads back as 45 lb', () => {
  expect(formatWeight(toKilograms(45, 'lb'), 'lb')).toBe('45 lb');
});

test('times follow the phone’s clock preference', () => {
  setRegionalFormat({ locale: 'en-US', uses24HourClock: false });
  expect(formatTime(EVENING)).toMatch(/^5:30\sPM$/);
});

test('a record’s own offset gives the time at which it happened locally', () => {
  expect(formatTime(EVENING, -300)).toBe('11:30');
});

test('numbers follow the phone’s locale', () => {
  setRegionalFormat({ locale: 'de-DE', uses24HourClock: true });
  expect(formatNumber(2250.5, 1)).toBe('2.250,5');
});

test('a value that rounds to zero has no sign', () => {
  expect(formatSigned(-0.2)).toBe('0');
});

test.each([
  [45, '45 min'],
  [119.6, '2 h'],
  [422, '7 h 02 min'],
])('%d minutes is "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test('a date of another year shows its year', () => {
  expect(formatRelativeDate('2026-12-30', TODAY)).toBe('30 Dec 2026');
});
