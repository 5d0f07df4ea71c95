import { isHealthReadable } from '@/domain/signals/readingGap';
import { useSyncStore } from '@/stores/syncStore';

import { useHealthStatus } from './useHealthStatus';

/** Whether the whole history is being read. A sync in manual mode only checks access, at 0. */
export function useIsFirstSyncRunning(): boolean {
  const isReadable = isHealthReadable(useHealthStatus());
  return useSyncStore(
    ({ progress, record }) =>
      progress !== null && record.completedAt === null && (isReadable || progress > 0),
  );
}
