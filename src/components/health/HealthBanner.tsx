import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui';

import { FirstSyncCard } from './FirstSyncCard';
import {
  useHealthConnection,
  type AccessActionKind,
  type HealthConnection,
} from './useHealthConnection';

const ACCESS_LABELS: Record<AccessActionKind, string> = {
  request: 'Connect',
  openSettings: 'Settings',
  install: 'Get it',
};

function getBannerAction({
  status,
  accessAction,
  isSyncing,
  startSync,
  storeName,
}: HealthConnection): ComponentProps<typeof Banner>['action'] {
  if (status === 'failed' && accessAction?.kind !== 'request') {
    return { label: isSyncing ? 'Syncing…' : 'Retry', onPress: startSync };
  }
  if (!accessAction) return undefined;
  const label = ACCESS_LABELS[accessAction.kind];
  // Today's header has a Settings button too.
  return { label, accessibilityLabel: `${label}, ${storeName}`, onPress: accessAction.run };
}

/** Shows the first sync's progress or what keeps health data from arriving; otherwise nothing. */
export function HealthBanner(): ReactElement | null {
  const connection = useHealthConnection();
  const { firstSyncProgress, notice, storeName } = connection;
  if (firstSyncProgress !== null) {
    return <FirstSyncCard storeName={storeName} progress={firstSyncProgress} />;
  }
  return notice && <Banner {...notice} action={getBannerAction(connection)} />;
}
