import { SIGNAL_KINDS, type Sample, type SignalKind } from '@/models/health';

import type { Sql } from './connection';
import { selectRows, upsertRows, type Table } from './table';

export const SAMPLES_TABLE: Table<Sample> = {
  name: 'samples',
  primaryKey: ['kind', 'id'],
  columns: {
    kind: 'plain',
    id: 'plain',
    start: 'plain',
    end: 'plain',
    value: 'plain',
    source: 'plain',
    sleepStage: 'plain',
    hrvMetric: 'plain',
    utcOffsetMin: 'plain',
    localDate: 'plain',
  },
};

/** Returns the samples of `kinds` that start at or after `from`. */
export function selectSamplesSince(
  sql: Sql,
  from: number,
  kinds: readonly SignalKind[] = SIGNAL_KINDS,
): Promise<Sample[]> {
  return selectRows(
    sql,
    SAMPLES_TABLE,
    'WHERE kind IN (SELECT value FROM json_each(?)) AND start >= ?',
    [JSON.stringify(kinds), from],
  );
}

export function upsertSamples(sql: Sql, samples: readonly Sample[]): Promise<void> {
  return upsertRows(sql, SAMPLES_TABLE, samples);
}

export async function deleteSamples(
  sql: Sql,
  kind: SignalKind,
  sampleIds: readonly string[],
): Promise<void> {
  if (sampleIds.length === 0) return;
  await sql.runAsync(
    'DELETE FROM samples WHERE kind = ? AND id IN (SELECT value FROM json_each(?))',
    [kind, JSON.stringify(sampleIds)],
  );
}
