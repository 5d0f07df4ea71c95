import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { formatDayPart, formatMuscleName } from '@/domain/coaching/phrases';
import type { NextDayOutlook } from '@/domain/coaching/simulation';
import { capitalizeText, formatRelativeDateTime } from '@/utils/format';

export function NextDayCard({
  outlook: { day, plannedAt, unreadyMuscle },
  now,
}: {
  outlook: NextDayOutlook;
  now: number;
}): ReactElement {
  const plannedTime = formatDayPart(plannedAt, now);
  return (
    <ListCard>
      {unreadyMuscle ? (
        <ListRow
          icon="calendar-clock"
          tone="amber"
          title={`${capitalizeText(day.name)} would have to wait`}
          subtitle={`It’s next in your split, but your ${formatMuscleName(unreadyMuscle.state.muscle)} wouldn’t be ready until ${formatRelativeDateTime(unreadyMuscle.readyAt, now)}.`}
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
