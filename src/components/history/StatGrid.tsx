import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Figure, Row, Stack, Text, useIsCompact } from '@/components/ui';
import { spacing } from '@/theme/tokens';

export interface Stat {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
}

interface StatGridProps {
  stats: readonly Stat[];
  /** By default the stats spread over one row. A compact layout always has two columns. */
  columnCount?: number;
}

const COMPACT_COLUMN_COUNT = 2;

export function StatGrid({ stats, columnCount }: StatGridProps): ReactElement {
  const gridColumnCount = useIsCompact() ? COMPACT_COLUMN_COUNT : columnCount;
  return (
    <Row
      isWrapping
      gap="none"
      align="flex-start"
      justify={gridColumnCount ? 'flex-start' : 'space-between'}
      style={styles.grid}
    >
      {stats.map(({ label, value, unit }) => (
        <Stack
          key={label}
          accessible
          aria-label={`${label}: ${[value ?? 'none', unit].join(' ').trim()}`}
          style={gridColumnCount ? { width: `${Math.floor(100 / gridColumnCount)}%` } : undefined}
        >
          <Figure value={value ?? '–'} unit={unit} />
          <Text variant="detail">{label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
});
