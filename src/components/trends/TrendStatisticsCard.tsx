import type { ReactElement } from 'react';

import { Card, CardHeader } from '@/components/ui';
import { calculateStatistics } from '@/domain/trends/trendSeries';
import type { TrendDetail } from '@/models/trend';

import { ReadoutRow } from './ReadoutRow';
import { formatTrendChange, formatTrendValue } from './trendText';

export function TrendStatisticsCard({ series, meanChange }: TrendDetail): ReactElement {
  const { metric, days, recordedDays } = series;
  const { mean, low, high } = calculateStatistics(recordedDays);
  return (
    <Card gap="sm">
      <CardHeader caption={`Last ${days.length} days`} />
      <ReadoutRow label="Average" value={formatTrendValue(metric, mean)} />
      <ReadoutRow
        label={`vs previous ${days.length} days`}
        value={meanChange === null ? null : formatTrendChange(metric, meanChange)}
      />
      <ReadoutRow label="Lowest" value={formatTrendValue(metric, low)} />
      <ReadoutRow label="Highest" value={formatTrendValue(metric, high)} />
      <ReadoutRow label="Days covered" value={`${recordedDays.length} of ${days.length}`} />
    </Card>
  );
}
