import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Button, ConfirmDialog, Sheet, Stack } from '@/components/ui';
import { findNameError } from '@/domain/exercises/customExercise';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { Exercise } from '@/models/exercise';
import { saveCustomExercise } from '@/services/customExercises';
import type { ExerciseLibrary } from '@/services/exerciseLibrary';

import { ExerciseFields, type ExerciseValues } from './ExerciseFields';
import { ExerciseRemoval } from './ExerciseRemoval';

/** A custom exercise to edit, or the name with which to create one. */
export type EditorSubject = Exercise | string;

interface ExerciseEditorProps {
  subject: EditorSubject;
  library: ExerciseLibrary;
  onCreate?: (exercise: Exercise) => void;
  onClose: () => void;
}

function getInitialValues(subject: EditorSubject): ExerciseValues {
  if (typeof subject !== 'string') return subject;
  return { name: subject, muscles: {}, pattern: null, equipment: null, isAssisted: false };
}

/** A sheet that creates, edits, renames or merges a custom exercise. */
export function ExerciseEditor({
  subject,
  library,
  onCreate,
  onClose,
}: ExerciseEditorProps): ReactElement {
  const context = useAppContext();
  const scrollRef = useRef<ScrollView>(null);
  const [changes, setChanges] = useState<Partial<ExerciseValues> | null>(null);
  const [isShowingError, setIsShowingError] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const stored = typeof subject === 'string' ? undefined : subject;
  const values = { ...getInitialValues(subject), ...changes };
  const nameError = findNameError(values.name, library.index, stored?.id);

  const saving = useAction(async () => {
    const exercise = await saveCustomExercise(context, values, stored?.id);
    onClose();
    if (!stored) onCreate?.(exercise);
  }, 'The exercise wasn’t saved.');

  function submitValues(): void {
    Keyboard.dismiss();
    if (!nameError) {
      void saving.run();
      return;
    }
    setIsShowingError(true);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <>
      <Sheet
        title={stored ? 'Edit exercise' : 'New exercise'}
        // Closed behind the question, and reopened with its values, because a swipe cannot be undone.
        isOpen={!isConfirmingClose}
        isFullHeight
        onClose={changes ? () => setIsConfirmingClose(true) : onClose}
        footer={<Button label="Save exercise" isBusy={saving.isRunning} onPress={submitValues} />}
      >
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
        >
          <Stack gap="lg">
            <ExerciseFields
              values={values}
              nameError={isShowingError ? nameError : undefined}
              onChange={(fieldChanges) => setChanges({ ...changes, ...fieldChanges })}
            />
            {stored && <ExerciseRemoval exercise={stored} library={library} onRemoved={onClose} />}
          </Stack>
        </ScrollView>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingClose}
        title="Discard your changes?"
        message="This exercise hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
