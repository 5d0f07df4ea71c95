import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { colors, sizes, type Tone } from '@/theme/tokens';

import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingFrameProps {
  size: number;
  accessibilityLabel: string;
  /** Shown in the centre. */
  children: ReactNode;
}

function getRingGeometry(size: number): {
  circle: { cx: number; cy: number; r: number };
  circumference: number;
} {
  const radius = (size - sizes.ringStroke) / 2;
  return { circle: { cx: size / 2, cy: size / 2, r: radius }, circumference: 2 * Math.PI * radius };
}

function RingFrame({
  size,
  accessibilityLabel,
  arcs,
  children,
}: RingFrameProps & { arcs: ReactNode }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          strokeWidth={sizes.ringStroke}
          strokeLinecap="round"
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
        >
          {arcs}
        </G>
      </Svg>
      {children}
    </View>
  );
}

/** Fills clockwise to `share`, from 0 to 1. */
export function Ring({
  share,
  tone,
  ...frameProps
}: RingFrameProps & { share: number; tone: Tone }): ReactElement {
  const { circle, circumference } = getRingGeometry(frameProps.size);
  const animatedShare = useAnimatedNumber(share);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedShare.get()),
  }));
  const arcs = (
    <>
      <Circle {...circle} stroke={colors.raised} />
      <AnimatedCircle
        {...circle}
        stroke={colors[tone]}
        strokeDasharray={[circumference, circumference]}
        animatedProps={arcProps}
      />
    </>
  );
  return <RingFrame {...frameProps} arcs={arcs} />;
}

/** Shows `filledCount` of `segmentCount` steps. */
export function SegmentedRing({
  segmentCount,
  filledCount,
  ...frameProps
}: RingFrameProps & { segmentCount: number; filledCount: number }): ReactElement {
  const { circle, circumference } = getRingGeometry(frameProps.size);
  const period = circumference / segmentCount;
  // Round caps extend each dash by half the stroke width at both ends.
  const gap = 1.5 * sizes.ringStroke;
  const arcs = Array.from({ length: segmentCount }, (_, index) => (
    <Circle
      key={index}
      {...circle}
      stroke={index < filledCount ? colors.accent : colors.raised}
      strokeDasharray={[period - gap, circumference]}
      strokeDashoffset={-(index * period + gap / 2)}
    />
  ));
  return <RingFrame {...frameProps} arcs={arcs} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
