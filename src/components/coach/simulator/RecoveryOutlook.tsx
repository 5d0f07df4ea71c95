import type { ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Card, CardHeader, ListCard, ListRow, Text } from '@/components/ui';
import { formatDayPart, formatMuscleName } from '@/domain/coaching/phrases';
import type { NextDayOutlook, Simulation } from '@/domain/coaching/simulation';
import { ACTIVITY_LABELS, isRestorativeType, type ActivityType } from '@/models/activity';
import { capitalizeText, formatRelativeDateTime } from '@/utils/format';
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

export function NextDayCard({
  outlook: { day, plannedAt, blocker },
  now,
}: {
  outlook: NextDayOutlook;
  now: number;
}): ReactElement {
  const plannedTime = formatDayPart(plannedAt, now);
  return (
    <ListCard>
      {blocker ? (
        <ListRow
          icon="calendar-clock"
          tone="amber"
          title={`${capitalizeText(day.name)} would have to wait`}
          subtitle={`It’s next in your split, but your ${formatMuscleName(blocker.state.muscle)} wouldn’t be ready until ${formatRelativeDateTime(blocker.readyAt, now)}.`}
        />
      ) : (
        <ListRow
          icon="calendar-check"
          tone="green"
          title={`${capitalizeText(day.name)} would be ready`}
          subtitle={`It’s next in your split, and you could train it ${plannedTime}.`}
        />
      )}
    </ListCard>
  );
}
