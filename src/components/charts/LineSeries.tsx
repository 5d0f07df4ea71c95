import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors, sizes, type ColorName } from '@/theme/tokens';

import {
  buildDotPath,
  buildLinePath,
  splitAtGaps,
  type ChartPoint,
  type ChartScales,
} from './chartGeometry';

interface LineSeriesProps {
  points: readonly ChartPoint[];
  scales: ChartScales;
  maxGapX: number;
  color: ColorName;
  /** Thins and fades the line, so that another one stands out over it. */
  isMuted?: boolean;
  testID?: string;
}

const MUTED_STYLE = { opacity: 0.7, strokeWidth: 1.25 };
const FULL_STYLE = { opacity: 1, strokeWidth: sizes.stroke };
const DOT_RADIUS = 2.5;

/** A line that breaks at gaps, with a dot for each point that has no neighbour. */
export const LineSeries = memo(function LineSeries({
  points,
  scales,
  maxGapX,
  color,
  isMuted = false,
  testID,
}: LineSeriesProps): ReactElement {
  const { opacity, strokeWidth } = isMuted ? MUTED_STYLE : FULL_STYLE;
  const segments = splitAtGaps(points, maxGapX);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  return (
    <G opacity={opacity}>
      <Path
        testID={testID && `${testID}-line`}
        d={buildLinePath(segments, scales)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        testID={testID && `${testID}-dots`}
        d={buildDotPath(isolatedPoints, scales, DOT_RADIUS)}
        fill={colors[color]}
      />
    </G>
  );
});
