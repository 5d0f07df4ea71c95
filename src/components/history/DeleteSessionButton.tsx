import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { SessionDetail } from '@/models/history';
import { deleteSession } from '@/services/sessions/deleteSession';

function describeConsequences({ session, exercises }: SessionDetail): string {
  const sentences = [`“${session.name}” will no longer count towards your load and recovery.`];
  if (exercises.some(({ record }) => record?.status === 'current')) {
    sentences.push('Its PRs pass to your next best sets.');
  }
  if (session.healthWorkoutId !== null) {
    sentences.push('The workout stays in your health app and won’t be imported again.');
  }
  return [...sentences, 'This can’t be undone.'].join(' ');
}

export function DeleteSessionButton({ detail }: { detail: SessionDetail }): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deleteSession(context, detail.session.id);
    setIsConfirming(false);
    // Leaves before screens refresh, so that this one never reloads the deleted session.
    navigation.goBack();
    showToast('Session deleted');
  }, 'The session couldn’t be deleted.');

  return (
    <>
      <Button
        label="Delete session"
        icon="trash-can-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this session?"
        message={describeConsequences(detail)}
        confirmLabel="Delete"
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
