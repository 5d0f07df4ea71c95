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

interface ListSectionProps {
  title: string;
  footnote?: string;
  /** One element per row. */
  children: ReactNode;
}

/** A card of rows under a heading. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  return (
    <Stack>
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
      {footnote && (
        <Text variant="detail" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
