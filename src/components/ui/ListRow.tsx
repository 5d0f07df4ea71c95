import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme/tokens';

import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsExtraCompact } from './useIsCompact';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A text or text button at the trailing edge. It moves below the title at a large font scale. */
  value?: ReactNode;
  /** An icon or other control of fixed size at the trailing edge. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to whether the row is pressable. */
  hasChevron?: boolean;
  /** Set it to make the row one choice of a radio group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  isSelected,
  hasChevron = onPress !== undefined && isSelected === undefined,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isValueBelow = useIsExtraCompact();
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Stack isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {subtitle && <Text variant="detail">{subtitle}</Text>}
        {isValueBelow && value && <Row>{value}</Row>}
      </Stack>
      {!isValueBelow && value}
      {trailing}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size="lg"
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      )}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) return <View style={listRowStyles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={listRowStyles.row}
    >
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: spacing.md,
  },
});
