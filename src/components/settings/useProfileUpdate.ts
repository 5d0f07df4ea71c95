import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { TaskProgress } from '@/hooks/useLongAction';
import type { Settings, SleepSchedule } from '@/models/settings';
import { saveBirthYear, saveSleepSchedule } from '@/services/profile';
import { updateSettings } from '@/stores/settingsStore';
import { runWithoutHealthSync, useSyncStore } from '@/stores/syncStore';

import { SAVE_FAILURE_SUMMARY } from './useSettingsUpdate';

interface ProfileUpdate {
  changeSleepSchedule: (schedule: SleepSchedule) => void;
  changeBirthYear: (birthYear: number | null) => void;
  /** Set while a change waits for a running sync, which still calculates with the old value. */
  progress: TaskProgress | null;
}

/** Changes the settings from which stored signals and loads are calculated. */
export function useProfileUpdate(): ProfileUpdate {
  const context = useAppContext();
  const { run, isRunning } = useAction(
    (task: () => Promise<void>) => runWithoutHealthSync(task),
    SAVE_FAILURE_SUMMARY,
  );
  const syncShare = useSyncStore(({ progress }) => (isRunning ? progress : null));

  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return updateSettings(context, changes);
  }

  return {
    changeSleepSchedule: (schedule) =>
      run(() => saveSleepSchedule(context, schedule, saveSettings)),
    changeBirthYear: (birthYear) => run(() => saveBirthYear(context, birthYear, saveSettings)),
    progress: syncShare === null ? null : { title: 'Reading your health data', share: syncShare },
  };
}
