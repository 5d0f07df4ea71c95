import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import type { HealthStatus, SyncOutcome, SyncRecord } from '@/models/healthSync';
import { useSettingsStore } from '@/stores/settingsStore';
import { requestHealthAccess, startHealthSync, useSyncStore } from '@/stores/syncStore';

import { getHealthNotice, type HealthNotice } from './healthNotice';

export type AccessActionKind = 'request' | 'openSettings' | 'install';

export interface HealthConnection extends SyncOutcome {
  storeName: string;
  notice: HealthNotice | null;
  isSyncing: boolean;
  /** From 0 to 1 while the whole history is being read, otherwise null. */
  firstSyncProgress: number | null;
  /** Null on a phone that cannot run the health store. */
  accessAction: { kind: AccessActionKind; run: () => void } | null;
  startSync: () => void;
}

function getAccessActionKind(
  status: HealthStatus,
  { access, failures }: SyncRecord,
  isDeclined: boolean,
): AccessActionKind | null {
  if (access?.status === 'unavailable') return access.reason === 'unsupported' ? null : 'install';
  // Apple Health lists an app only after its prompt, and refuses reads only before it.
  if (access?.status === 'unknown') {
    return status === 'notConnected' || Object.values(failures).includes('permission')
      ? 'request'
      : 'openSettings';
  }
  return status === 'notConnected' && !isDeclined ? 'request' : 'openSettings';
}

export function useHealthConnection(): HealthConnection {
  const context = useAppContext();
  const status = useHealthStatus();
  const { record, progress, errorMessage } = useSyncStore();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const isDeclined = useSettingsStore((settings) => settings.isHealthAccessDeclined);
  const storeName = context.healthSource.displayName;
  const kind = getAccessActionKind(status, record, isDeclined);

  const changeAccess = useAction(async () => {
    // Returning from the system screen brings the app to the foreground, which syncs.
    if (kind !== 'request') return context.healthSource.openSettings();
    await requestHealthAccess(context);
    void startHealthSync(context);
  }, `${storeName} couldn’t be opened.`);

  return {
    status,
    record,
    storeName,
    notice: getHealthNotice({ status, record, errorMessage, storeName }),
    isSyncing: progress !== null,
    firstSyncProgress: isFirstSyncRunning ? progress : null,
    accessAction: kind && { kind, run: () => void changeAccess.run() },
    startSync: () => void startHealthSync(context),
  };
}
