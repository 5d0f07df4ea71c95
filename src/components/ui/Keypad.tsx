import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import {
  colors,
  durationsMs,
  FIXED_LAYOUT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '@/theme/tokens';

import { IconButton } from './Button';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';
import { useBackHandler } from './useBackHandler';

interface KeypadProps {
  /** Names the value being edited. */
  label: string;
  value: string;
  unit: string;
  /** Null for a whole number. */
  decimalSeparator: string | null;
  /** The size of one step, as shown on the step keys. */
  stepText: string;
  nextLabel: string;
  /** Receives a digit or `decimalSeparator`. */
  onCharacter: (character: string) => void;
  onBackspace: () => void;
  onStep: (direction: 1 | -1) => void;
  onNext: () => void;
  onClose: () => void;
}

interface KeyProps {
  label: string;
  accessibilityLabel?: string;
  appearance?: 'digit' | 'step' | 'next';
  onPress: () => void;
  /** Replaces the visible label. */
  children?: ReactNode;
}

const DIGIT_ROWS = ['123', '456', '789'];
const LABEL_COLORS = {
  digit: 'text',
  step: 'accent',
  next: 'onAccent',
} as const satisfies Record<string, ColorName>;
const ENTERING = FadeInDown.duration(durationsMs.fast);

function Key({
  label,
  accessibilityLabel = label,
  appearance = 'digit',
  onPress,
  children,
}: KeyProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.key, styles[appearance]]}
    >
      {children ?? (
        <Text
          variant={appearance === 'digit' ? 'cardTitle' : 'rowTitle'}
          color={LABEL_COLORS[appearance]}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const DigitKeys = memo(function DigitKeys({
  decimalSeparator,
  onCharacter,
  onBackspace,
}: Pick<KeypadProps, 'decimalSeparator' | 'onCharacter' | 'onBackspace'>): ReactElement {
  return (
    <Stack gap="sm" style={styles.digitColumns}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>
          {[...digits].map((digit) => (
            <Key key={digit} label={digit} onPress={() => onCharacter(digit)} />
          ))}
        </Row>
      ))}
      <Row>
        {decimalSeparator === null ? (
          <Stack isFlexible />
        ) : (
          <Key
            label={decimalSeparator}
            accessibilityLabel="Decimal separator"
            onPress={() => onCharacter(decimalSeparator)}
          />
        )}
        <Key label="0" onPress={() => onCharacter('0')} />
        <Key label="Delete digit" onPress={onBackspace}>
          <Icon name="backspace-outline" size="lg" color="text" />
        </Key>
      </Row>
    </Stack>
  );
});

const StepKeys = memo(function StepKeys({
  stepText,
  onStep,
}: Pick<KeypadProps, 'stepText' | 'onStep'>): ReactElement {
  return (
    <>
      <Row>
        <Key label={`+${stepText}`} appearance="step" onPress={() => onStep(1)} />
      </Row>
      <Row>
        <Key label={`−${stepText}`} appearance="step" onPress={() => onStep(-1)} />
      </Row>
    </>
  );
});

/** A numeric keypad with step and next keys, for a screen's footer. Android Back closes it. */
export function Keypad({
  label,
  value,
  unit,
  decimalSeparator,
  stepText,
  nextLabel,
  onCharacter,
  onBackspace,
  onStep,
  onNext,
  onClose,
}: KeypadProps): ReactElement {
  useBackHandler(onClose);
  return (
    <Animated.View entering={ENTERING} style={styles.keypad}>
      <Row style={styles.header}>
        <Row accessible aria-live="polite" isFlexible>
          <Text
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            isFlexible
          >
            {label}
          </Text>
          <Figure value={value} unit={unit} variant="cardTitle" color="accent" />
        </Row>
        <IconButton
          icon="chevron-down"
          accessibilityLabel="Hide keypad"
          isPlain
          onPress={onClose}
        />
      </Row>
      <Row align="stretch">
        <DigitKeys
          decimalSeparator={decimalSeparator}
          onCharacter={onCharacter}
          onBackspace={onBackspace}
        />
        <Stack gap="sm" isFlexible>
          <StepKeys stepText={stepText} onStep={onStep} />
          <Key label={nextLabel} appearance="next" onPress={onNext} />
        </Stack>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.xs },
  header: { marginTop: -spacing.sm },
  digitColumns: { flex: 3 },
  key: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  digit: { backgroundColor: colors.raised },
  step: { backgroundColor: colors.accentTint },
  next: { backgroundColor: colors.accent },
});
