import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import type { RecordedDay, TrendSeries } from '@/models/trend';
import { capitalizeText, formatRelativeDate } from '@/utils/format';

import { TrendChart } from './TrendChart';
import { TrendFigure } from './TrendFigure';
import { METRIC_DEFINITIONS } from './metricDefinitions';
import { describeSeries, describeRangePosition } from './trendText';

const CHART_HEIGHT = 128;
/** From this range on, daily values are too dense to show a direction without their average. */
export const MIN_AVERAGED_DAYS = 60;

function LatestValue({ series, day }: { series: TrendSeries; day: RecordedDay }): ReactElement {
  const position = describeRangePosition(series.metric, day);
  return (
    <Row justify="space-between" isWrapping>
      <TrendFigure metric={series.metric} value={day.value} />
      <Text
        variant={position.color === 'textSecondary' ? 'detail' : 'detailStrong'}
        color={position.color}
      >
        {position.label}
      </Text>
    </Row>
  );
}

export function TrendCard({ series }: { series: TrendSeries }): ReactElement {
  const navigation = useNavigation();
  const { metric, range, days, recordedDays } = series;
  const { title, emptyMessage } = METRIC_DEFINITIONS[metric];
  const latestDay = recordedDays.at(-1);
  return (
    <Touchable
      aria-label={describeSeries(series)}
      onPress={() => navigation.navigate('TrendDetail', { metric, dayCount: days.length })}
    >
      <Card gap="xs">
        <Row gap="xs">
          <Row isFlexible justify="space-between" gap="xs" isWrapping>
            <Text variant="caption">{title}</Text>
            {latestDay && latestDay.date !== range.to && (
              <Text variant="detail">
                {capitalizeText(formatRelativeDate(latestDay.date, range.to))}
              </Text>
            )}
          </Row>
          <Icon name="chevron-right" />
        </Row>
        {latestDay ? (
          <>
            <LatestValue series={series} day={latestDay} />
            <View aria-hidden>
              <TrendChart
                series={series}
                height={CHART_HEIGHT}
                // ACWR is already a ratio of averages.
                hasMovingAverage={days.length >= MIN_AVERAGED_DAYS && metric !== 'acwr'}
                hasRangeTicks
              />
            </View>
          </>
        ) : (
          <Stack gap="xxs">
            <Text variant="rowTitle">Nothing in the last {days.length} days</Text>
            <Text>{emptyMessage}</Text>
          </Stack>
        )}
      </Card>
    </Touchable>
  );
}
