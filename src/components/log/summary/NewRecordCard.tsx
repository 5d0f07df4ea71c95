import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordBadge } from '@/components/records/RecordBadge';
import { Card, Figure, Row, Stack, Text } from '@/components/ui';
import type { RecordSet } from '@/models/records';
import { useSettingsStore } from '@/stores/settingsStore';
import { addAlpha, colors } from '@/theme/tokens';
import { formatE1rmGain, formatE1rmValue, formatSingleSet } from '@/utils/formatSets';

export function NewRecordCard({ name, record }: { name: string; record: RecordSet }): ReactElement {
  const units = useSettingsStore((settings) => settings.units);
  const { e1rm, previousE1rm, status } = record;
  return (
    <Card accessible gap="sm" style={styles.card}>
      <Row justify="space-between" isWrapping>
        <RecordBadge status={status} label={status === 'current' ? 'New PR' : undefined} />
        <Text variant="label" color="amber">
          {previousE1rm === null ? 'First record' : formatE1rmGain(e1rm, previousE1rm, units)}
        </Text>
      </Row>
      <Row align="flex-end" justify="space-between" isWrapping>
        <Stack style={styles.exercise}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="detail">{formatSingleSet(record, units)}</Text>
        </Stack>
        <Figure value={formatE1rmValue(e1rm, units)} unit={`${units} e1RM`} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: addAlpha(colors.amber, 0.3) },
  exercise: { flexShrink: 1 },
});
