import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

export function MedicalNotice(): ReactElement {
  return (
    <Text variant="detail" align="center">
      This is general information, not medical advice. If you feel unwell or are in pain, talk to a
      doctor.
    </Text>
  );
}
