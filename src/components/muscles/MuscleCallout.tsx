import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Stack, Text, Touchable } from '@/components/ui';
import { MUSCLE_LABELS, type Muscle } from '@/models/muscle';
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import type { MuscleFacts } from './bodySummary';

interface MuscleCalloutProps extends MuscleFacts {
  muscle: Muscle;
  isSelected: boolean;
}

export function MuscleCallout({
  muscle,
  isSelected,
  value,
  valueColor,
  detail,
}: MuscleCalloutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Open ${MUSCLE_LABELS[muscle]}: ${value}, ${detail}`}
      onPress={() => navigation.navigate('MuscleDetail', { muscle })}
      style={[styles.callout, isSelected && styles.selected]}
    >
      <Stack style={styles.text}>
        <Text variant="label" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {MUSCLE_LABELS[muscle]}{' '}
          <Text variant="label" color={valueColor}>
            {value}
          </Text>
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {detail}
        </Text>
      </Stack>
      <Icon name="chevron-right" size="sm" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  text: { flexShrink: 1 },
});
