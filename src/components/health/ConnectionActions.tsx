import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { isHealthReadable } from '@/domain/signals/readingGap';

import type { AccessActionKind, HealthConnection } from './useHealthConnection';

const ACCESS_LABELS: Record<AccessActionKind, string> = {
  request: 'Allow access',
  openSettings: 'Manage access',
  install: 'Install or update',
};

/** Syncing is the main action once there is access; until then, getting it is. */
export function ConnectionActions({ connection }: { connection: HealthConnection }): ReactElement {
  const { accessAction, isSyncing, startSync, status } = connection;
  const isReadable = isHealthReadable(status);
  return (
    <>
      {isReadable && <Button label="Sync now" isBusy={isSyncing} onPress={startSync} />}
      {accessAction && (
        <Button
          label={ACCESS_LABELS[accessAction.kind]}
          variant={isReadable ? 'link' : 'primary'}
          onPress={accessAction.run}
        />
      )}
      {!isReadable && (
        <Button label="Sync now" variant="link" isBusy={isSyncing} onPress={startSync} />
      )}
    </>
  );
}
