import type { ReactElement } from 'react';

import { TabHeader } from '@/components/common/TabHeader';
import { Screen } from '@/components/ui';

export function HistoryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="History" />
    </Screen>
  );
}
