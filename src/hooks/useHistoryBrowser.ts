import { useCallback, useMemo, useState } from 'react';

import type { ActivityType } from '@/models/activity';
import type { WeeklyRecap } from '@/models/history';
import type { ExerciseBest } from '@/models/records';
import type { ServiceContext } from '@/services/context';
import { loadWeeklyRecap } from '@/services/history';
import { loadExerciseBests } from '@/services/records';

import { useHistoryPages, type HistoryPages } from './useHistoryPages';
import { useScreenData, type ScreenData } from './useScreenData';

export interface HistorySelection {
  view: 'sessions' | 'records';
  /** 0 for the current week, negative for earlier ones. */
  weekOffset: number;
  activityType: ActivityType | undefined;
  /** Null while the search field is closed. */
  query: string | null;
}

export interface HistoryBrowser {
  selection: HistorySelection;
  updateSelection: (changes: Partial<HistorySelection>) => void;
  recap: ScreenData<WeeklyRecap>;
  pages: HistoryPages;
  /** Loaded only in the `records` view. */
  bests: ScreenData<ExerciseBest[] | undefined>;
}

const INITIAL_SELECTION: HistorySelection = {
  view: 'sessions',
  weekOffset: 0,
  activityType: undefined,
  query: null,
};

/** The History tab's selection and data. The list starts at the recap's week, except in a search. */
export function useHistoryBrowser(): HistoryBrowser {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { view, weekOffset, activityType, query } = selection;

  const recap = useScreenData(
    useCallback((context: ServiceContext) => loadWeeklyRecap(context, weekOffset), [weekOffset]),
  );

  const isPastWeek = recap.data !== undefined && recap.data.week.to < recap.data.today;
  const lastDate = isPastWeek && query === null ? recap.data?.week.to : undefined;
  const sessionQuery = (view === 'sessions' && query) || '';
  const pages = useHistoryPages(
    useMemo(
      () => ({ query: sessionQuery, activityType, lastDate }),
      [sessionQuery, activityType, lastDate],
    ),
  );

  const bests = useScreenData(
    useCallback(
      async (context: ServiceContext) =>
        view === 'records' ? loadExerciseBests(context, query ?? '') : undefined,
      [view, query],
    ),
  );

  const updateSelection = useCallback(
    (changes: Partial<HistorySelection>) => setSelection((current) => ({ ...current, ...changes })),
    [],
  );

  return { selection, updateSelection, recap, pages, bests };
}
