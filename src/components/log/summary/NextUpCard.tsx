import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { TodaySnapshot } from '@/models/today';
import { formatRelativeDateTime } from '@/utils/format';

function describeReadiness({ limitingMuscle, now }: TodaySnapshot): string {
  if (!limitingMuscle?.readyAt) return 'All of its muscles are ready';
  const readyTime = formatRelativeDateTime(limitingMuscle.readyAt, now);
  return `${MUSCLE_LABELS[limitingMuscle.muscle]} ready ${readyTime}`;
}

export function NextUpCard({ today }: { today: TodaySnapshot }): ReactElement | null {
  if (!today.plan.day) return null;
  return (
    <ListCard>
      <ListRow
        icon="calendar-arrow-right"
        title={`Next up: ${today.plan.day.name}`}
        subtitle={describeReadiness(today)}
      />
    </ListCard>
  );
}
