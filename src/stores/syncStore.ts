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

/** Settles when every requested sync has finished. */
let latestSync: Promise<void> = Promise.resolve();
/** The sync that is requested but has not started. */
let queuedSync: Promise<void> | null = null;
/** The number of unsettled `runWithoutHealthSync` calls. */
let suspensionCount = 0;

async function runSync(context: ServiceContext): Promise<void> {
  useSyncStore.setState({ progress: 0 });
  try {
    const settings = useSettingsStore.getState();
    const record = await syncHealth(context, settings, (progress) =>
      useSyncStore.setState({ progress }),
    );
    // On Android the user can grant access in the system settings, without the app's prompt.
    if (record.access?.status === 'granted' && !settings.healthAuthorized) {
      await updateSettings(context, { healthAuthorized: true });
    }
    useSyncStore.setState({ record, errorMessage: null });
  } catch (error) {
    useSyncStore.setState({
      errorMessage: describeError(error, 'Your health data couldn’t be updated.'),
    });
  } finally {
    useSyncStore.setState({ progress: null });
    invalidateScreenData();
  }
}

/**
 * Starts a sync. Requests during a running one share a single sync after it, because it read the
 * access state before they were made. A failure appears in the store, not as a rejection.
 */
export function startHealthSync(context: ServiceContext): Promise<void> {
  queuedSync ??= latestSync.then(() => {
    queuedSync = null;
    return suspensionCount > 0 ? undefined : runSync(context);
  });
  latestSync = queuedSync;
  return latestSync;
}

/** Resolves when every sync requested so far has finished. */
export function waitForHealthSync(): Promise<void> {
  return latestSync;
}

/**
 * Runs `task` after the running sync, and drops every other sync until `task` settles. Use it to
 * delete or replace all data, which a sync would otherwise write over.
 */
export async function runWithoutHealthSync<Result>(task: () => Promise<Result>): Promise<Result> {
  suspensionCount += 1;
  try {
    await waitForHealthSync();
    return await task();
  } finally {
    suspensionCount -= 1;
  }
}

/** Shows the system's permission prompt and returns whether reading may now succeed. */
export async function requestHealthAccess(context: ServiceContext): Promise<boolean> {
  const { status } = await context.healthSource.requestAccess();
  const isAuthorized = status === 'granted' || status === 'unknown';
  if (isAuthorized) await updateSettings(context, { healthAuthorized: true });
  if (status === 'denied') await updateSettings(context, { isHealthAccessDeclined: true });
  return isAuthorized;
}
