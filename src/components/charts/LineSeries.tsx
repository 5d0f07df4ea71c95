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
  opacity?: number;
  testID?: string;
}

/** Above this many points a full-width stroke merges neighbours on a small phone. */
const DENSE_POINT_COUNT = 75;
const DENSE_STROKE_WIDTH = 1.25;
const DOT_RADIUS = 2.5;

/** A line that breaks at gaps, with a dot for each point that has no neighbour. */
export const LineSeries = memo(function LineSeries({
  points,
  scales,
  maxGapX,
  color,
  opacity,
  testID,
}: LineSeriesProps): ReactElement {
  const segments = splitAtGaps(points, maxGapX);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  return (
    <G opacity={opacity}>
      <Path
        testID={testID && `${testID}-line`}
        d={buildLinePath(segments, scales)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={points.length > DENSE_POINT_COUNT ? DENSE_STROKE_WIDTH : sizes.stroke}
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
