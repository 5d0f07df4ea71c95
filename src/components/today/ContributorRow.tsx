import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import {
  Icon,
  Stack,
  Text,
  Touchable,
  useAnimatedNumber,
  useIsCompact,
  useIsExtraCompact,
} from '@/components/ui';
import type { ComponentKey } from '@/models/readiness';
import { colors, sizes, spacing } from '@/theme/tokens';
import { formatSigned } from '@/utils/format';

import { CONTRIBUTORS, getPointsColor } from './contributor';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_WIDTH = { regular: 96, compact: 48 };
const BAR_HEIGHT = spacing.lg;
const TRACK = { y: (BAR_HEIGHT - sizes.bar) / 2, height: sizes.bar, rx: sizes.bar / 2 };

/** Grows from the centre: right for a positive `share`, left for a negative one. */
function ContributorBar({ share, color }: { share: number; color: string }): ReactElement {
  const width = useIsCompact() ? BAR_WIDTH.compact : BAR_WIDTH.regular;
  const center = width / 2;
  const extent = useAnimatedNumber(share * center);
  const fillProps = useAnimatedProps(() => ({
    x: center + Math.min(0, extent.get()),
    width: Math.abs(extent.get()),
  }));
  return (
    <View aria-hidden>
      <Svg width={width} height={BAR_HEIGHT}>
        <Rect {...TRACK} width={width} fill={colors.raised} />
        <AnimatedRect {...TRACK} fill={color} animatedProps={fillProps} />
        <Rect
          x={center - sizes.stroke / 2}
          width={sizes.stroke}
          height={BAR_HEIGHT}
          rx={sizes.hairline}
          fill={colors.textSecondary}
        />
      </Svg>
    </View>
  );
}

interface ContributorRowProps {
  componentKey: ComponentKey;
  summary: string;
  points: number;
  /** The points that fill half of the bar. */
  scalePoints: number;
  onPress: () => void;
}

export function ContributorRow({
  componentKey,
  summary,
  points,
  scalePoints,
  onPress,
}: ContributorRowProps): ReactElement {
  const { label, icon } = CONTRIBUTORS[componentKey];
  const color = getPointsColor(points);
  const isExtraCompact = useIsExtraCompact();
  return (
    <Touchable
      aria-label={`${label}, ${formatSigned(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}, ${summary}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isExtraCompact && <Icon name={icon} />}
      <Stack isFlexible>
        <Text variant="label">{label}</Text>
        <Text variant="detail">{summary}</Text>
      </Stack>
      {!isExtraCompact && <ContributorBar share={points / scalePoints} color={colors[color]} />}
      <Text variant="label" color={color} align="right" style={styles.points}>
        {formatSigned(points)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  points: { minWidth: spacing.xxl },
});
