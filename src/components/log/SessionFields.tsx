import type { ReactElement } from 'react';

import { resolveDraftStart } from '@/domain/log/draftTime';
import { findAttachedWorkout } from '@/domain/log/draftWorkouts';
import { isSetField } from '@/domain/log/numericFields';
import { getDefaultSessionName } from '@/domain/training/sessionName';

import { EffortCard } from './EffortCard';
import { ExerciseList } from './ExerciseList';
import { MeasurementTiles } from './MeasurementTiles';
import { MovementCard } from './MovementCard';
import { MusclesCard } from './MusclesCard';
import { NotesCard } from './NotesCard';
import { SourceCard } from './SourceCard';
import type { FormProps } from './formProps';

/** The form's sections in screen order, each with the values that it shows. */
export function SessionFields({ draft, errors, activeField, ...form }: FormProps): ReactElement {
  const { data, sections } = form;
  const { activityType, sport } = draft;
  const splitDayId = sections.hasSplitDay ? draft.splitDayId : null;
  const activeSetField = activeField && isSetField(activeField) ? activeField : null;
  return (
    <>
      <SourceCard
        {...form}
        activityType={activityType}
        sport={sport}
        splitDayId={splitDayId}
        attachedWorkout={findAttachedWorkout(draft, data)}
      />
      <MeasurementTiles
        {...form}
        start={resolveDraftStart(draft, data.now)}
        durationMin={draft.durationMin}
        avgHr={draft.avgHr}
        energyKcal={draft.energyKcal}
        errors={errors}
        activeField={activeSetField ? null : activeField}
      />
      <EffortCard {...form} rpe={draft.rpe} />
      {sections.hasExercises && (
        <ExerciseList
          {...form}
          exercises={draft.exercises}
          sessionId={draft.sessionId}
          start={draft.start}
          unit={draft.unit}
          errors={errors}
          activeField={activeSetField}
        />
      )}
      <MusclesCard {...form} muscles={draft.muscles} error={errors.get('muscles')} />
      {sections.hasExercises && (
        <MovementCard
          {...form}
          activityType={activityType}
          sport={sport}
          patterns={draft.patterns}
          equipment={draft.equipment}
        />
      )}
      <NotesCard
        {...form}
        feel={draft.feel}
        name={draft.name}
        notes={draft.notes}
        defaultName={getDefaultSessionName({ activityType, sport, splitDayId }, data.splitDays)}
        errors={errors}
      />
    </>
  );
}
