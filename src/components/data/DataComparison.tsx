import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Row, Stack, Text } from '@/components/ui';
import type { DataSummary } from '@/models/backup';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '@/theme/tokens';
import { formatDate, formatNumber } from '@/utils/format';

const MEASURES: Record<string, (summary: DataSummary) => string> = {
  Sessions: ({ rowCounts }) => formatNumber(rowCounts.sessions),
  'Check-ins': ({ rowCounts }) => formatNumber(rowCounts.checkIns),
  'Health readings': ({ rowCounts }) => formatNumber(rowCounts.samples),
  'Last session': ({ latestSessionDate }) =>
    latestSessionDate === null ? 'None' : formatDate(latestSessionDate, 'withYear'),
};

/** Three columns cannot stack, so their font scale is capped. */
function Cell(props: ComponentProps<typeof Text>): ReactElement {
  return <Text isFlexible maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} {...props} />;
}

interface DataComparisonProps {
  phone: DataSummary;
  backup: DataSummary;
}

export function DataComparison({ phone, backup }: DataComparisonProps): ReactElement {
  return (
    <Stack>
      <Row style={styles.row} aria-hidden>
        <Stack isFlexible />
        <Cell variant="caption" align="right">
          Phone
        </Cell>
        <Cell variant="caption" color="accent" align="right">
          Backup
        </Cell>
      </Row>
      {Object.entries(MEASURES).map(([label, formatMeasure]) => (
        <Stack
          key={label}
          accessible
          aria-label={`${label}: ${formatMeasure(phone)} on this phone, ${formatMeasure(backup)} in the backup`}
        >
          <Divider />
          <Row style={styles.row}>
            <Cell variant="detail">{label}</Cell>
            <Cell variant="detailStrong" color="textSecondary" align="right">
              {formatMeasure(phone)}
            </Cell>
            <Cell variant="detailStrong" align="right">
              {formatMeasure(backup)}
            </Cell>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
