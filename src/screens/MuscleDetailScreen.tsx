import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function MuscleDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="MuscleDetail" />
    </Screen>
  );
}
