import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const isCompact = useIsCompact();
  if (!isOpen) return null;
  return (
    <Dialog accessibilityLabel={title} onClose={isBusy ? undefined : onCancel}>
      <ScrollView
        contentContainerStyle={[styles.content, isCompact && styles.compact]}
        alwaysBounceVertical={false}
      >
        <Stack gap="sm">
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text>{message}</Text>
        </Stack>
        {children}
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        </Stack>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, gap: spacing.lg },
  compact: { padding: spacing.lg, gap: spacing.md },
});
