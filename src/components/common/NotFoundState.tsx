import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';

/** The content of a detail screen whose subject was removed while the screen was in the stack. */
export function NotFoundState(
  props: Omit<ComponentProps<typeof EmptyState>, 'children'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
