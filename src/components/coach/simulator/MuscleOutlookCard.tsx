import type { ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Card, CardHeader, Text } from '@/components/ui';
import { formatDayPart } from '@/domain/coaching/phrases';
import type { Simulation } from '@/domain/coaching/simulation';
import { ACTIVITY_LABELS, isRestorativeType, type ActivityType } from '@/models/activity';
import { capitalizeText } from '@/utils/format';
import { HOUR_MS } from '@/utils/time';

function describeRecoveryTime(readyAt: number | null, endsAt: number, now: number): string {
  if (readyAt === null) return 'Stays ready';
  const hourCount = Math.max(1, Math.round((readyAt - endsAt) / HOUR_MS));
  return `In ${hourCount} h · ${capitalizeText(formatDayPart(readyAt, now))}`;
}

interface MuscleOutlookCardProps {
  simulation: Simulation;
  activityType: ActivityType;
  now: number;
}

export function MuscleOutlookCard({
  simulation: { muscles, endsAt },
  activityType,
  now,
}: MuscleOutlookCardProps): ReactElement {
  if (muscles.length === 0) {
    return (
      <Card gap="sm">
        <CardHeader caption="Ready again" />
        <Text>
          {isRestorativeType(activityType)
            ? `${ACTIVITY_LABELS[activityType]} adds no muscle fatigue.`
            : 'Choose muscles above to see how long they would need.'}
        </Text>
      </Card>
    );
  }
  return (
    <Card gap="none">
      <CardHeader caption="Ready again" />
      {muscles.map((state) => (
        <MuscleRecoveryRow
          key={state.muscle}
          state={state}
          now={now}
          subtitle={describeRecoveryTime(state.readyAt, endsAt, now)}
        />
      ))}
      <Text variant="detail">As of the end of a session that starts now.</Text>
    </Card>
  );
}
