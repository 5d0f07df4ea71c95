import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import Toast from 'react-native-root-toast';

import { colors, radii, sizes, spacing, textVariants } from '@/theme/tokens';

const ERROR_DURATION_MS = 5000;
/** Clears the raised Log button and a form's main action. */
const BOTTOM_OFFSET = sizes.logButton + spacing.xxxl;

const BORDER_COLORS = { success: colors.green, info: colors.outline, error: colors.red } as const;

let visibleToast: unknown;

export function showToast(message: string, kind: keyof typeof BORDER_COLORS = 'success'): void {
  if (visibleToast) Toast.hide(visibleToast);
  visibleToast = Toast.show(message, {
    // The library avoids only a keyboard that opens after the toast, and only on iOS.
    position: Keyboard.isVisible() ? spacing.sm : -BOTTOM_OFFSET,
    duration: kind === 'error' ? ERROR_DURATION_MS : Toast.durations.LONG,
    opacity: 1,
    shadow: false,
    containerStyle: [styles.container, { borderColor: BORDER_COLORS[kind] }],
    textStyle: styles.text,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  container: {
    marginHorizontal: spacing.xl,
    backgroundColor: colors.raised,
    borderWidth: sizes.hairline,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { ...textVariants.label, color: colors.text },
});
