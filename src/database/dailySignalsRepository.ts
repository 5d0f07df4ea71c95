import type { DailySignals } from '@/models/health';
import type { DateRange, LocalDate } from '@/models/time';

import type { Sql } from './connection';
import { insertRows, selectRows, type Table } from './table';

export const DAILY_SIGNALS_TABLE: Table<DailySignals> = {
  name: 'daily_signals',
  primaryKey: ['date'],
  columns: {
    date: 'plain',
    hrvMs: 'plain',
    hrvSeriesId: 'plain',
    sleepMin: 'plain',
    sleepSeriesId: 'plain',
    rhrBpm: 'plain',
    rhrSeriesId: 'plain',
  },
};

export function selectDailySignals(sql: Sql, range: DateRange): Promise<DailySignals[]> {
  return selectRows(sql, DAILY_SIGNALS_TABLE, 'WHERE date BETWEEN ? AND ?', [range.from, range.to]);
}

/** Replaces every row dated `from` or later with `signals`. */
export async function replaceDailySignalsSince(
  sql: Sql,
  from: LocalDate,
  signals: readonly DailySignals[],
): Promise<void> {
  await sql.runAsync('DELETE FROM daily_signals WHERE date >= ?', [from]);
  await insertRows(sql, DAILY_SIGNALS_TABLE, signals);
}
