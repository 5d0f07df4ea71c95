import { memo, type ReactElement } from 'react';

import { ListCard, SelectRow } from '@/components/ui';
import { listCompatibleWorkouts } from '@/domain/log/draftWorkouts';
import { selectSplitDay } from '@/domain/log/suggestions';
import type { HealthWorkout } from '@/models/health';

import { SportRow } from './SportRow';
import { AttachedWorkoutRow, AttachWorkoutRow } from './WorkoutRow';
import type { SectionProps } from './formProps';

interface SourceCardProps extends SectionProps<'activityType' | 'sport' | 'splitDayId'> {
  attachedWorkout: HealthWorkout | undefined;
}

const NO_DAY = 'none';

/** The choices that fill in the rest of the form: split day, sport and health workout. */
export const SourceCard = memo(function SourceCard(form: SourceCardProps): ReactElement | null {
  const { data, sections, activityType, splitDayId, attachedWorkout, updateDraft } = form;
  const workouts = attachedWorkout ? [] : listCompatibleWorkouts(data.workouts, activityType);
  const dayOptions = data.splitDays.map(({ id, name }) => ({
    value: id,
    label: id === data.plannedDayId && !data.storedSession ? `${name} · planned` : name,
  }));

  const rows = [
    sections.sportPosition === 'first' && <SportRow key="sport" {...form} />,
    sections.hasSplitDay && dayOptions.length > 0 && (
      <SelectRow
        key="splitDay"
        title="Split day"
        icon="calendar-week"
        options={[...dayOptions, { value: NO_DAY, label: 'Not part of my split' }]}
        value={dayOptions.find(({ value }) => value === splitDayId)?.value ?? NO_DAY}
        onChange={(value) => {
          form.activateField(null);
          updateDraft((previous) =>
            selectSplitDay(previous, value === NO_DAY ? null : value, data),
          );
        }}
      />
    ),
    attachedWorkout && <AttachedWorkoutRow key="attached" {...form} workout={attachedWorkout} />,
    workouts.length > 0 && <AttachWorkoutRow key="attach" {...form} workouts={workouts} />,
  ];
  return rows.some(Boolean) ? <ListCard>{rows}</ListCard> : null;
});
