import { formatNumber } from './format';
import { roundNumber } from './math';
import { WEIGHT_FRACTION_DIGITS } from './units';

/** The digit count of the largest valid value, 20,000 kcal. */
const MAX_INTEGER_DIGITS = 5;
const SEPARATOR = /[.,]/;

export function getDecimalSeparator(): '.' | ',' {
  return formatNumber(0.5, 1).includes(',') ? ',' : '.';
}

/** Accepts a decimal point or comma. Returns NaN for empty `text`, so that validation rejects it. */
export function parseNumericText(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.'));
}

/** Returns editable text: no grouping, the phone's decimal separator, and empty for null. */
export function toNumericText(value: number | null): string {
  if (value === null) return '';
  return String(roundNumber(value, WEIGHT_FRACTION_DIGITS)).replace('.', getDecimalSeparator());
}

/** Appends a digit or decimal separator, unless the result would be malformed or too long. */
export function appendCharacter(text: string, character: string): string {
  const [integerDigits = '', fractionDigits] = text.split(SEPARATOR);
  if (SEPARATOR.test(character)) {
    return fractionDigits === undefined ? `${integerDigits || '0'}${character}` : text;
  }
  if (text === '0') return character;
  const isFull =
    fractionDigits === undefined
      ? integerDigits.length >= MAX_INTEGER_DIGITS
      : fractionDigits.length >= WEIGHT_FRACTION_DIGITS;
  return isFull ? text : text + character;
}
