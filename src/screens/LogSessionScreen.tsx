import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function LogSessionScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="LogSession" />
    </Screen>
  );
}
