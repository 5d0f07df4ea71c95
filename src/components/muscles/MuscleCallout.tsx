import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable, useIsCompact } from '@/components/ui';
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
  // On a narrow phone a second line of title would cover the shoulder.
  const titleVariant = useIsCompact() ? 'detailStrong' : 'label';
  return (
    <Touchable
      aria-label={`Open ${MUSCLE_LABELS[muscle]}: ${value}, ${detail}`}
      onPress={() => navigation.navigate('MuscleDetail', { muscle })}
      style={[styles.callout, isSelected && styles.selected]}
    >
      <Text variant={titleVariant} maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {MUSCLE_LABELS[muscle]}{' '}
        <Text variant={titleVariant} color={valueColor}>
          {value}
        </Text>
      </Text>
      <Row gap="none" justify="space-between">
        <Text
          variant="detail"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </Text>
        <Icon name="chevron-right" size="sm" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  callout: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  detail: { flexShrink: 1, marginRight: spacing.xxs },
});
