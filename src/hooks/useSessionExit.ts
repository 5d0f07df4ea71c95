import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { playSuccessHaptic, showToast } from '@/components/ui';
import type { SessionInput } from '@/models/session';
import type { SessionDraft } from '@/models/sessionDraft';
import { saveSession } from '@/services/sessions/saveSession';
import { useSettingsStore } from '@/stores/settingsStore';

import { useAction } from './useAction';
import { useAppContext } from './useAppContext';

export interface SessionExit {
  saveInput: (input: SessionInput) => Promise<void>;
  isSaving: boolean;
  /** The user tried to leave with unsaved changes, by the close button or Android Back. */
  isConfirmingExit: boolean;
  cancelExit: () => void;
  keepDraftAndExit: () => void;
  discardDraftAndExit: () => void;
}

/** The ways out of the log form: saving, discarding, and keeping the draft. */
export function useSessionExit(draft: SessionDraft, clearStoredDraft: () => void): SessionExit {
  const context = useAppContext();
  const navigation = useNavigation();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  // A ref, because the form stays mounted, and tappable, until the transition ends.
  const isExitingRef = useRef(false);

  usePreventRemove(draft.changedAt !== null, ({ data }) => {
    if (isExitingRef.current) navigation.dispatch(data.action);
    else setIsConfirmingExit(true);
  });

  function exitForm(action: Parameters<typeof navigation.dispatch>[0] = StackActions.pop()): void {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    setIsConfirmingExit(false);
    navigation.dispatch(action);
  }

  const saving = useAction(async (input: SessionInput) => {
    if (isExitingRef.current) return;
    const settings = useSettingsStore.getState();
    const session = await saveSession(context, input, settings, draft.sessionId ?? undefined);
    clearStoredDraft();
    playSuccessHaptic();
    if (draft.sessionId === null) {
      exitForm(StackActions.replace('SessionSummary', { sessionId: session.id }));
    } else {
      showToast('Changes saved');
      exitForm();
    }
  }, 'The session wasn’t saved. Your entries are still here.');

  return {
    saveInput: saving.run,
    isSaving: saving.isRunning,
    isConfirmingExit,
    cancelExit: () => setIsConfirmingExit(false),
    keepDraftAndExit: () => exitForm(),
    discardDraftAndExit() {
      clearStoredDraft();
      exitForm();
    },
  };
}
