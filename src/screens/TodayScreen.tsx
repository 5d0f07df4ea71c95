import type { ReactElement } from 'react';

import { TabHeader } from '@/components/common/TabHeader';
import { Screen } from '@/components/ui';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Today" />
    </Screen>
  );
}
