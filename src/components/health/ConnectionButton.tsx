import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { isHealthReadable } from '@/domain/signals/readingGap';

import type { AccessActionKind, HealthConnection } from './useHealthConnection';

const ACCESS_LABELS: Record<AccessActionKind, string> = {
  request: 'Allow access',
  openSettings: 'Turn on access',
  install: 'Install or update',
};

/** The main action: getting access while there is none, then syncing. */
export function ConnectionButton({ connection }: { connection: HealthConnection }): ReactElement {
  const { accessAction, isSyncing, startSync, status } = connection;
  if (accessAction && !isHealthReadable(status)) {
    return <Button label={ACCESS_LABELS[accessAction.kind]} onPress={accessAction.run} />;
  }
  return <Button label="Sync now" isBusy={isSyncing} onPress={startSync} />;
}
