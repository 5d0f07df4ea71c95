import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme/tokens';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  /** One element per row. */
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Text variant="caption" role="heading" style={styles.text}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
      {footnote && (
        <Text variant="detail" style={styles.text}>
          {footnote}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
});
