import { create } from 'zustand';

import { EMPTY_SYNC_RECORD, type SyncRecord } from '@/models/healthSync';
import type { ServiceContext } from '@/services/context';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { describeError } from '@/utils/errors';

import { invalidateScreenData } from './revisionStore';
import { updateSettings, useSettingsStore } from './settingsStore';

interface SyncState {
  record: SyncRecord;
  /** From 0 to 1 during a sync, otherwise null. */
  progress: number | null;
  /** Set when the latest sync rejected; failed reads are in `record.failures`. */
  errorMessage: string | null;
}

export const useSyncStore = create<SyncState>(() => ({
  record: EMPTY_SYNC_RECORD,
  progress: null,
  errorMessage: null,
}));

let runningSync: Promise<void> | null = null;

async function runSync(context: ServiceContext): Promise<void> {
  useSyncStore.setState({ progress: 0 });
  try {
    const settings = useSettingsStore.getState();
    const record = await syncHealth(context, settings, (progress) =>
      useSyncStore.setState({ progress }),
    );
    // On Android the user can grant access in the system settings, without the app's prompt.
    if (record.access?.status === 'granted' && !settings.healthAuthorized)
      await updateSettings(context, { healthAuthorized: true });
    useSyncStore.setState({ record, errorMessage: null });
  } catch (error) {
    useSyncStore.setState({
      errorMessage: describeError(error, 'Your health data couldn’t be updated.'),
    });
  } finally {
    runningSync = null;
    useSyncStore.setState({ progress: null });
    invalidateScreenData();
  }
}

/** Starts a sync, or joins the running one. A failure appears in the store, not as a rejection. */
export function startHealthSync(context: ServiceContext): Promise<void> {
  runningSync ??= runSync(context);
  return runningSync;
}

/** Shows the system's permission prompt and returns whether reading may now succeed. */
export async function requestHealthAccess(context: ServiceContext): Promise<boolean> {
  const { status } = await context.healthSource.requestAccess();
  const isAuthorized = status === 'granted' || status === 'unknown';
  if (isAuthorized) await updateSettings(context, { healthAuthorized: true });
  return isAuthorized;
}
