import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, Stack, Text, useIsCompact } from '@/components/ui';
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
    <View style={[styles.grid, !gridColumnCount && styles.spread]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  spread: { justifyContent: 'space-between' },
});
