import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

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

const STROKES = {
  full: { strokeOpacity: 1, strokeWidth: sizes.stroke },
  muted: { strokeOpacity: 0.7, strokeWidth: 1.25 },
  dense: { strokeOpacity: 0.5, strokeWidth: 0.75 },
};
/** With fewer pixels between neighbours, a muted line would fill the band behind it. */
const MIN_MUTED_POINT_SPACING = 3;
const DOT_RADIUS = 2.5;

/** Assumes evenly spaced points, so it measures only the first joined pair. */
function isDenseLine(segments: readonly ChartPoint[][], scales: ChartScales): boolean {
  const [first, second] = segments.find((segment) => segment.length > 1) ?? [];
  if (!first || !second) return false;
  return scales.x(second.x) - scales.x(first.x) < MIN_MUTED_POINT_SPACING;
}

/** A line that breaks at gaps, with a dot for each point that has no neighbour. */
export const LineSeries = memo(function LineSeries({
  points,
  scales,
  maxGapX,
  color,
  isMuted = false,
  testID,
}: LineSeriesProps): ReactElement {
  const segments = splitAtGaps(points, maxGapX);
  const mutedStroke = isDenseLine(segments, scales) ? STROKES.dense : STROKES.muted;
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  return (
    <>
      <Path
        testID={testID && `${testID}-line`}
        d={buildLinePath(segments, scales)}
        fill="none"
        stroke={colors[color]}
        {...(isMuted ? mutedStroke : STROKES.full)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        testID={testID && `${testID}-dots`}
        d={buildDotPath(isolatedPoints, scales, DOT_RADIUS)}
        fill={colors[color]}
      />
    </>
  );
});
