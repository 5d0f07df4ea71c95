import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Figure,
  IconTile,
  listRowStyles,
  Stack,
  Text,
  Touchable,
  useIsCompact,
  useIsExtraCompact,
  type IconName,
} from '@/components/ui';
import { spacing, type Tone } from '@/theme/tokens';

import { joinFacts } from './joinFacts';

interface FigureRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Shown under the title. A line breaks between two facts, not within one. */
  facts: readonly string[];
  value: string;
  unit: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** Badges after the title. */
  children?: ReactNode;
}

/** A pressable list row with badges and a trailing number. */
export function FigureRow({
  icon,
  tone,
  title,
  facts,
  value,
  unit,
  accessibilityLabel,
  onPress,
  children,
}: FigureRowProps): ReactElement {
  const isCompact = useIsCompact();
  const isFigureBelow = useIsExtraCompact();
  const figure =
    isCompact && !isFigureBelow ? (
      <Stack align="flex-end">
        <Text variant="rowTitle">{value}</Text>
        <Text variant="detail">{unit}</Text>
      </Stack>
    ) : (
      <Figure variant="rowTitle" value={value} unit={unit} />
    );
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={listRowStyles.row}>
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack isFlexible gap="xxs">
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
        <Text variant="detail">{joinFacts(facts)}</Text>
        {isFigureBelow && figure}
      </Stack>
      {!isFigureBelow && figure}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  title: { flexShrink: 1 },
});
