// Imported by path: the package index would bundle 19 fonts.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Box } from '@gluestack-ui/themed';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, radii, sizes, type ColorName, type Tone } from '@/theme/tokens';

import { useIsExtraCompact } from './useIsCompact';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the surrounding control supplies the label. */
export function Icon({ name, size = 'md', color = 'textSecondary' }: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

/** Decorates the start of a row, and yields its width to the text at a large font scale. */
export function IconTile({ name, tone = 'accent' }: IconTileProps): ReactElement | null {
  if (useIsExtraCompact()) return null;
  return (
    <Box style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
