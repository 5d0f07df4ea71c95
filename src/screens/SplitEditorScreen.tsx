import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function SplitEditorScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SplitEditor" />
    </Screen>
  );
}
