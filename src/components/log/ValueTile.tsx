import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Figure, Text, Touchable, useIsExtraCompact } from '@/components/ui';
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

/** A labelled value that takes an equal share of its row, or a row of its own at a large font scale. */
export function ValueTile({
  fieldId,
  label,
  value,
  unit,
  isActive,
  isInvalid,
  onPress,
}: ValueTileProps): ReactElement {
  const isStacked = useIsExtraCompact();
  return (
    <FieldAnchor fieldId={fieldId} style={!isStacked && styles.tile}>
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
  card: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: spacing.md },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
