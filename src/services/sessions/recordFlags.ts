import type { Sql } from '@/database/connection';
import { selectRecordCandidates, toggleRecordFlags } from '@/database/topSetRepository';
import { findRecordSets } from '@/domain/training/records';
import type { Interval } from '@/models/time';

const WHOLE_HISTORY: Interval = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

/** Recomputes the PR flags of `exerciseIds` after a change to sessions that start in `changed`. */
export async function updateRecordFlags(
  sql: Sql,
  exerciseIds: readonly string[],
  changed: Interval = WHOLE_HISTORY,
): Promise<void> {
  if (exerciseIds.length === 0) return;
  const candidates = await selectRecordCandidates(sql, [...new Set(exerciseIds)], changed);
  const recordSets = findRecordSets(candidates);
  await toggleRecordFlags(
    sql,
    candidates.filter((candidate) => recordSets.has(candidate) !== Boolean(candidate.isPR)),
  );
}
