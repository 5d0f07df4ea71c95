import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';
import { useIsCompact } from './useIsCompact';

interface RatingScaleProps {
  label: string;
  /** The description of each rating, starting at 1. */
  descriptions: readonly string[];
  value: number | null;
  onChange: (value: number) => void;
}

export function RatingScale({
  label,
  descriptions,
  value,
  onChange,
}: RatingScaleProps): ReactElement {
  const isCompact = useIsCompact();
  const Container = isCompact ? Stack : Row;
  const Heading = isCompact ? Row : Stack;
  return (
    <Container gap="xs">
      <Heading style={!isCompact && styles.heading}>
        <Text variant="label">{label}</Text>
        <Text variant="detail">{value === null ? 'Optional' : descriptions[value - 1]}</Text>
      </Heading>
      <Row role="radiogroup" aria-label={label} gap="xs" isFlexible={!isCompact}>
        {descriptions.map((description, index) => {
          const rating = index + 1;
          const isSelected = rating === value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={`${label} ${rating}, ${description}`}
              aria-checked={isSelected}
              style={[styles.step, isSelected && styles.selected]}
              onPress={() => {
                playSelectionHaptic();
                onChange(rating);
              }}
            >
              <Text
                variant="rowTitle"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {rating}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  heading: { width: spacing.xxxl + spacing.xl },
  step: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
