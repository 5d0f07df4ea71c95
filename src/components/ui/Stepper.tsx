import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { IconButton } from './Button';
import { Figure } from './Figure';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';

interface StepperProps {
  /** Names the quantity for screen readers, such as "Duration". */
  label: string;
  value: string;
  unit?: string;
  onStep: (direction: 1 | -1) => void;
  /** Makes the value a button, typically one that opens the keypad. */
  onPressValue?: () => void;
  isActive?: boolean;
  isInvalid?: boolean;
}

/** A longer value, such as "132.5", is set smaller to fit between the buttons. */
const MAX_LARGE_VALUE_LENGTH = 4;

/** Fills the free width of its row. */
export function Stepper({
  label,
  value,
  unit,
  onStep,
  onPressValue,
  isActive = false,
  isInvalid = false,
}: StepperProps): ReactElement {
  const spokenValue = `${label}, ${value} ${unit ?? ''}`.trim();
  const variant = value.length > MAX_LARGE_VALUE_LENGTH ? 'rowTitle' : 'cardTitle';
  const figure = <Figure value={value} unit={unit} variant={variant} />;

  function handleStep(direction: 1 | -1): void {
    playSelectionHaptic();
    onStep(direction);
  }

  return (
    <Row
      gap="none"
      style={[styles.stepper, isActive && styles.active, isInvalid && styles.invalid]}
    >
      <View style={styles.aboveValue}>
        <IconButton
          icon="minus"
          accessibilityLabel={`Decrease ${label}`}
          isPlain
          onPress={() => handleStep(-1)}
        />
      </View>
      {onPressValue ? (
        <Touchable aria-label={spokenValue} onPress={onPressValue} style={styles.value}>
          {figure}
        </Touchable>
      ) : (
        <View accessible aria-label={spokenValue} aria-live="polite" style={styles.value}>
          {figure}
        </View>
      )}
      <IconButton
        icon="plus"
        accessibilityLabel={`Increase ${label}`}
        isPlain
        onPress={() => handleStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    minHeight: sizes.control,
    backgroundColor: colors.raised,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.raised,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Extends behind the buttons' blank margins, so that two steppers fit side by side.
    marginHorizontal: -spacing.md,
  },
  aboveValue: { zIndex: 1 },
});
