import type { ReactElement } from 'react';

import { Card, CardHeader, ListCard, ListRow } from '@/components/ui';
import { formatMuscleList } from '@/domain/coaching/phrases';
import type { CheckIn } from '@/models/checkIn';
import type { ReadinessDay } from '@/models/readiness';

import { CheckInForm } from './CheckInForm';

function summarizeCheckIn({ feel, soreness, stress, isSick, flaggedMuscles }: CheckIn): string {
  const lines = [
    `Feel ${feel} · soreness ${soreness} · stress ${stress}${isSick ? ' · sick' : ''}`,
  ];
  if (flaggedMuscles.length > 0) lines.push(`Sore: ${formatMuscleList(flaggedMuscles)}`);
  return lines.join('\n');
}

export function CheckInCard({
  day,
  onEdit,
}: {
  day: ReadinessDay;
  onEdit: () => void;
}): ReactElement {
  if (day.checkIn) {
    const summary = summarizeCheckIn(day.checkIn);
    return (
      <ListCard>
        <ListRow
          icon="check"
          tone="green"
          title="Checked in"
          subtitle={summary}
          accessibilityLabel={`Edit check-in. ${summary}`}
          onPress={onEdit}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <CardHeader caption="How do you feel today?" />
      {/* The key resets the ratings at midnight. */}
      <CheckInForm key={day.date} day={day} buttonVariant="secondary" />
    </Card>
  );
}
