import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FieldError, Figure, Text, Touchable } from '@/components/ui';
import { colors, spacing } from '@/theme/tokens';

import { FieldAnchor } from './FieldAnchor';

interface ValueTileProps {
  fieldId: string;
  label: string;
  value: string;
  unit: string;
  isActive: boolean;
  error: string | undefined;
  onPress: () => void;
}

/** A labelled value that takes an equal share of its row, with its error below. */
export function ValueTile({
  fieldId,
  label,
  value,
  unit,
  isActive,
  error,
  onPress,
}: ValueTileProps): ReactElement {
  return (
    <FieldAnchor fieldId={fieldId} style={styles.tile}>
      <Touchable aria-label={`${label}, ${value} ${unit}`} onPress={onPress}>
        <Card gap="xxs" style={[styles.card, isActive && styles.active, !!error && styles.invalid]}>
          <Text variant="caption" numberOfLines={1}>
            {label}
          </Text>
          <Figure value={value} unit={unit} variant="cardTitle" />
        </Card>
      </Touchable>
      <FieldError message={error} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
  card: { paddingVertical: spacing.md },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
