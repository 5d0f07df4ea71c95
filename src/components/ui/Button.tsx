import { Spinner } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, type ColorName } from '@/theme/tokens';

import { AccentGradient } from './AccentGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button in view. */
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row, and wraps to its own line when that is too narrow. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'red',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  const Surface = variant === 'primary' ? AccentGradient : View;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[variant === 'primary' && styles.glow, isFlexible && styles.flexible]}
    >
      <Surface style={[styles.surface, styles[variant]]}>
        {isBusy && <Spinner color={colors[color]} aria-label="Working" />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <Text
          variant={variant === 'primary' ? 'button' : 'label'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Surface>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Omits the round background, for use inside a card. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled,
  isPlain = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.iconButton, !isPlain && styles.iconButtonSurface]}
    >
      <Icon name={icon} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  glow: { borderRadius: radii.card, boxShadow: shadows.accentGlow },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { minHeight: sizes.primaryButton, borderRadius: radii.card },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.redTint },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.none,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconButtonSurface: { backgroundColor: colors.card },
});
