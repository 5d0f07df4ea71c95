import type { ServiceContext } from '@/services/context';
import { storedSessionDrafts, storedSettings, storedSyncRecord } from '@/services/storedValues';

import { invalidateScreenData } from './revisionStore';
import { useSessionDraftStore } from './sessionDraftStore';
import { useSettingsStore } from './settingsStore';
import { useSyncStore } from './syncStore';

/** Loads every store from storage: at launch, and after a restore or deletion replaced it. */
export async function hydrateStores({ storage }: ServiceContext): Promise<void> {
  const [settings, record, drafts] = await Promise.all([
    storedSettings.load(storage),
    storedSyncRecord.load(storage),
    storedSessionDrafts.load(storage),
  ]);
  useSyncStore.setState({ record, errorMessage: null });
  useSessionDraftStore.setState(drafts);
  useSettingsStore.setState(settings);
  invalidateScreenData();
}
