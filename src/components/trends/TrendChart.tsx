import { useMemo, type ReactElement } from 'react';

import type { ChartScrubbing } from '@/components/charts/ChartScrubber';
import { LineChart } from '@/components/charts/LineChart';
import type { TrendSeries } from '@/models/trend';
import { formatDate, formatNumber } from '@/utils/format';
import { fromDayNumber } from '@/utils/time';

import { buildChartData, toChartValue } from './chartData';
import { METRIC_DEFINITIONS } from './metricDefinitions';
import { describeSeries } from './trendText';

interface TrendChartProps {
  series: TrendSeries;
  height: number;
  hasMovingAverage: boolean;
  /** Labels the limits of the latest personal range in place of gridlines. */
  hasRangeTicks?: boolean;
  scrubbing?: ChartScrubbing;
}

/** Any missing day breaks the line. */
const MAX_GAP_DAYS = 1;

export function TrendChart({
  series,
  height,
  hasMovingAverage,
  hasRangeTicks = false,
  scrubbing,
}: TrendChartProps): ReactElement {
  const { metric, range, recordedDays } = series;
  const { points, averagePoints, bands, xDomain } = useMemo(() => buildChartData(series), [series]);
  const latestRange = hasRangeTicks ? recordedDays.at(-1)?.personalRange : null;
  const rangeTicks = latestRange
    ? [latestRange.low, latestRange.high].map((limit) => toChartValue(metric, limit))
    : undefined;
  const tickDigits = metric === 'sleep' || metric === 'acwr' ? 1 : 0;

  return (
    <LineChart
      points={points}
      overlayPoints={hasMovingAverage ? averagePoints : undefined}
      bands={bands}
      maxGapX={MAX_GAP_DAYS}
      xDomain={xDomain}
      minYSpan={METRIC_DEFINITIONS[metric].minYSpan}
      yTicks={rangeTicks}
      hasGridlines={!rangeTicks}
      formatX={(dayNumber) => {
        const date = fromDayNumber(Math.round(dayNumber));
        return date === range.to ? 'Today' : formatDate(date, 'dayMonth');
      }}
      formatY={(value) =>
        metric === 'sleep' && !rangeTicks
          ? `${formatNumber(value, 1, 0)} h`
          : formatNumber(value, tickDigits)
      }
      height={height}
      scrubbing={scrubbing}
      accessibilityLabel={describeSeries(series)}
      testID={`${metric}-chart`}
    />
  );
}
