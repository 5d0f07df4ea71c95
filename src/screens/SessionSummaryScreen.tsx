import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function SessionSummaryScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SessionSummary" />
    </Screen>
  );
}
