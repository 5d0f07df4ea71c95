import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SESSION_LIMITS } from '@/models/session';
import { addAlpha, colors, FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

import { IconButton } from './Button';
import { CardHeader } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createAdjustableProps } from './adjustableProps';
import { playSelectionHaptic } from './haptics';
import { useIsCompact } from './useIsCompact';

interface EffortScaleProps {
  value: number | null;
  onChange: (rpe: number) => void;
  /** Makes the rating optional by offering a button that removes it. */
  onClear?: () => void;
}

const LABEL = 'Session effort';
/** Indexed by RPE − 1. */
const DESCRIPTIONS = [
  'Very easy',
  'Easy',
  'Light',
  'Moderate',
  'Steady',
  'Challenging',
  'Hard',
  'Very hard',
  'Near limit',
  'All out',
];

const { min: MIN_RPE, max: MAX_RPE } = SESSION_LIMITS.rpe;

/** The RPE row with its heading. Screen readers get one adjustable control, not ten buttons. */
export function EffortScale({ value, onChange, onClear }: EffortScaleProps): ReactElement {
  const isCompact = useIsCompact();
  const valueText = value === null ? 'Not rated' : `RPE ${value} · ${DESCRIPTIONS[value - 1]}`;

  function selectRpe(rpe: number): void {
    playSelectionHaptic();
    onChange(rpe);
  }

  function stepRpe(direction: 1 | -1): void {
    selectRpe(clampNumber((value ?? 0) + direction, MIN_RPE, MAX_RPE));
  }

  return (
    <Stack gap="md">
      <CardHeader caption={LABEL}>
        <Row gap="none">
          <Text variant="label" color={value === null ? 'textSecondary' : 'text'}>
            {valueText}
          </Text>
          {onClear && value !== null && (
            <Stack style={styles.clearButton}>
              <IconButton
                icon="close-circle-outline"
                accessibilityLabel="Clear effort"
                isPlain
                onPress={onClear}
              />
            </Stack>
          )}
        </Row>
      </CardHeader>
      <Row
        {...createAdjustableProps(stepRpe)}
        aria-label={LABEL}
        aria-valuemin={MIN_RPE}
        aria-valuemax={MAX_RPE}
        aria-valuenow={value ?? undefined}
        aria-valuetext={valueText}

        gap="xs"
        isWrapping={isCompact}
      >
        {DESCRIPTIONS.map((description, index) => {
          const rpe = index + 1;
          return (
            <Touchable
              key={description}
              role="none"
              accessible={false}
              importantForAccessibility="no"
              onPress={() => selectRpe(rpe)}
              style={[
                styles.step,
                isCompact && styles.wrappedStep,
                rpe < (value ?? 0) && styles.filled,
                rpe === value && styles.selected,
              ]}
            >
              <Text
                variant="label"
                color={rpe === value ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {rpe}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so the heading keeps its height.
  clearButton: { marginVertical: -spacing.lg, marginRight: -spacing.md },
  step: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bar,
    backgroundColor: colors.raised,
  },
  // Five steps fit on a line, because ten would be narrower than a thumb.
  wrappedStep: { flexBasis: '17%' },
  filled: { backgroundColor: addAlpha(colors.accent, 0.22) },
  selected: { backgroundColor: colors.accent },
});
