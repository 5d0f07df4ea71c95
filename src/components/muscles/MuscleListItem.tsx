import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack } from '@/components/ui';
import { MUSCLE_LABELS, type Muscle } from '@/models/muscle';
import { colors, radii, spacing } from '@/theme/tokens';

export interface MuscleListProps {
  selectedMuscle: Muscle | null;
  onChoose: (muscle: Muscle) => void;
}

interface MuscleListItemProps {
  muscle: Muscle;
  isSelected: boolean;
  /** The muscle's row, without a chevron. */
  children: ReactNode;
}

/** Adds the selection highlight and the button that opens the muscle's detail. */
export function MuscleListItem({
  muscle,
  isSelected,
  children,
}: MuscleListItemProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="none" style={[styles.item, isSelected && styles.selected]}>
      <Stack isFlexible>{children}</Stack>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Details of ${MUSCLE_LABELS[muscle]}`}
        isPlain
        onPress={() => navigation.navigate('MuscleDetail', { muscle })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that the highlight surrounds the aligned text.
  item: { marginHorizontal: -spacing.md, paddingLeft: spacing.md, borderRadius: radii.button },
  selected: { backgroundColor: colors.accentTint },
});
