import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, COLUMN_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap="none"
      align="stretch"
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COLUMN_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.card, borderRadius: radii.button },
  // The border insets the highlight while the whole track height stays tappable.
  segment: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: spacing.xs,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.raised },
});
