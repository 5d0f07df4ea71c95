// Imported by path: the locale index would bundle about 100 languages.
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { tr } from 'date-fns/locale/tr';

import { foldKeyword } from './cells';

const LOCALES = [enUS, de, fr, es, it, pt, nl, tr];
const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;

/** Abbreviations that phones and spreadsheets write, but date-fns does not. */
const EXTRA_MONTHS = [
  ['sept', 9],
  ['mrz', 3],
] as const;

let monthsByName: Map<string, number> | undefined;

/** No name means two different months in these languages, so one table serves them all. */
function indexMonthNames(): Map<string, number> {
  const months = new Map<string, number>(EXTRA_MONTHS);
  for (const { localize } of LOCALES) {
    for (const monthIndex of MONTH_INDEXES) {
      for (const width of ['abbreviated', 'wide'] as const) {
        months.set(foldKeyword(localize.month(monthIndex, { width })), monthIndex + 1);
      }
    }
  }
  return months;
}

/** Returns the month, from 1 to 12, of a full or abbreviated `name`. */
export function findMonthByName(name: string): number | undefined {
  monthsByName ??= indexMonthNames();
  return monthsByName.get(foldKeyword(name));
}
