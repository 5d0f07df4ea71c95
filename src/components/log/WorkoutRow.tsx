import { useState, type ReactElement } from 'react';

import { joinFacts } from '@/components/common/joinFacts';
import { getSessionIcon } from '@/components/common/sessionIcons';
import { Button, ListRow, Sheet, Stack } from '@/components/ui';
import { attachDraftWorkout, detachDraftWorkout } from '@/domain/log/draftWorkouts';
import { getWorkoutDurationMin, getWorkoutType } from '@/domain/training/workoutMatching';
import type { HealthWorkout } from '@/models/health';
import { SPORT_DEFINITIONS } from '@/models/sport';
import {
  capitalizeText,
  formatCount,
  formatDuration,
  formatNumber,
  formatRelativeDateTime,
} from '@/utils/format';

import type { StableFormProps } from './formProps';

function describeWorkout(workout: HealthWorkout, now: number): string {
  const measurements = [
    formatDuration(getWorkoutDurationMin(workout)),
    workout.avgHr && `${formatNumber(workout.avgHr)} bpm`,
    workout.energyKcal && `${formatNumber(workout.energyKcal)} kcal`,
  ];
  const startText = capitalizeText(formatRelativeDateTime(workout.start, now));
  return `${startText}\n${joinFacts(measurements.filter((text) => typeof text === 'string'))}`;
}

export function AttachedWorkoutRow({
  workout,
  data,
  updateDraft,
}: StableFormProps & { workout: HealthWorkout }): ReactElement {
  // An imported session is its workout, so detaching the two would count it twice.
  const isDetachable = data.storedSession?.origin !== 'health';
  return (
    <ListRow
      icon="watch"
      tone="green"
      title={`${SPORT_DEFINITIONS[workout.sport].label} attached`}
      subtitle={describeWorkout(workout, data.now)}
      value={
        isDetachable && (
          <Button
            label="Detach"
            variant="link"
            onPress={() => updateDraft((draft) => detachDraftWorkout(draft, workout))}
          />
        )
      }
    />
  );
}

export function AttachWorkoutRow({
  workouts,
  data,
  updateDraft,
}: StableFormProps & { workouts: readonly HealthWorkout[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectWorkout(workout: HealthWorkout): void {
    setIsOpen(false);
    updateDraft((draft) => attachDraftWorkout(draft, workout));
  }

  return (
    <>
      <ListRow
        icon="watch"
        title="Attach a health workout"
        subtitle={`${formatCount(workouts.length, 'workout')} without details`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Attach a health workout" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Stack>
          {workouts.map((workout) => (
            <ListRow
              key={workout.id}
              icon={getSessionIcon({ activityType: getWorkoutType(workout), sport: workout.sport })}
              title={SPORT_DEFINITIONS[workout.sport].label}
              subtitle={describeWorkout(workout, data.now)}
              onPress={() => selectWorkout(workout)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
