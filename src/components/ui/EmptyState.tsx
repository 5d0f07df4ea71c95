import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  /** An icon name, or a drawing to show in its place. */
  illustration: IconName | ReactElement;
  tone?: Tone;
  title: string;
  /** Says what fills the screen. */
  message: string;
  /** The buttons that do so. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card gap="lg" style={styles.card}>
      <Stack align="center" gap="lg">
        {typeof illustration === 'string' ? (
          <Stack style={[styles.iconCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Icon name={illustration} size="xl" color={tone} />
          </Stack>
        ) : (
          illustration
        )}
        <Stack gap="xs">
          <Text variant="cardTitle" align="center" role="heading">
            {title}
          </Text>
          <Text align="center">{message}</Text>
        </Stack>
      </Stack>
      {children && <Stack gap="sm">{children}</Stack>}
    </Card>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState illustration="alert-circle-outline" tone="red" title={title} message={message}>
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  iconCircle: { padding: spacing.lg, borderRadius: radii.full },
});
