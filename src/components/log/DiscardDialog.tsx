import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog } from '@/components/ui';
import type { SessionExit } from '@/hooks/useSessionExit';
import { spacing } from '@/theme/tokens';

interface DiscardDialogProps {
  exit: SessionExit;
  isEditing: boolean;
}

export function DiscardDialog({ exit, isEditing }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={exit.isConfirmingExit}
      title={isEditing ? 'Discard your changes?' : 'Discard this session?'}
      message={
        isEditing
          ? 'The session will stay as it was.'
          : 'It hasn’t been saved. Keep it as a draft to finish it later.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={exit.discardDraftAndExit}
      onCancel={exit.cancelExit}
    >
      {!isEditing && (
        <View style={styles.extraAction}>
          <Button label="Keep as draft" variant="secondary" onPress={exit.keepDraftAndExit} />
        </View>
      )}
    </ConfirmDialog>
  );
}

// Matches the gap between the dialog's own buttons.
const styles = StyleSheet.create({ extraAction: { marginBottom: -spacing.sm } });
