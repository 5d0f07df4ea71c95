import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, Sheet, showToast, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { Exercise } from '@/models/exercise';
import { deleteCustomExercise, mergeExercises } from '@/services/customExercises';
import type { ExerciseLibrary } from '@/services/exerciseLibrary';
import { formatCount } from '@/utils/format';

import { ExerciseSearch } from './ExerciseSearch';

interface ExerciseRemovalProps {
  exercise: Exercise;
  library: ExerciseLibrary;
  onRemoved: () => void;
}

/** Merges a custom exercise into another or, if it has no history, deletes it. */
export function ExerciseRemoval({
  exercise,
  library,
  onRemoved,
}: ExerciseRemovalProps): ReactElement {
  const context = useAppContext();
  const [step, setStep] = useState<'idle' | 'choosingTarget' | 'confirmingDelete'>('idle');
  const [target, setTarget] = useState<Exercise | null>(null);
  const sessionCount = library.sessionCounts.get(exercise.id) ?? 0;

  const merging = useAction(async ({ id, name }: Exercise) => {
    await mergeExercises(context, exercise.id, id);
    showToast(`Merged into ${name}`);
    onRemoved();
  }, 'The exercises weren’t merged.');

  const deleting = useAction(async () => {
    await deleteCustomExercise(context, exercise.id);
    showToast('Exercise deleted');
    onRemoved();
  }, 'The exercise wasn’t deleted.');

  return (
    <Stack gap="sm">
      <Button
        label="Merge into another exercise"
        icon="call-merge"
        variant="secondary"
        onPress={() => setStep('choosingTarget')}
      />
      {sessionCount === 0 && (
        <Button
          label="Delete exercise"
          variant="danger"
          onPress={() => setStep('confirmingDelete')}
        />
      )}
      <Sheet
        title="Merge into"
        isOpen={step === 'choosingTarget'}
        isFullHeight
        onClose={() => setStep('idle')}
      >
        <ExerciseSearch library={library} excludedId={exercise.id} onSelect={setTarget} />
      </Sheet>
      {target && (
        <ConfirmDialog
          isOpen
          title={`Merge into ${target.name}?`}
          message={`The sets of “${exercise.name}” in ${formatCount(sessionCount, 'session')} move there, and its PRs are worked out again. This can’t be undone.`}
          confirmLabel="Merge"
          isBusy={merging.isRunning}
          onConfirm={() => merging.run(target)}
          onCancel={() => setTarget(null)}
        />
      )}
      <ConfirmDialog
        isOpen={step === 'confirmingDelete'}
        title={`Delete ${exercise.name}?`}
        message="No saved session uses it."
        confirmLabel="Delete"
        isBusy={deleting.isRunning}
        onConfirm={deleting.run}
        onCancel={() => setStep('idle')}
      />
    </Stack>
  );
}
