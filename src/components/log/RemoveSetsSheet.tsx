import type { ReactElement } from 'react';

import { Button, IconButton, ListRow, Sheet, Stack } from '@/components/ui';
import type { DraftExercise } from '@/models/sessionDraft';
import type { WeightUnit } from '@/models/settings';

import { EMPTY_VALUE } from './fieldLabels';

interface RemoveSetsSheetProps {
  entry: DraftExercise;
  unit: WeightUnit;
  onRemoveSet: (setIndex: number) => void;
  onRemoveExercise: () => void;
  onClose: () => void;
}

/** Confirms the removal of an exercise, or of one of its rows. */
export function RemoveSetsSheet({
  entry,
  unit,
  onRemoveSet,
  onRemoveExercise,
  onClose,
}: RemoveSetsSheetProps): ReactElement {
  return (
    <Sheet
      title={entry.name}
      isOpen
      onClose={onClose}
      footer={<Button label="Remove exercise" variant="danger" onPress={onRemoveExercise} />}
    >
      {entry.sets.length > 1 && (
        <Stack>
          {entry.sets.map(({ weight, reps }, setIndex) => (
            <ListRow
              key={setIndex}
              title={`Set ${setIndex + 1}`}
              subtitle={`${weight || EMPTY_VALUE} ${unit} × ${reps || EMPTY_VALUE}`}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  accessibilityLabel={`Remove set ${setIndex + 1}`}
                  isPlain
                  onPress={() => onRemoveSet(setIndex)}
                />
              }
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
