import type { CheckIn } from '@/models/checkIn';
import type { DateRange } from '@/models/time';

import type { Sql } from './connection';
import { selectRows, upsertRows, type Table } from './table';

export const CHECK_INS_TABLE: Table<CheckIn> = {
  name: 'check_ins',
  primaryKey: ['date'],
  columns: {
    date: 'plain',
    feel: 'plain',
    soreness: 'plain',
    stress: 'plain',
    sleepMin: 'plain',
    isSick: 'boolean',
    flaggedMuscles: 'json',
    createdAt: 'plain',
  },
};

export function selectCheckIns(sql: Sql, range: DateRange): Promise<CheckIn[]> {
  return selectRows(sql, CHECK_INS_TABLE, 'WHERE date BETWEEN ? AND ?', [range.from, range.to]);
}

export function upsertCheckIns(sql: Sql, checkIns: readonly CheckIn[]): Promise<void> {
  return upsertRows(sql, CHECK_INS_TABLE, checkIns);
}
