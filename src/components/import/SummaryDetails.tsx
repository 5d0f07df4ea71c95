import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ListRow, Text } from '@/components/ui';
import { ADJUSTMENTS, SKIP_REASONS, type ImportSummary } from '@/models/import';
import { formatNumber } from '@/utils/format';

import {
  getAdjustmentLabels,
  getSkipLabels,
  WARNING_REASONS,
  type CountLabel,
} from './summaryLabels';

interface CountSectionProps<Key extends string> {
  title: string;
  keys: readonly Key[];
  counts: Record<Key, number>;
  labels: Record<Key, CountLabel>;
  warningKeys?: readonly Key[];
}

function CountSection<Key extends string>({
  title,
  keys,
  counts,
  labels,
  warningKeys = [],
}: CountSectionProps<Key>): ReactElement | null {
  const usedKeys = keys.filter((key) => counts[key] > 0);
  if (usedKeys.length === 0) return null;
  return (
    <ListSection title={title}>
      {usedKeys.map((key) => (
        <ListRow
          key={key}
          {...labels[key]}
          value={
            <Text variant="rowTitle" color={warningKeys.includes(key) ? 'amber' : 'text'}>
              {formatNumber(counts[key])}
            </Text>
          }
        />
      ))}
    </ListSection>
  );
}

interface SummaryDetailsProps {
  summary: ImportSummary;
  unreadableRowMessage: string | null;
}

/** What is estimated and what is skipped, each with its reason. */
export function SummaryDetails({
  summary,
  unreadableRowMessage,
}: SummaryDetailsProps): ReactElement {
  return (
    <>
      <CountSection
        title="Estimated or adjusted"
        keys={ADJUSTMENTS}
        counts={summary.adjustmentCounts}
        labels={getAdjustmentLabels()}
      />
      <CountSection
        title="Skipped rows"
        keys={SKIP_REASONS}
        counts={summary.skippedRowCounts}
        labels={getSkipLabels(unreadableRowMessage)}
        warningKeys={WARNING_REASONS}
      />
    </>
  );
}
