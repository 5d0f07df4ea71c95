import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, sizes, type Tone } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
  /** Without a label the bar is decorative, because adjacent text states the value. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  share,
  tone = 'accent',
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const percent = clampNumber(share, 0, 1) * 100;
  const animatedPercent = useAnimatedNumber(percent);
  // A translation needs no layout pass per frame, unlike a width.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPercent.get() - 100}%` }],
  }));
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      aria-hidden={!isLabelled}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.bar,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.full },
});
