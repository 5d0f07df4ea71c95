import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack, Text, Touchable } from '@/components/ui';
import type { WeeklyRecap } from '@/models/history';
import { sizes, spacing } from '@/theme/tokens';

import { findWeekName, formatWeekDates } from './weekText';

interface WeekPickerProps extends Pick<WeeklyRecap, 'week' | 'today'> {
  /** Undefined disables the arrow. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  onReset: () => void;
}

export function WeekPicker({
  week,
  today,
  onPrevious,
  onNext,
  onReset,
}: WeekPickerProps): ReactElement {
  const weekName = findWeekName(week, today);
  const weekDates = formatWeekDates(week, today);
  return (
    <Row gap="none" style={styles.picker}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous week"
        isPlain
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {weekName ? (
        <Stack accessible style={styles.title}>
          <Text variant="rowTitle" align="center">
            {weekName}
          </Text>
          <Text variant="detail" align="center">
            {weekDates}
          </Text>
        </Stack>
      ) : (
        <Touchable onPress={() => onReset()} style={styles.title}>
          <Text variant="rowTitle" align="center">
            {weekDates}
          </Text>
          <Text variant="detailStrong" color="accent" align="center">
            Back to this week
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next week"
        isPlain
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets extend into the card's padding.
  picker: { margin: -spacing.sm },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
