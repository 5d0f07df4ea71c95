import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ChartAxes, getYAxisWidth, X_AXIS_HEIGHT } from '@/components/charts/ChartAxes';
import { createScale } from '@/components/charts/chartGeometry';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { getBand, MAX_SCORE, NORMAL_SCORE } from '@/domain/readiness/score';
import { RATING_LABELS } from '@/models/checkIn';
import type { FeelPoint } from '@/models/trend';
import { colors, sizes, spacing } from '@/theme/tokens';
import { BAND_TONES } from '@/theme/tones';
import { groupByKey } from '@/utils/collections';
import { formatCount, formatNumber } from '@/utils/format';
import { calculateMean } from '@/utils/math';

import { spreadOverlappingPoints } from './feelScatterLayout';

const ROW_HEIGHT = 38;
const DOT_SIZE = 7;
const DOT_OPACITY = 0.8;
const PLOT_HEIGHT = RATING_LABELS.feel.length * ROW_HEIGHT;

function getRowCenter(feel: number): number {
  return PLOT_HEIGHT - (feel - 0.5) * ROW_HEIGHT;
}

function describePoints(points: readonly FeelPoint[]): string {
  const pointsByFeel = groupByKey(points, (point) => point.feel);
  const rows = RATING_LABELS.feel.flatMap((label, index) => {
    const scores = pointsByFeel.get(index + 1)?.map((point) => point.scoreBeforeModifiers);
    if (!scores) return [];
    return `${label}: ${formatCount(scores.length, 'day')}, average score ${formatNumber(calculateMean(scores))}.`;
  });
  return ['Feel against score.', ...rows].join(' ');
}

export function FeelScatter({ points }: { points: readonly FeelPoint[] }): ReactElement {
  const { width, onLayout } = useChartWidth();
  const plotWidth = width - getYAxisWidth(RATING_LABELS.feel);
  const getX = createScale([0, MAX_SCORE], [spacing.xs, plotWidth - spacing.xs]);
  const yLabels = RATING_LABELS.feel.map((text, index) => ({
    text,
    offset: getRowCenter(index + 1),
  }));
  const xLabels = [0, NORMAL_SCORE, MAX_SCORE].map((score) => ({
    text: formatNumber(score),
    offset: getX(score),
  }));
  const rowLines = yLabels.map(({ offset }) => `M0,${offset}H${plotWidth}`).join('');
  const dots = spreadOverlappingPoints(points, getX, {
    dotSize: DOT_SIZE,
    maxSpread: ROW_HEIGHT - DOT_SIZE,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describePoints(points)}
      style={{ height: PLOT_HEIGHT + X_AXIS_HEIGHT }}
      onLayout={onLayout}
    >
      <Svg width={plotWidth} height={PLOT_HEIGHT}>
        <Path
          d={`${rowLines}M${getX(NORMAL_SCORE)},0V${PLOT_HEIGHT}`}
          stroke={colors.border}
          strokeWidth={sizes.hairline}
        />
        {dots.map(({ feel, scoreBeforeModifiers, offsetY }, index) => (
          <Circle
            key={index}
            cx={getX(scoreBeforeModifiers)}
            cy={getRowCenter(feel) + offsetY}
            r={DOT_SIZE / 2}
            fill={colors[BAND_TONES[getBand(scoreBeforeModifiers)]]}
            fillOpacity={DOT_OPACITY}
            stroke={colors.card}
            strokeWidth={sizes.hairline / 2}
          />
        ))}
      </Svg>
      <ChartAxes xLabels={xLabels} yLabels={yLabels} plotWidth={plotWidth} />
    </View>
  );
}
