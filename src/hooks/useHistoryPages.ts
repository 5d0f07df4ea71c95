import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import type { HistoryFilter, HistoryPage } from '@/models/history';
import type { ServiceContext } from '@/services/context';
import { HISTORY_PAGE_SIZE, loadHistoryPage } from '@/services/history';
import { describeError } from '@/utils/errors';

import { useAppContext } from './useAppContext';
import { useScreenData, type ScreenData } from './useScreenData';

interface FilteredPage extends HistoryPage {
  filter: HistoryFilter;
}

export interface HistoryPages extends ScreenData<HistoryPage> {
  loadNextPage: () => Promise<void>;
}

/**
 * Returns the sessions loaded so far for `filter`, which must have a stable identity. A reload
 * reads as many as were loaded, so that the list keeps its length and scroll position.
 */
export function useHistoryPages(filter: HistoryFilter): HistoryPages {
  const context = useAppContext();
  const loadedCountRef = useRef({ filter, sessionCount: HISTORY_PAGE_SIZE });
  const loadFirstPage = useCallback(
    async (serviceContext: ServiceContext): Promise<FilteredPage> => {
      const loaded = loadedCountRef.current;
      const limit = loaded.filter === filter ? loaded.sessionCount : HISTORY_PAGE_SIZE;
      return { ...(await loadHistoryPage(serviceContext, { ...filter, limit })), filter };
    },
    [filter],
  );
  const state = useScreenData(loadFirstPage);
  const firstPage = state.data;
  // Later pages extend one `firstPage`, and are dropped when a reload replaces it.
  const [extended, setExtended] = useState<{ firstPage: FilteredPage; page: HistoryPage }>();
  const page = extended && extended.firstPage === firstPage ? extended.page : firstPage;

  async function loadNextPage(): Promise<void> {
    if (firstPage?.filter !== filter || !page?.nextCursor) return;
    try {
      const nextPage = await loadHistoryPage(context, { ...filter, cursor: page.nextCursor });
      const sessions = [...page.sessions, ...nextPage.sessions];
      // One page more than is shown, so that new sessions push none off the end.
      loadedCountRef.current = { filter, sessionCount: sessions.length + HISTORY_PAGE_SIZE };
      setExtended({ firstPage, page: { ...nextPage, sessions } });
    } catch (error) {
      showToast(describeError(error, 'Older sessions couldn’t be read.'), 'error');
    }
  }

  return { ...state, data: page, loadNextPage };
}
