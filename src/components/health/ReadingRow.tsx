import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Figure, IconTile, Row, Stack, Text, type IconName } from '@/components/ui';
import { HEALTH_KIND_LABELS, type HealthKind } from '@/models/health';
import type { LatestReading } from '@/models/healthSync';
import type { LocalDate } from '@/models/time';
import { spacing } from '@/theme/tokens';
import { capitalizeText, formatDuration, formatNumber, formatRelativeDate } from '@/utils/format';

/** A kind without a unit is a duration. */
const KIND_STYLES: Record<HealthKind, { icon: IconName; unit?: string }> = {
  hrv: { icon: 'heart-pulse', unit: 'ms' },
  sleep: { icon: 'weather-night' },
  rhr: { icon: 'heart-outline', unit: 'bpm' },
  workout: { icon: 'run' },
  hr: { icon: 'pulse', unit: 'bpm' },
  energy: { icon: 'fire', unit: 'kcal' },
};

interface ReadingRowProps {
  kind: HealthKind;
  latest: LatestReading['latest'];
  /** Why there is no current value. */
  explanation: string | null;
  today: LocalDate;
}

export function ReadingRow({ kind, latest, explanation, today }: ReadingRowProps): ReactElement {
  const { icon, unit } = KIND_STYLES[kind];
  return (
    <Row accessible gap="md" align={explanation ? 'flex-start' : 'center'} style={styles.row}>
      <IconTile name={icon} tone={explanation ? 'amber' : 'accent'} />
      <Stack isFlexible gap="xxs">
        <Row justify="space-between" isWrapping>
          <Stack style={styles.title}>
            <Text variant="rowTitle">{HEALTH_KIND_LABELS[kind]}</Text>
            {latest && (
              <Text variant="detail">{capitalizeText(formatRelativeDate(latest.date, today))}</Text>
            )}
          </Stack>
          {latest && (
            <Figure
              variant="rowTitle"
              value={unit ? formatNumber(latest.value) : formatDuration(latest.value)}
              unit={unit}
            />
          )}
        </Row>
        {explanation && <Text variant="detail">{explanation}</Text>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { flexShrink: 1 },
});
