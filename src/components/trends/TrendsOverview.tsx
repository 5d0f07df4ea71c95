import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ImportPrompt } from '@/components/common/ImportPrompt';
import { Button, EmptyState, Stack } from '@/components/ui';
import type { Trends } from '@/models/trend';

import { ChartLegend } from './ChartLegend';
import { FeelCard } from './FeelCard';
import { InsightsCard } from './InsightsCard';
import { MIN_AVERAGED_DAYS, TrendCard } from './TrendCard';

function NoTrends(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        illustration="chart-line"
        title="No trends yet"
        message="Your readiness, sleep, heart and training charts start with your first session, check-in or night with a watch on."
      >
        <Button label="Log a session" onPress={() => navigation.navigate('LogSession')} />
        <Button
          label="Set up health data"
          variant="secondary"
          onPress={() => navigation.navigate('HealthData')}
        />
      </EmptyState>
      <ImportPrompt />
    </>
  );
}

export function TrendsOverview({ trends }: { trends: Trends }): ReactElement {
  if (!trends.hasData) return <NoTrends />;
  const hasMovingAverages = trends.series.some(({ days }) => days.length >= MIN_AVERAGED_DAYS);
  return (
    <>
      {hasMovingAverages && (
        <Stack align="center">
          <ChartLegend rangeLabel="Your range" />
        </Stack>
      )}
      {trends.series.map((series) => (
        <TrendCard key={series.metric} series={series} />
      ))}
      <FeelCard feelPoints={trends.feelPoints} agreement={trends.agreement} />
      <InsightsCard insights={trends.insights} />
    </>
  );
}
