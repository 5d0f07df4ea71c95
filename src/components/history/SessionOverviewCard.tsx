import type { ReactElement } from 'react';

import { getSessionIcon } from '@/components/common/sessionIcons';
import { Card, Divider, Figure, IconTile, Row, Stack, Text } from '@/components/ui';
import { ESTIMATED_RPE } from '@/domain/training/sessionLoad';
import { RATING_LABELS } from '@/models/checkIn';
import { SESSION_LIMITS, type Session } from '@/models/session';
import { formatNumber } from '@/utils/format';

import { StatGrid, type Stat } from './StatGrid';
import { describeLoadMethod, describeSessionDate, describeSessionTime } from './sessionText';

function listStats(session: Session): Stat[] {
  const { durationMin, rpe, feel, avgHr, energyKcal } = session;
  const stats: Stat[] = [
    {
      label: session.isDurationEstimated ? 'Estimated duration' : 'Duration',
      value: formatNumber(durationMin),
      unit: 'min',
    },
  ];
  const rpeScale = `of ${SESSION_LIMITS.rpe.max}`;
  if (rpe !== null) stats.push({ label: 'RPE', value: formatNumber(rpe), unit: rpeScale });
  if (session.loadMethod === 'estimatedRpe') {
    const value = formatNumber(ESTIMATED_RPE[session.activityType]);
    stats.push({ label: 'Estimated RPE', value, unit: rpeScale });
  }
  if (feel !== null) {
    const label = `Felt ${RATING_LABELS.feel[feel - 1]?.toLowerCase()}`;
    stats.push({ label, value: formatNumber(feel), unit: `of ${SESSION_LIMITS.feel.max}` });
  }
  if (avgHr !== null) {
    stats.push({ label: 'Avg heart rate', value: formatNumber(avgHr), unit: 'bpm' });
  }
  if (energyKcal !== null) {
    stats.push({ label: 'Energy', value: formatNumber(energyKcal), unit: 'kcal' });
  }
  return stats;
}

export function SessionOverviewCard({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile name={getSessionIcon(session)} />
        <Stack isFlexible>
          <Text variant="rowTitle">{describeSessionDate(session)}</Text>
          <Text variant="detail">{describeSessionTime(session)}</Text>
        </Stack>
      </Row>
      <Stack accessible>
        <Figure variant="display" value={formatNumber(session.load)} unit="load" />
        <Text>{describeLoadMethod(session)}</Text>
      </Stack>
      <Divider />
      <StatGrid stats={listStats(session)} columnCount={3} />
    </Card>
  );
}
