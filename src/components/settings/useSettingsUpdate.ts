import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { Settings } from '@/models/settings';
import { updateSettings } from '@/stores/settingsStore';

export const SAVE_FAILURE_SUMMARY = 'This setting couldn’t be saved.';

/** Returns a function that stores settings on which no stored record depends. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => Promise<void> {
  const context = useAppContext();
  return useAction(
    (changes: Partial<Settings>) => updateSettings(context, changes),
    SAVE_FAILURE_SUMMARY,
  ).run;
}
