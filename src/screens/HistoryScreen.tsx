import type { ReactElement } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { HistorySearchBar } from '@/components/history/HistorySearchBar';
import { Screen } from '@/components/ui';
import { useHistoryBrowser } from '@/hooks/useHistoryBrowser';

export function HistoryScreen(): ReactElement {
  const browser = useHistoryBrowser();
  return (
    <Screen
      isScrollable={false}
      isAboveTabBar
      header={browser.selection.query !== null && <HistorySearchBar {...browser} />}
    >
      <HistoryList browser={browser} />
    </Screen>
  );
}
