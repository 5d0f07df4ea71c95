import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { Button, ConfirmDialog, Screen, showToast, Text } from '@/components/ui';
import { isSameSplit } from '@/domain/training/splitEditing';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { SplitDay } from '@/models/split';
import { saveSplit } from '@/services/split';

import { SplitEditor } from './SplitEditor';

export const SPLIT_SCREEN_TITLE = 'Training split';

/** Edits a copy of `storedDays`, saves on request, and asks before leaving with unsaved changes. */
export function SplitForm({ storedDays }: { storedDays: SplitDay[] }): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const [days, setDays] = useState(storedDays);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasChanges = !isSameSplit(days, storedDays);

  const save = useAction(async () => {
    await saveSplit(context, days);
    showToast('Split saved');
    setIsSaved(true);
  }, 'Your split couldn’t be saved.');

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  // Leaves only after the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<StackHeader title={SPLIT_SCREEN_TITLE} />}
      footer={
        <Button
          label="Save split"
          isDisabled={!hasChanges}
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <Text>
        Start from a preset or build your own. Changing your split keeps all your history.
      </Text>
      <SplitEditor days={days} onChange={setDays} />
      {blockedAction && (
        <ConfirmDialog
          isOpen
          title="Discard your changes?"
          message="Your split stays as it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
