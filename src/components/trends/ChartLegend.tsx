import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { MOVING_AVERAGE_DAYS } from '@/domain/trends/trendSeries';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

/** Names the marks of a trend chart that shows its moving average. */
export function ChartLegend({ rangeLabel }: { rangeLabel: string }): ReactElement {
  const entries = [
    { label: 'Daily', style: styles.daily },
    { label: `${MOVING_AVERAGE_DAYS}-day average`, style: styles.average },
    { label: rangeLabel, style: styles.band },
  ];
  return (
    <Row aria-hidden isWrapping style={styles.legend}>
      {entries.map(({ label, style }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, style]} />
          <Text variant="detail">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  swatch: { width: spacing.md, height: sizes.stroke, borderRadius: radii.bar / 2 },
  daily: { backgroundColor: colors.accent },
  average: { backgroundColor: colors.text },
  band: {
    height: spacing.md,
    backgroundColor: colors.accentTint,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
});
