import type { ReactElement } from 'react';

import { TabHeader } from '@/components/common/TabHeader';
import { Screen } from '@/components/ui';

export function TrendsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Trends" />
    </Screen>
  );
}
