import type { Sql } from '@/database/connection';
import { selectSessionList, type SearchTerm } from '@/database/historyQueries';
import { findFirstSessionDate, selectSessionOverviews } from '@/database/sessionRepository';
import { searchExercises } from '@/domain/exercises/exerciseSearch';
import { buildWeeklyRecap, shiftWeek } from '@/domain/history/weeklyRecap';
import type { HistoryCursor, HistoryFilter, HistoryPage, WeeklyRecap } from '@/models/history';
import { getWeekRange, toLocalDate } from '@/utils/time';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';
import { readReadinessDays } from './readinessDays';

export const HISTORY_PAGE_SIZE = 20;

interface HistoryPageOptions extends HistoryFilter {
  /** The previous page's `nextCursor`. */
  cursor?: HistoryCursor;
  limit?: number;
}

async function readSearchTerms(sql: Sql, query: string): Promise<SearchTerm[]> {
  const words = query.split(/\s+/).filter((word) => word !== '');
  if (words.length === 0) return [];
  const index = await readExerciseIndex(sql);
  return words.map((word) => ({
    word,
    exerciseIds: searchExercises(index, word, []).map((exercise) => exercise.id),
  }));
}

export function loadHistoryPage(
  context: ServiceContext,
  { query = '', limit = HISTORY_PAGE_SIZE, cursor, ...filter }: HistoryPageOptions = {},
): Promise<HistoryPage> {
  return context.database.read(async (sql) => {
    const terms = await readSearchTerms(sql, query);
    // One extra row shows whether another page exists.
    const rows = await selectSessionList(sql, { ...filter, terms, cursor, limit: limit + 1 });
    const sessions = rows.slice(0, limit);
    const lastSession = rows.length > limit ? sessions.at(-1) : undefined;
    return {
      sessions,
      nextCursor: lastSession ? { start: lastSession.start, id: lastSession.id } : null,
    };
  });
}

/** `weekOffset` is 0 for the current week and negative for earlier ones. */
export function loadWeeklyRecap(context: ServiceContext, weekOffset = 0): Promise<WeeklyRecap> {
  return context.database.read(async (sql) => {
    const today = toLocalDate(context.getNow());
    const week = shiftWeek(getWeekRange(today), weekOffset);
    const scoredRange = { from: week.from, to: week.to < today ? week.to : today };
    return buildWeeklyRecap({
      week,
      today,
      sessions: await selectSessionOverviews(sql, { from: shiftWeek(week, -1).from, to: week.to }),
      readinessDays: await readReadinessDays(sql, scoredRange, today),
      firstSessionDate: await findFirstSessionDate(sql),
    });
  });
}
