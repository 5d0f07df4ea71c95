import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import type { ServiceContext } from '@/services/context';
import { storedSettings } from '@/services/storedValues';

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

let previousUpdate: Promise<void> = Promise.resolve();

/** Stores `changes` first, so a failed write leaves the previous settings on screen. */
export function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  async function applyChanges(): Promise<void> {
    await storedSettings.save(context.storage, { ...useSettingsStore.getState(), ...changes });
    useSettingsStore.setState(changes);
  }
  // Updates run in sequence, so that one cannot overwrite another's field.
  previousUpdate = previousUpdate.then(applyChanges, applyChanges);
  return previousUpdate;
}
