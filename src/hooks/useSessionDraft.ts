import { useCallback, useEffect, useState } from 'react';

import { showToast } from '@/components/ui';
import { createDraft, restoreDraft } from '@/domain/log/createDraft';
import { markDraftChanged } from '@/domain/log/draftTime';
import { selectActivityType } from '@/domain/log/suggestions';
import type { ActivityType } from '@/models/activity';
import type { SessionTemplate } from '@/models/session';
import type { SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';
import { getStoredDraft, setStoredDraft } from '@/stores/sessionDraftStore';
import { describeError } from '@/utils/errors';

import { useAppContext } from './useAppContext';

/** Has a stable identity. */
export type UpdateDraft = (transform: (draft: SessionDraft) => SessionDraft) => void;

interface SessionDraftState {
  draft: SessionDraft;
  /** When the draft that the form opened on was last changed; null for a fresh form. */
  restoredChangedAt: number | null;
  updateDraft: UpdateDraft;
  changeActivityType: (activityType: ActivityType) => void;
  /** Returns the form to the state that it has without a draft. */
  resetDraft: () => void;
  clearStoredDraft: () => void;
}

function reportStorageError(error: unknown): void {
  showToast(describeError(error, 'The draft couldn’t be updated on this phone.'), 'error');
}

/** Holds the log form's values and stores them after every change. */
export function useSessionDraft(
  data: SessionFormData,
  template: SessionTemplate | undefined,
): SessionDraftState {
  const context = useAppContext();
  const sessionId = data.storedSession?.id ?? null;
  const [draft, setDraft] = useState(
    () => restoreDraft(getStoredDraft(sessionId), data) ?? createDraft(data, template),
  );
  const [restoredChangedAt, setRestoredChangedAt] = useState(draft.changedAt);

  useEffect(() => {
    if (draft.changedAt === null) return;
    setStoredDraft(context, draft.sessionId, draft).catch(reportStorageError);
  }, [context, draft]);

  const updateDraft = useCallback<UpdateDraft>(
    (transform) => {
      const now = context.getNow();
      setDraft((previous) => transform(markDraftChanged(previous, now)));
    },
    [context],
  );

  // Browsing the types of an untouched new form creates nothing worth a draft.
  const isUntouched = sessionId === null && draft.changedAt === null;
  const changeActivityType = useCallback(
    (activityType: ActivityType) => {
      const applyChange: UpdateDraft = isUntouched ? setDraft : updateDraft;
      applyChange((previous) => selectActivityType(previous, activityType, data));
    },
    [isUntouched, updateDraft, data],
  );

  function clearStoredDraft(): void {
    setStoredDraft(context, sessionId, null).catch(reportStorageError);
  }

  function resetDraft(): void {
    clearStoredDraft();
    setDraft(createDraft(data, template));
    setRestoredChangedAt(null);
  }

  return {
    draft,
    restoredChangedAt,
    updateDraft,
    changeActivityType,
    resetDraft,
    clearStoredDraft,
  };
}
