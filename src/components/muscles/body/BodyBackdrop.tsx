import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import type { ViewSize } from './bodyTypes';

const GLOW_OPACITY = 0.14;

/** A glow behind the torso and one under the feet. SVG keeps them out of the GL frame. */
export function BodyBackdrop({ width, height }: ViewSize): ReactElement {
  const glow = { cx: width / 2, fill: 'url(#bodyGlow)' };
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="bodyGlow">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={GLOW_OPACITY} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...glow} cy={0.44 * height} rx={0.36 * height} ry={0.44 * height} />
      <Ellipse {...glow} cy={0.96 * height} rx={0.24 * height} ry={0.04 * height} />
    </Svg>
  );
}
