import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { MusclePicker } from '@/components/common/MusclePicker';
import {
  Button,
  ConfirmDialog,
  FieldError,
  Row,
  Sheet,
  Stack,
  Stepper,
  Text,
  TextField,
} from '@/components/ui';
import { hasSameContent } from '@/domain/training/splitEditing';
import { splitDaySchema, type SplitDay } from '@/models/split';
import { spacing } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

interface SplitDaySheetProps {
  title: string;
  initialDay: SplitDay;
  initialIndex: number;
  /** The number of days in the split, this one included. */
  dayCount: number;
  onSubmit: (day: SplitDay, index: number) => void;
  /** Omitted for a new day and for a split's only day. */
  onDelete?: () => void;
  onClose: () => void;
}

/** Edits one day. It submits only a valid day, and asks before it discards input. */
export function SplitDaySheet({
  title,
  initialDay,
  initialIndex,
  dayCount,
  onSubmit,
  onDelete,
  onClose,
}: SplitDaySheetProps): ReactElement {
  const [day, setDay] = useState(initialDay);
  const [index, setIndex] = useState(initialIndex);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A swipe has already dismissed the sheet, so a dialog replaces it and cancelling reopens it.
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  const result = splitDaySchema.safeParse(day);
  const errors = hasSubmitted && result.error ? z.flattenError(result.error).fieldErrors : {};

  function handleSubmit(): void {
    if (result.success) onSubmit(result.data, index);
    else setHasSubmitted(true);
  }

  function handleClose(): void {
    if (hasSameContent(day, initialDay) && index === initialIndex) onClose();
    else setDialog('discard');
  }

  return (
    <>
      <Sheet
        title={title}
        isOpen={dialog === null}
        isFullHeight
        onClose={handleClose}
        footer={
          <Stack gap="sm">
            <FieldError message={errors.muscles?.[0]} />
            <Row isWrapping>
              {onDelete && (
                <Button
                  label="Delete day"
                  icon="trash-can-outline"
                  variant="danger"
                  isFlexible
                  onPress={() => setDialog('delete')}
                />
              )}
              <Button label="Done" isFlexible onPress={handleSubmit} />
            </Row>
          </Stack>
        }
      >
        <TextField
          label="Day name"
          placeholder="For example, Chest and back"
          value={day.name}
          error={errors.name?.[0]}
          returnKeyType="done"
          onChangeText={(name) => setDay({ ...day, name })}
        />
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <MusclePicker value={day.muscles} onChange={(muscles) => setDay({ ...day, muscles })} />
          {dayCount > 1 && (
            <Stack gap="sm">
              <Text variant="caption">Order in the split</Text>
              <Row>
                <Stepper
                  label="Position"
                  value={`Day ${index + 1}`}
                  unit={`of ${dayCount}`}
                  onStep={(direction) => setIndex(clampNumber(index + direction, 0, dayCount - 1))}
                />
              </Row>
            </Stack>
          )}
        </ScrollView>
      </Sheet>
      <ConfirmDialog
        isOpen={dialog === 'discard'}
        title="Discard changes to this day?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setDialog(null)}
      />
      {onDelete && (
        <ConfirmDialog
          isOpen={dialog === 'delete'}
          title={`Delete ${initialDay.name}?`}
          message="The day leaves your split. Sessions you logged for it stay in History."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
