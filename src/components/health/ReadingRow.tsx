import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HEALTH_KIND_ICONS } from '@/components/common/healthIcons';
import { Figure, IconTile, Row, Stack, Text } from '@/components/ui';
import { HEALTH_KIND_LABELS, type HealthKind } from '@/models/health';
import type { LatestReading } from '@/models/healthSync';
import type { LocalDate } from '@/models/time';
import { spacing } from '@/theme/tokens';
import { capitalizeText, formatDuration, formatNumber, formatRelativeDate } from '@/utils/format';

/** A kind without a unit is a duration. */
const UNITS: Partial<Record<HealthKind, string>> = {
  hrv: 'ms',
  rhr: 'bpm',
  hr: 'bpm',
  energy: 'kcal',
};

interface ReadingRowProps {
  kind: HealthKind;
  latest: LatestReading['latest'];
  /** Why there is no current value. */
  explanation: string | null;
  today: LocalDate;
}

export function ReadingRow({ kind, latest, explanation, today }: ReadingRowProps): ReactElement {
  const unit = UNITS[kind];
  return (
    <Row accessible gap="md" align={explanation ? 'flex-start' : 'center'} style={styles.row}>
      <IconTile name={HEALTH_KIND_ICONS[kind]} tone={explanation ? 'amber' : 'accent'} />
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
