import { Fragment, type ReactElement } from 'react';

import { Card, CardHeader, Divider, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { MAX_SCORE } from '@/domain/readiness/score';
import { MIN_INSIGHT_GROUP_DAYS } from '@/domain/trends/insights';
import { RATING_LABELS } from '@/models/checkIn';
import { MAX_TREND_DAYS, type Insight } from '@/models/trend';
import { formatCount, formatNumber } from '@/utils/format';

import { describeInsight } from './insightText';

const OUTCOME_SCALES = {
  heartScore: { max: MAX_SCORE, fractionDigits: 0 },
  feel: { max: RATING_LABELS.feel.length, fractionDigits: 1 },
} as const;

function InsightBars({ insight }: { insight: Insight }): ReactElement {
  const { title, measure, groupLabels } = describeInsight(insight);
  const { max, fractionDigits } = OUTCOME_SCALES[insight.outcome];
  return (
    <Stack gap="md">
      <Stack gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail">{measure}</Text>
      </Stack>
      {(['strained', 'rested'] as const).map((group) => (
        <Stack key={group} gap="xs" accessible>
          <Row>
            <Stack isFlexible>
              <Text variant="label">{groupLabels[group]}</Text>
              <Text variant="detail">{formatCount(insight[group].dayCount, 'morning')}</Text>
            </Stack>
            <Text variant="rowTitle" isTabular>
              {formatNumber(insight[group].mean, fractionDigits)}
            </Text>
          </Row>
          <ProgressBar share={insight[group].mean / max} tone="accent" />
        </Stack>
      ))}
    </Stack>
  );
}

export function InsightsCard({ insights }: { insights: readonly Insight[] }): ReactElement {
  return (
    <Card gap="lg">
      <CardHeader caption="Your patterns">
        <Text variant="detail">Last {MAX_TREND_DAYS} days</Text>
      </CardHeader>
      {insights.map((insight) => (
        <Fragment key={insight.factor}>
          <InsightBars insight={insight} />
          <Divider />
        </Fragment>
      ))}
      {insights.length > 0 ? (
        <Text variant="detail">
          A pattern shows what went together, not what caused it. Sick days are left out.
        </Text>
      ) : (
        <Stack gap="xxs">
          <Text variant="rowTitle">No clear pattern yet</Text>
          <Text>
            Tonus compares your mornings after hard days and rest days, and after short and long
            nights. A pattern appears with {MIN_INSIGHT_GROUP_DAYS} or more of each and a difference
            that stands out from daily ups and downs.
          </Text>
        </Stack>
      )}
    </Card>
  );
}
