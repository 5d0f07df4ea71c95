import { AlertDialog } from '@gluestack-ui/themed';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme/tokens';

import { useModalLayer } from './ModalLayer';

interface DialogProps {
  accessibilityLabel: string;
  /** Without it, neither the backdrop nor Android's Back action closes the dialog. */
  onClose?: (() => void) | undefined;
  children: ReactNode;
}

// gluestack's backdrop and content render as bare fragments unless an animation plugin is installed.
export function Dialog({ accessibilityLabel, onClose, children }: DialogProps): ReactElement {
  const { isCovered } = useModalLayer();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <AlertDialog isOpen onClose={onClose}>
      <Pressable accessible={false} aria-hidden onPress={onClose} style={styles.backdrop} />
      <View
        role="alertdialog"
        aria-modal
        aria-hidden={isCovered}
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {children}
      </View>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '90%',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
  },
});
