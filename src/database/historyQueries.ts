import type { HistoryCursor, HistoryFilter, SessionListItem } from '@/models/history';
import type { MuscleRoles } from '@/models/muscle';
import { DAY_MS, toDayNumber } from '@/utils/time';

import type { Sql, SqlValue } from './connection';
import { createContainsPattern } from './globPattern';
import { NO_LATER_RECORD } from './recordQueries';

/** One word of a search, with the exercises that it matches. */
export interface SearchTerm {
  word: string;
  exerciseIds: string[];
}

interface SessionListQuery extends Omit<HistoryFilter, 'query'> {
  terms: readonly SearchTerm[];
  cursor: HistoryCursor | undefined;
  limit: number;
}

interface Condition {
  source: string;
  params: SqlValue[];
}

interface SessionListRow extends Omit<
  SessionListItem,
  'muscles' | 'isDurationEstimated' | 'hasRecord'
> {
  muscles: string;
  isDurationEstimated: 0 | 1;
  hasRecord: 0 | 1;
}

function buildTermCondition({ word, exerciseIds }: SearchTerm): Condition {
  const pattern = createContainsPattern(word);
  const textMatch = 'name GLOB ? OR notes GLOB ?';
  if (exerciseIds.length === 0) return { source: textMatch, params: [pattern, pattern] };
  // The list of logged exercises is built once, so an exercise without sets costs no seek per session.
  return {
    source: `${textMatch} OR EXISTS (
      SELECT 1 FROM top_sets INDEXED BY top_sets_by_exercise
      WHERE sessionStart = sessions.start AND sessionId = sessions.id AND exerciseId IN (
        SELECT value FROM json_each(?)
        WHERE EXISTS (SELECT 1 FROM top_sets WHERE exerciseId = value)))`,
    params: [pattern, pattern, JSON.stringify(exerciseIds)],
  };
}

/** The cursor or, on the first page, an instant later than the end of `lastDate` in every zone. */
function getUpperBound({ cursor, lastDate }: SessionListQuery): HistoryCursor {
  if (cursor) return cursor;
  return {
    start: lastDate ? (toDayNumber(lastDate) + 2) * DAY_MS : Number.MAX_SAFE_INTEGER,
    id: '',
  };
}

function buildConditions(query: SessionListQuery): Condition[] {
  const { start, id } = getUpperBound(query);
  const conditions: Condition[] = [{ source: '(start, id) < (?, ?)', params: [start, id] }];
  if (query.lastDate) conditions.push({ source: 'localDate <= ?', params: [query.lastDate] });
  if (query.activityType) {
    conditions.push({ source: 'activityType = ?', params: [query.activityType] });
  }
  // SQLite tests subqueries in written order, and fewer exercises reject a session sooner.
  const terms = [...query.terms].sort(
    (left, right) => left.exerciseIds.length - right.exerciseIds.length,
  );
  return [...conditions, ...terms.map(buildTermCondition)];
}

/** Returns the sessions that sort after `query.cursor`, by descending start and id. */
export async function selectSessionList(
  sql: Sql,
  query: SessionListQuery,
): Promise<SessionListItem[]> {
  const conditions = buildConditions(query);
  const rows = await sql.getAllAsync<SessionListRow>(
    `SELECT id, activityType, sport, name, start, localDate, durationMin, isDurationEstimated,
       rpe, avgHr, load, muscles,
       EXISTS (SELECT 1 FROM top_sets AS entry
         WHERE entry.sessionId = sessions.id AND entry.isPR = 1 AND ${NO_LATER_RECORD}) AS hasRecord
     FROM sessions INDEXED BY sessions_by_start
     WHERE ${conditions.map(({ source }) => `(${source})`).join(' AND ')}
     ORDER BY start DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({ params }) => params), query.limit],
  );
  return rows.map((row) => ({
    ...row,
    muscles: JSON.parse(row.muscles) as MuscleRoles,
    isDurationEstimated: row.isDurationEstimated === 1,
    hasRecord: row.hasRecord === 1,
  }));
}
