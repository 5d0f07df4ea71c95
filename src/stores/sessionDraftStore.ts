import { create } from 'zustand';

import type { SessionDraft, SessionDrafts } from '@/models/sessionDraft';
import type { ServiceContext } from '@/services/context';
import { storedSessionDrafts } from '@/services/storedValues';

export const useSessionDraftStore = create<SessionDrafts>(() => ({
  newSession: null,
  editedSession: null,
}));

function getSlot(sessionId: string | null): keyof SessionDrafts {
  return sessionId === null ? 'newSession' : 'editedSession';
}

/** `sessionId` selects the slot: null for a new session. */
export function getStoredDraft(sessionId: string | null): SessionDraft | null {
  return useSessionDraftStore.getState()[getSlot(sessionId)];
}

/** Stores `draft`, or clears the slot for null. Not debounced: the app can be killed at any time. */
export function setStoredDraft(
  { storage }: ServiceContext,
  sessionId: string | null,
  draft: SessionDraft | null,
): Promise<void> {
  useSessionDraftStore.setState({ [getSlot(sessionId)]: draft });
  return storedSessionDrafts.save(storage, useSessionDraftStore.getState());
}
