import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors, sizes, spacing, type Tone } from '@/theme/tokens';

import { ChartAxes } from './ChartAxes';
import { ChartScrubber, type ChartScrubbing } from './ChartScrubber';
import { LineSeries } from './LineSeries';
import { buildBandPath, buildDotPath, type ChartBand, type ChartPoint } from './chartGeometry';
import { calculateLineChartLayout, type LineChartAxes } from './lineChartLayout';
import { useChartWidth } from './useChartWidth';

interface LineChartProps extends LineChartAxes {
  /** By ascending `x`. Memoise a long series, so that scrubbing does not rebuild its path. */
  points: readonly ChartPoint[];
  /** Neighbours further apart than this are not joined. */
  maxGapX?: number;
  /** A second line in the text colour, such as a moving average. */
  overlayPoints?: readonly ChartPoint[];
  /** Drawn as amber dots, such as records. */
  highlightedPoints?: readonly ChartPoint[];
  bands?: readonly ChartBand[];
  /** The ringed point. Defaults to the last one; a scrubbed point replaces it. */
  marker?: ChartPoint;
  /** Draws a vertical rule through the marker. A scrubbed point always has one. */
  hasMarkerRule?: boolean;
  hasGridlines?: boolean;
  tone?: Tone;
  bandTone?: Tone;
  /** Includes the x axis. */
  height?: number;
  scrubbing?: ChartScrubbing;
  /** The spoken summary. */
  accessibilityLabel: string;
  /** Prefixes the `-line`, `-dots` and `-band` paths. */
  testID?: string;
}

const DEFAULT_HEIGHT = 180;
const MARKER_RADIUS = 4.5;
const HIGHLIGHT_RADIUS = 3.5;
const NO_BANDS: readonly ChartBand[] = [];

export function LineChart({
  points,
  maxGapX = Infinity,
  overlayPoints,
  highlightedPoints,
  bands = NO_BANDS,
  marker = points.at(-1),
  hasMarkerRule = false,
  hasGridlines = true,
  tone = 'accent',
  bandTone = 'accent',
  height = DEFAULT_HEIGHT,
  scrubbing,
  accessibilityLabel,
  testID,
  ...axes
}: LineChartProps): ReactElement {
  const { width, onLayout } = useChartWidth();
  const layout = calculateLineChartLayout(points, bands, axes, { width, height });
  const { plotWidth, plotHeight } = layout;
  // Equal scales keep their identity, so that a change of selection rebuilds no line.
  const scaleKey = [layout.scales.x, layout.scales.y]
    .map((scale) => [scale.domain(), scale.range()])
    .join();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `scaleKey` is the value of the scales.
  const scales = useMemo(() => layout.scales, [scaleKey]);

  const selectedPoint = points[scrubbing?.selectedIndex ?? -1];
  const markedPoint = selectedPoint ?? marker;

  const plot = (
    <View style={{ height }} onLayout={onLayout}>
      <Svg width={plotWidth} height={plotHeight}>
        {hasGridlines && (
          <Path
            d={layout.yLabels.map(({ offset }) => `M0,${offset}H${plotWidth}`).join('')}
            stroke={colors.border}
            strokeWidth={sizes.hairline}
          />
        )}
        <Path
          testID={testID && `${testID}-band`}
          d={buildBandPath(bands, scales)}
          fill={colors[`${bandTone}Tint`]}
        />
        <LineSeries
          points={points}
          scales={scales}
          maxGapX={maxGapX}
          color={tone}
          isMuted={Boolean(overlayPoints?.length)}
          testID={testID}
        />
        {overlayPoints && (
          <LineSeries points={overlayPoints} scales={scales} maxGapX={maxGapX} color="text" />
        )}
        {highlightedPoints && (
          <Path d={buildDotPath(highlightedPoints, scales, HIGHLIGHT_RADIUS)} fill={colors.amber} />
        )}
        {markedPoint && (selectedPoint || hasMarkerRule) && (
          <Line
            x1={scales.x(markedPoint.x)}
            x2={scales.x(markedPoint.x)}
            y2={plotHeight}
            stroke={colors.textSecondary}
            strokeWidth={sizes.hairline}
            strokeDasharray={[spacing.xxs, spacing.xs]}
          />
        )}
        {markedPoint && (
          <Circle
            cx={scales.x(markedPoint.x)}
            cy={scales.y(markedPoint.y)}
            r={MARKER_RADIUS}
            fill={colors.card}
            stroke={colors[tone]}
            strokeWidth={sizes.stroke}
          />
        )}
      </Svg>
      <ChartAxes xLabels={layout.xLabels} yLabels={layout.yLabels} plotWidth={plotWidth} />
    </View>
  );

  if (!scrubbing || points.length === 0) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel}>
        {plot}
      </View>
    );
  }
  return (
    <ChartScrubber
      {...scrubbing}
      points={points}
      scales={scales}
      accessibilityLabel={accessibilityLabel}
    >
      {plot}
    </ChartScrubber>
  );
}
