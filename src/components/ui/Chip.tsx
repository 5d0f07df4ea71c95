import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';

type ChipAppearance = 'unselected' | 'selected' | 'outlined';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws a selected chip as an outline, for a secondary selection such as a supporting muscle. */
  isOutlined?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ChipAppearance, ColorName> = {
  unselected: 'text',
  selected: 'onAccent',
  outlined: 'accent',
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  isOutlined = false,
  icon,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const selectedAppearance = isOutlined ? 'outlined' : 'selected';
  const appearance = isSelected ? selectedAppearance : 'unselected';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, styles[appearance]]}>
        {icon && <Icon name={icon} size="sm" color={LABEL_COLORS[appearance]} />}
        <Text
          variant="label"
          color={LABEL_COLORS[appearance]}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto several lines. Each chip's touch target supplies the vertical gap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
  },
  unselected: { backgroundColor: colors.raised, borderColor: colors.raised },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { borderColor: colors.accent },
  label: { flexShrink: 1 },
});
