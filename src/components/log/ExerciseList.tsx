import { memo, useCallback, useState, type ReactElement } from 'react';

import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import { Banner, Button } from '@/components/ui';
import {
  addExercise,
  addSet,
  findExerciseIndex,
  removeExercise,
  removeSet,
} from '@/domain/log/draftExercises';
import type { DraftErrors } from '@/domain/log/draftInput';
import type { SetField } from '@/domain/log/numericFields';
import { useAction } from '@/hooks/useAction';
import { useExerciseHistories } from '@/hooks/useExerciseHistories';
import type { Exercise } from '@/models/exercise';

import { ExerciseCard } from './ExerciseCard';
import { RemoveSetsSheet } from './RemoveSetsSheet';
import type { SectionProps } from './formProps';

interface ExerciseListProps extends SectionProps<'exercises' | 'sessionId' | 'start' | 'unit'> {
  errors: DraftErrors;
  /** Null unless the keypad edits a set. */
  activeField: SetField | null;
}

export const ExerciseList = memo(function ExerciseList({
  exercises,
  sessionId,
  start,
  unit,
  errors,
  activeField,
  updateDraft,
  activateField,
}: ExerciseListProps): ReactElement {
  const {
    data: loaded,
    errorMessage,
    reload,
    loadLastSets,
  } = useExerciseHistories({ exercises, sessionId, start });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const removalEntry = removalIndex === null ? undefined : exercises[removalIndex];

  const openRemoval = useCallback(
    (exerciseIndex: number) => {
      activateField(null);
      setRemovalIndex(exerciseIndex);
    },
    [activateField],
  );

  const adding = useAction(async (exercise: Exercise) => {
    setIsPickerOpen(false);
    const { index, lastSets } = await loadLastSets(exercise.name);
    const existingIndex = findExerciseIndex(exercises, exercise, index);
    const existingSets = exercises[existingIndex]?.sets;
    if (existingSets) {
      updateDraft((previous) => addSet(previous, existingIndex));
      activateField({ key: 'weight', exerciseIndex: existingIndex, setIndex: existingSets.length });
    } else {
      updateDraft((previous) => addExercise(previous, exercise, lastSets));
      activateField({ key: 'weight', exerciseIndex: exercises.length, setIndex: 0 });
    }
  }, 'The exercise couldn’t be added.');

  return (
    <>
      {errorMessage !== null && (
        <Banner
          icon="alert-circle-outline"
          title="Last time’s sets are unavailable"
          message={errorMessage}
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {exercises.map((entry, exerciseIndex) => (
        <ExerciseCard
          key={entry.name}
          entry={entry}
          exerciseIndex={exerciseIndex}
          exercise={loaded?.index.findByName(entry.name)}
          history={loaded?.histories.get(entry.name)}
          unit={unit}
          activeField={activeField?.exerciseIndex === exerciseIndex ? activeField : null}
          errors={errors}
          updateDraft={updateDraft}
          activateField={activateField}
          onRemove={openRemoval}
        />
      ))}
      <Button
        label="Add exercise"
        icon="plus"
        variant="secondary"
        onPress={() => {
          activateField(null);
          setIsPickerOpen(true);
        }}
      />
      <ExercisePicker
        title="Add exercise"
        isOpen={isPickerOpen}
        isEditable
        onSelect={adding.run}
        onClose={() => setIsPickerOpen(false)}
      />
      {removalIndex !== null && removalEntry && loaded && (
        <RemoveSetsSheet
          entry={removalEntry}
          unit={unit}
          onRemoveSet={(setIndex) => {
            setRemovalIndex(null);
            updateDraft((previous) => removeSet(previous, removalIndex, setIndex));
          }}
          onRemoveExercise={() => {
            setRemovalIndex(null);
            updateDraft((previous) => removeExercise(previous, removalIndex, loaded.index));
          }}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </>
  );
});
