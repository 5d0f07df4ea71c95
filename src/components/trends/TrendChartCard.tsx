import { useState, type ReactElement } from 'react';

import { Card, CardHeader, Divider, Stack, Text } from '@/components/ui';
import { hasSourceChange, MOVING_AVERAGE_DAYS } from '@/domain/trends/trendSeries';
import type { LocalDate } from '@/models/time';
import type { RecordedDay, TrendSeries } from '@/models/trend';
import { formatRelativeDate } from '@/utils/format';

import { ChartLegend } from './ChartLegend';
import { ReadoutRow } from './ReadoutRow';
import { TrendChart } from './TrendChart';
import { TrendFigure } from './TrendFigure';
import {
  describeDay,
  describeRangePosition,
  formatTrendRange,
  formatTrendValue,
} from './trendText';

interface TrendChartCardProps {
  series: TrendSeries;
  latestDay: RecordedDay;
}

const CHART_HEIGHT = 210;

/** The chart with a readout of the scrubbed day, or else of `latestDay`. */
export function TrendChartCard({ series, latestDay }: TrendChartCardProps): ReactElement {
  const { metric, range, recordedDays } = series;
  // A date, because an index would name another day after a change of range or a sync.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedIndex = recordedDays.findIndex(({ date }) => date === selectedDate);
  const day = recordedDays[selectedIndex] ?? latestDay;
  const position = describeRangePosition(metric, day);
  const rangeLabel = metric === 'acwr' ? 'Steady range' : 'Your range';

  return (
    <Card>
      <Stack>
        <CardHeader caption={formatRelativeDate(day.date, range.to)}>
          {recordedDays.length > 1 && <Text variant="detail">Drag to read a day</Text>}
        </CardHeader>
        <TrendFigure metric={metric} value={day.value} variant="display" />
        <Text variant="label" color={position.color}>
          {position.label}
        </Text>
      </Stack>
      <TrendChart
        series={series}
        height={CHART_HEIGHT}
        hasMovingAverage
        scrubbing={{
          selectedIndex: selectedIndex === -1 ? null : selectedIndex,
          onSelect: (index) => setSelectedDate(recordedDays[index]?.date ?? null),
          describePoint: (index) => describeDay(metric, recordedDays[index] ?? day, range.to),
        }}
      />
      <ChartLegend rangeLabel={rangeLabel} />
      <Divider />
      <Stack gap="xs">
        <ReadoutRow
          label={`${MOVING_AVERAGE_DAYS}-day average`}
          value={day.movingAverage === null ? null : formatTrendValue(metric, day.movingAverage)}
        />
        <ReadoutRow
          label={rangeLabel}
          value={day.personalRange && formatTrendRange(metric, day.personalRange)}
        />
      </Stack>
      {hasSourceChange(series) && (
        <Text variant="detail">
          These values came from more than one source or way of measuring. Each has its own range,
          so the band restarts where they change.
        </Text>
      )}
    </Card>
  );
}
