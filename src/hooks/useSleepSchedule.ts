import { useShallow } from 'zustand/react/shallow';

import type { SleepSchedule } from '@/models/settings';
import { useSettingsStore } from '@/stores/settingsStore';

/** The result keeps its identity until either time changes. */
export function useSleepSchedule(): SleepSchedule {
  return useSettingsStore(useShallow(({ wakeTime, sleepTime }) => ({ wakeTime, sleepTime })));
}
