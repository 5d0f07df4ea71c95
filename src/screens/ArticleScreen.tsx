import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function ArticleScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Article" />
    </Screen>
  );
}
