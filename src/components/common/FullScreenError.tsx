import type { ComponentProps, ReactElement } from 'react';

import { ErrorState, Screen, Stack } from '@/components/ui';

export function FullScreenError(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <Screen>
      <Stack isFlexible justify="center">
        <ErrorState {...props} />
      </Stack>
    </Screen>
  );
}
