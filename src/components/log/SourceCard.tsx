import type { ReactElement } from 'react';

import { ListCard, SelectRow } from '@/components/ui';
import { findAttachedWorkout, listCompatibleWorkouts } from '@/domain/log/draftWorkouts';
import { selectSplitDay } from '@/domain/log/suggestions';

import { SportRow } from './SportRow';
import { AttachedWorkoutRow, AttachWorkoutRow } from './WorkoutRow';
import type { FormProps } from './formProps';

const NO_DAY = 'none';

/** The choices that fill in the rest of the form: split day, sport and health workout. */
export function SourceCard(form: FormProps): ReactElement | null {
  const { data, draft, sections, updateDraft } = form;
  const attachedWorkout = findAttachedWorkout(draft, data);
  const workouts = attachedWorkout ? [] : listCompatibleWorkouts(data.workouts, draft.activityType);
  const dayOptions = data.splitDays.map(({ id, name }) => ({
    value: id,
    label: id === data.plannedDayId && draft.sessionId === null ? `${name} · planned` : name,
  }));

  const rows = [
    sections.sportPosition === 'first' && <SportRow key="sport" {...form} />,
    sections.hasSplitDay && dayOptions.length > 0 && (
      <SelectRow
        key="splitDay"
        title="Split day"
        icon="calendar-week"
        options={[...dayOptions, { value: NO_DAY, label: 'Not part of my split' }]}
        value={dayOptions.find(({ value }) => value === draft.splitDayId)?.value ?? NO_DAY}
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
}
