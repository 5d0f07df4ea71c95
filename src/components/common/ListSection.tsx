import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme/tokens';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="caption" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

/** A card of rows under a heading. */
export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack>
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
