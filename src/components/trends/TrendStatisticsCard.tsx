import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader, Row, Stack, Text } from '@/components/ui';
import { calculateStatistics } from '@/domain/trends/trendSeries';
import type { TrendDetail } from '@/models/trend';
import { spacing } from '@/theme/tokens';

import { formatTrendChange, formatTrendRange, formatTrendValue } from './trendText';

export function TrendStatisticsCard({ series, meanChange }: TrendDetail): ReactElement {
  const { metric, days, recordedDays } = series;
  const statistics = calculateStatistics(recordedDays);
  const entries = [
    { label: 'Average', value: formatTrendValue(metric, statistics.mean) },
    {
      label: `On the ${days.length} days before`,
      value: meanChange === null ? 'Not enough days' : formatTrendChange(metric, meanChange),
    },
    { label: 'Days covered', value: `${recordedDays.length} of ${days.length}` },
    { label: 'Lowest to highest', value: formatTrendRange(metric, statistics) },
  ];
  return (
    <Card>
      <CardHeader caption={`Last ${days.length} days`} />
      <Row isWrapping align="flex-start" style={styles.grid}>
        {entries.map(({ label, value }) => (
          <Stack key={label} accessible style={styles.cell}>
            <Text variant="detail">{label}</Text>
            <Text variant="rowTitle">{value}</Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.lg },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
