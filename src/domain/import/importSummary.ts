import { ADJUSTMENTS, type ImportSummary, type UnmatchedExercise } from '@/models/import';
import type { DateRange } from '@/models/time';
import { compareText, groupByKey, mapToRecord } from '@/utils/collections';

import type { ImportedSession } from './sessionNormalizer';

function listUnmatchedExercises(sessions: readonly ImportedSession[]): UnmatchedExercise[] {
  // Spellings that differ only in case or punctuation share the new exercise and its name.
  const names = sessions.flatMap(({ exercises }) => [
    ...new Set(
      exercises.filter(({ status }) => status === 'new').map(({ exercise }) => exercise.name),
    ),
  ]);
  return [...groupByKey(names, (name) => name)]
    .map(([name, uses]) => ({ name, sessionCount: uses.length }))
    .sort(
      (left, right) => right.sessionCount - left.sessionCount || compareText(left.name, right.name),
    );
}

function getDateRange(sessions: readonly ImportedSession[]): DateRange | null {
  const dates = sessions.map(({ session }) => session.localDate).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

/** Totals the `sessions` to write. `excluded` holds what is known of the rest of the file. */
export function summarizeImport(
  sessions: readonly ImportedSession[],
  excluded: Pick<
    ImportSummary,
    'mergedSessionCount' | 'duplicateSessionCount' | 'skippedRowCounts'
  >,
): ImportSummary {
  const summary: ImportSummary = {
    ...excluded,
    sessionCount: sessions.length,
    dateRange: getDateRange(sessions),
    setCount: 0,
    matchedSetCount: 0,
    skippedRowCounts: { ...excluded.skippedRowCounts },
    adjustmentCounts: mapToRecord(ADJUSTMENTS, () => 0),
    unmatchedExercises: listUnmatchedExercises(sessions),
  };
  const { adjustmentCounts } = summary;
  for (const { session, topSets, adjustments, matchedSetCount, tooHeavySetCount } of sessions) {
    for (const { setCount } of topSets) summary.setCount += setCount;
    summary.matchedSetCount += matchedSetCount;
    summary.skippedRowCounts.tooHeavy += tooHeavySetCount;
    for (const adjustment of adjustments) adjustmentCounts[adjustment]++;
    if (session.isStartEstimated) adjustmentCounts.estimatedStart++;
    if (session.isDurationEstimated) adjustmentCounts.estimatedDuration++;
    if (session.loadMethod === 'estimatedRpe') adjustmentCounts.estimatedRpe++;
  }
  return summary;
}
