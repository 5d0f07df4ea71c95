import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { PrivacyPoints } from '@/components/health/PrivacyPoints';
import { PrivacyPolicy } from '@/components/health/PrivacyPolicy';
import { Screen } from '@/components/ui';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <PrivacyPoints />
      <PrivacyPolicy />
    </Screen>
  );
}
