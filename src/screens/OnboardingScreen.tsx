import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Onboarding" />
    </Screen>
  );
}
