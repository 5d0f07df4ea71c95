import type { ReactElement } from 'react';

import { Card, CardHeader, Divider, Row, Stack, Text } from '@/components/ui';
import {
  FAMILIARITY_DAYS,
  FAMILIARITY_MIN_SESSIONS,
  HALF_LIFE_HOURS,
} from '@/domain/muscles/fatigue';
import type { Familiarity, MuscleState } from '@/models/muscle';
import type { MuscleDetail } from '@/services/muscles';
import { formatCount, formatNumber } from '@/utils/format';

const FAMILIARITY_LABELS: Record<Familiarity, string> = {
  new: 'New',
  familiar: 'Familiar',
  trained: 'Trained',
};

const FAMILIARITY_MEANINGS: Record<Familiarity, string> = {
  new: 'This muscle isn’t used to the work, so it recovers slowly',
  familiar: 'This muscle is getting used to the work',
  trained: 'This muscle is used to the work and recovers quickly',
};

function describeFamiliarity({ familiarity, sessionCount28d }: MuscleState): string {
  const meaning = `${FAMILIARITY_MEANINGS[familiarity]}: its fatigue halves about every ${HALF_LIFE_HOURS[familiarity]} hours.`;
  if (familiarity === 'trained') return meaning;
  const nextLevel = familiarity === 'new' ? 'familiar' : 'trained';
  const missingCount = FAMILIARITY_MIN_SESSIONS[nextLevel] - sessionCount28d;
  return `${meaning} It’s ${formatCount(missingCount, 'session')} short of ${FAMILIARITY_LABELS[nextLevel]}.`;
}

export function RecentUseCard({
  detail: { state, sets28d },
}: {
  detail: MuscleDetail;
}): ReactElement {
  const figures = [
    { label: sets28d === 1 ? 'Set' : 'Sets', value: formatNumber(sets28d) },
    {
      label: state.sessionCount28d === 1 ? 'Session' : 'Sessions',
      value: formatNumber(state.sessionCount28d),
    },
    { label: 'Familiarity', value: FAMILIARITY_LABELS[state.familiarity] },
  ];
  return (
    <Card>
      <CardHeader caption={`Last ${FAMILIARITY_DAYS} days`} />
      <Row justify="space-between" isWrapping>
        {figures.map(({ label, value }) => (
          <Stack key={label} accessible aria-label={`${label}: ${value}`}>
            <Text variant="figure">{value}</Text>
            <Text variant="detail">{label}</Text>
          </Stack>
        ))}
      </Row>
      <Divider />
      <Text>{describeFamiliarity(state)}</Text>
    </Card>
  );
}
