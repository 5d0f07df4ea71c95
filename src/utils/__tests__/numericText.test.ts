import { appendCharacter, parseNumericText } from '../numericText';

function typeText(characters: string): string {
  return [...characters].reduce(appendCharacter, '');
}

test.each([
  ['82.5', 82.5],
  ['82,5', 82.5],
  ['82,', 82],
  ['', NaN],
])('"%s" parses as %d', (text, expected) => {
  expect(parseNumericText(text)).toBe(expected);
});

test.each([
  ['a leading separator gains a zero', ',5', '0,5'],
  ['a leading zero is dropped', '07', '7'],
  ['a second separator is ignored', '1.2.5', '1.25'],
  ['a third decimal is ignored', '1.255', '1.25'],
  ['a sixth digit is ignored', '123456', '12345'],
])('%s', (_rule, characters, expected) => {
  expect(typeText(characters)).toBe(expected);
});
