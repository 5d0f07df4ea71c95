import type { ServiceContext } from '@/services/context';
import { storedSettings, storedSyncRecord } from '@/services/storedValues';

import { invalidateScreenData } from './revisionStore';
import { useSettingsStore } from './settingsStore';
import { useSyncStore } from './syncStore';

/** Loads every store from storage: at launch, and after a restore or deletion replaced it. */
export async function hydrateStores({ storage }: ServiceContext): Promise<void> {
  const [settings, record] = await Promise.all([
    storedSettings.load(storage),
    storedSyncRecord.load(storage),
  ]);
  useSyncStore.setState({ record, errorMessage: null });
  useSettingsStore.setState(settings);
  invalidateScreenData();
}
