import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Figure, Text, Touchable } from '@/components/ui';
import { colors, spacing } from '@/theme/tokens';

import { FieldAnchor } from './FieldAnchor';

interface ValueTileProps {
  fieldId: string;
  label: string;
  value: string;
  unit: string;
  isActive: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** A labelled value that takes an equal share of its row. */
export function ValueTile({
  fieldId,
  label,
  value,
  unit,
  isActive,
  isInvalid,
  onPress,
}: ValueTileProps): ReactElement {
  return (
    <FieldAnchor fieldId={fieldId} style={styles.tile}>
      <Touchable aria-label={`${label}, ${value} ${unit}`} onPress={onPress} style={styles.target}>
        <Card
          gap="xxs"
          style={[styles.card, isActive && styles.active, isInvalid && styles.invalid]}
        >
          <Text variant="caption">{label}</Text>
          <Figure value={value} unit={unit} variant="cardTitle" />
        </Card>
      </Touchable>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  target: { flexGrow: 1 },
  card: { flexGrow: 1, paddingVertical: spacing.md },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
