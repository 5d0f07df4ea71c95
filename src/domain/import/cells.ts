import type { WeightUnit } from '@/models/settings';

const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,\s]\d{3})+$/;
/** "1,035.5", "1.035,5", "1 035" or "1'035": the forms in which a separator is no decimal mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2})(?:,(\d{3}\.\d+)|\.(\d{3},\d+)|[\s'’](\d{3}(?:[.,]\d+)?))$/;
/** "1,035" and "1.035" are plausible weights both as a decimal and as a thousand. */
const AMBIGUOUS_WEIGHT = /^1[.,]\d{3}$/;
const CLOCK_DURATION = /^(?:(\d+):)?(\d+):(\d{2})$/;
const UNIT_DURATION = /^(?:(\d+) ?h)? ?(?:(\d+) ?m(?:in)?)? ?(?:(\d+) ?s)?$/i;
const NON_ASCII = /[^ -~]/;
const FULL_WIDTH_DIGIT = /[\uff10-\uff19]/;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

const UNITS_BY_KEYWORD = new Map<string, WeightUnit>([
  ['kg', 'kg'],
  ['kgs', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);

/** Reduces a column name, month or keyword to lowercase ASCII letters and digits. */
export function foldKeyword(text: string): string {
  // This runs on every row, and normalisation crosses into native code on Hermes.
  const decomposedText = NON_ASCII.test(text) ? text.normalize('NFKD').replace(/ı/g, 'i') : text;
  return decomposedText.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Accepts either decimal mark. Returns 0 for an empty cell and null for one that is no number. */
export function parseNumber(text: string): number | null {
  if (text === '') return 0;
  if (!DECIMAL_NUMBER.test(text)) {
    if (FULL_WIDTH_DIGIT.test(text)) return parseNumber(text.normalize('NFKC'));
    const digitGroups = GROUPED_NUMBER.exec(text)?.slice(1);
    return digitGroups ? parseNumber(digitGroups.join('')) : null;
  }
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns null for an ambiguous weight. Locales that group by points never delimit by commas. */
export function parseWeight(text: string, delimiter: string): number | null {
  const isAmbiguous = AMBIGUOUS_WEIGHT.test(text) && (text.includes(',') || delimiter !== ',');
  return isAmbiguous ? null : parseNumber(text);
}

export function parseWeightUnit(text: string): WeightUnit | undefined {
  return UNITS_BY_KEYWORD.get(foldKeyword(text));
}

/** Parses `4543`, `4,543`, `1:15:43` or `1h 15min`. Returns 0 for anything else. */
export function parseDurationSec(text: string): number {
  if (GROUPED_INTEGER.test(text)) return Number(text.replace(/\D/g, ''));
  const plainSeconds = parseNumber(text);
  if (plainSeconds !== null) return plainSeconds;
  const match = CLOCK_DURATION.exec(text) ?? UNIT_DURATION.exec(text.replace(/\s+/g, ' '));
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

/** Composes accents and removes control characters other than tabs and line breaks. */
export function cleanNote(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').normalize('NFC').trim();
}

/** Like `cleanNote`, and puts `text` on one line with single spaces. */
export function cleanName(text: string): string {
  return cleanNote(text).replace(/\s+/g, ' ');
}

/** Cuts `text` to `maxLength` code units, ellipsis included, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
