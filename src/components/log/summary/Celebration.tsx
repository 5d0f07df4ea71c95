import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, useAnimatedNumber } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const EMBLEM_SIZE = 88;
const RAY_COUNT = 12;
const RAY_DISTANCE = { start: EMBLEM_SIZE / 4, end: EMBLEM_SIZE / 2 + spacing.lg };

function Ray({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { rotate: `${(360 * index) / RAY_COUNT}deg` },
      { translateY: -interpolate(progress.get(), [0, 1], [RAY_DISTANCE.start, RAY_DISTANCE.end]) },
    ],
  }));
  return <Animated.View style={[styles.ray, index % 2 === 1 && styles.dot, animatedStyle]} />;
}

/** A check mark that springs in or, for a PR, a trophy with rays. */
export function Celebration({ isRecord }: { isRecord: boolean }): ReactElement {
  const progress = useAnimatedNumber(1);
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.4, 1.1, 1]) }],
  }));
  const tone = isRecord ? 'amber' : 'green';
  return (
    <View aria-hidden style={[styles.centered, isRecord && styles.rayArea]}>
      {isRecord &&
        Array.from({ length: RAY_COUNT }, (_, index) => (
          <Ray key={index} index={index} progress={progress} />
        ))}
      <Animated.View
        style={[
          styles.centered,
          styles.emblem,
          { backgroundColor: colors[`${tone}Tint`] },
          emblemStyle,
        ]}
      >
        <Icon name={isRecord ? 'trophy' : 'check-bold'} size="hero" color={tone} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  rayArea: { padding: spacing.xl },
  emblem: { width: EMBLEM_SIZE, height: EMBLEM_SIZE, borderRadius: radii.full },
  ray: {
    position: 'absolute',
    width: spacing.xs,
    height: spacing.md,
    borderRadius: sizes.stroke,
    backgroundColor: colors.amber,
  },
  dot: { height: spacing.xs },
});
