import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function SessionDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SessionDetail" />
    </Screen>
  );
}
