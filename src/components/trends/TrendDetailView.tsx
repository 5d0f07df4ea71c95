import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArticleRow } from '@/components/learn/ArticleRow';
import { ARTICLE_ICONS } from '@/components/learn/articleIcons';
import { Button, Card, CardHeader, EmptyState, ListCard, Text } from '@/components/ui';
import type { TrendDetail } from '@/models/trend';

import { TrendChartCard } from './TrendChartCard';
import { TrendStatisticsCard } from './TrendStatisticsCard';
import { METRIC_DEFINITIONS } from './metricDefinitions';
import { explainDay } from './trendText';

const SOURCE_ACTION_LABELS = { HealthData: 'Check health data', LogSession: 'Log a session' };

export function TrendDetailView({ detail }: { detail: TrendDetail }): ReactElement {
  const navigation = useNavigation();
  const { metric, range, days, recordedDays } = detail.series;
  const { emptyMessage, sourceScreen, articleId } = METRIC_DEFINITIONS[metric];
  const latestDay = recordedDays.at(-1);
  return (
    <>
      {latestDay ? (
        <>
          <TrendChartCard series={detail.series} latestDay={latestDay} />
          <TrendStatisticsCard {...detail} />
          <Card gap="sm">
            <CardHeader caption="What it means" color="accent" />
            <Text color="text">{explainDay(metric, latestDay, range.to)}</Text>
          </Card>
        </>
      ) : (
        <EmptyState
          illustration={ARTICLE_ICONS[articleId]}
          title={`Nothing in the last ${days.length} days`}
          message={emptyMessage}
        >
          <Button
            label={SOURCE_ACTION_LABELS[sourceScreen]}
            variant="secondary"
            onPress={() => navigation.navigate(sourceScreen)}
          />
        </EmptyState>
      )}
      <ListCard>
        <ArticleRow articleId={articleId} />
      </ListCard>
    </>
  );
}
