import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, opacities, radii, spacing } from '@/theme/tokens';

/** Pulsing cards with the `heights` of the content that replaces them, so nothing jumps. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.pressed, { duration: durationsMs.slow }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { backgroundColor: colors.card, borderRadius: radii.card },
});
