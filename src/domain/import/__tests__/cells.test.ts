import { parseDurationSec, parseWeight, truncateText } from '@/domain/import/cells';
import { suggestSearchQuery } from '@/domain/import/searchSuggestion';

it.each([
  ['', 0],
  ['27.5', 27.5],
  ['27,5', 27.5],
  ['2,268', 2.268],
  ['4.0E+01', 40],
  ['４０', 40],
  ['1,035', null],
  ['1.134', 1.134],
  ['1,035.5', 1035.5],
  ['1.035,5', 1035.5],
  ['1\u202f035,5', 1035.5],
  ['1’035', 1035],
  ['1,035,5', null],
  ['0x10', null],
  ['1e999', null],
  ['Infinity', null],
  ['27. Mai', null],
])('reads the weight %j as %s', (text, expected) => {
  expect(parseWeight(text, ',')).toBe(expected);
});

it('does not guess the weight 1.035 in a file with semicolons', () => {
  expect(parseWeight('1.035', ';')).toBeNull();
});

it.each([
  ['55s', 55],
  ['32m', 1920],
  ['21min', 1260],
  ['1h', 3600],
  ['1h\u00a02min', 3720],
  ['234h 29m', 844_140],
  ['4543', 4543],
  ['4,543', 4543],
  ['4,543.00', 4543],
  ['4.543,00', 4543],
  ['1:15:43', 4543],
  ['a while', 0],
])('reads the duration %j as %d seconds', (text, expected) => {
  expect(parseDurationSec(text)).toBe(expected);
});

it('does not cut an emoji in half', () => {
  expect(truncateText('ab💪💪', 4)).toBe('ab…');
});

it('suggests the part of an unmatched name that the catalogue knows', () => {
  expect(suggestSearchQuery('Technogym Leg Press (Yellow)')).toBe('Leg Press');
});
