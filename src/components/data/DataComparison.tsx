import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Row, Stack, Text } from '@/components/ui';
import type { DataSummary } from '@/models/backup';
import { spacing } from '@/theme/tokens';
import { formatDate, formatNumber } from '@/utils/format';

const MEASURES: Record<string, (summary: DataSummary) => string> = {
  Sessions: ({ rowCounts }) => formatNumber(rowCounts.sessions),
  'Check-ins': ({ rowCounts }) => formatNumber(rowCounts.checkIns),
  'Health readings': ({ rowCounts }) => formatNumber(rowCounts.samples),
  'Last session': ({ latestSessionDate }) =>
    latestSessionDate === null ? 'None' : formatDate(latestSessionDate, 'withYear'),
};

interface DataComparisonProps {
  phone: DataSummary;
  backup: DataSummary;
}

export function DataComparison({ phone, backup }: DataComparisonProps): ReactElement {
  return (
    <Stack>
      <Row style={styles.row} aria-hidden>
        <Stack isFlexible />
        <Text variant="caption" align="right" isFlexible>
          Phone
        </Text>
        <Text variant="caption" color="accent" align="right" isFlexible>
          Backup
        </Text>
      </Row>
      {Object.entries(MEASURES).map(([label, formatMeasure]) => (
        <Stack
          key={label}
          accessible
          aria-label={`${label}: ${formatMeasure(phone)} on this phone, ${formatMeasure(backup)} in the backup`}
        >
          <Divider />
          <Row style={styles.row}>
            <Text variant="detail" isFlexible>
              {label}
            </Text>
            <Text variant="detailStrong" color="textSecondary" align="right" isFlexible>
              {formatMeasure(phone)}
            </Text>
            <Text variant="detailStrong" align="right" isFlexible>
              {formatMeasure(backup)}
            </Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
