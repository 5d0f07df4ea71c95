import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function CustomExercisesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CustomExercises" />
    </Screen>
  );
}
