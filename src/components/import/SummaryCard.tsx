import type { ReactElement } from 'react';

import {
  Card,
  Divider,
  Figure,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import type { ImportSource, ImportSummary } from '@/models/import';
import type { ColorName } from '@/theme/tokens';
import { formatCount, formatNumber } from '@/utils/format';
import { sumValues } from '@/utils/math';

import { formatImportRange, WARNING_REASONS } from './summaryLabels';

interface SummaryCardProps {
  source: ImportSource;
  fileName: string;
  summary: ImportSummary;
  /** False until the user has said which way round the dates are. */
  areDatesKnown?: boolean;
}

interface FactProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function Fact({ icon, text, color }: FactProps): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} color={color} />
      <Text color={color ?? 'text'} isFlexible>
        {text}
      </Text>
    </Row>
  );
}

export function SummaryCard({
  source,
  fileName,
  summary,
  areDatesKnown = true,
}: SummaryCardProps): ReactElement {
  const { sessionCount, setCount, dateRange, mergedSessionCount, duplicateSessionCount } = summary;
  const faultyRowCount = sumValues(
    WARNING_REASONS.map((reason) => summary.skippedRowCounts[reason]),
  );
  return (
    <Card>
      <Row gap="md">
        <IconTile name="file-document-outline" />
        <Stack isFlexible>
          <Text variant="rowTitle" role="heading">
            {source} export
          </Text>
          <Text variant="detail" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Figure
        variant="display"
        value={formatNumber(sessionCount)}
        unit={sessionCount === 1 ? 'session' : 'sessions'}
      />
      {dateRange && areDatesKnown && (
        <Fact icon="calendar-range" text={formatImportRange(dateRange)} />
      )}
      <Fact icon="dumbbell" text={formatCount(setCount, 'working set')} />
      {mergedSessionCount > 0 && (
        <Fact
          icon="watch"
          text={`${formatCount(mergedSessionCount, 'session')} merged with a workout already in Tonus`}
        />
      )}
      {duplicateSessionCount > 0 && (
        <Fact
          icon="check-all"
          text={`${formatCount(duplicateSessionCount, 'session')} already in Tonus, left out`}
        />
      )}
      {faultyRowCount > 0 && areDatesKnown && (
        <Fact
          icon="alert-outline"
          color="amber"
          text={`${formatCount(faultyRowCount, 'faulty row')} left out`}
        />
      )}
    </Card>
  );
}
