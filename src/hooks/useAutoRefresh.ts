import { useEffect } from 'react';
import { AppState } from 'react-native';

import { invalidateScreenData } from '@/stores/revisionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { startHealthSync } from '@/stores/syncStore';
import { setRegionalFormat } from '@/utils/format';
import { MINUTE_MS } from '@/utils/time';

import { useAppContext } from './useAppContext';

/** Every zone's offset is a multiple of 15 minutes, so these ticks include local midnight. */
const TICK_MS = 15 * MINUTE_MS;

/** Syncs at launch and on foreground, and refreshes screens as recovery and the date advance. */
export function useAutoRefresh(): void {
  const context = useAppContext();
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);

  useEffect(() => {
    if (!isOnboarded) return undefined;
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          invalidateScreenData();
          scheduleTick();
        },
        TICK_MS - (context.getNow() % TICK_MS),
      );
    }

    scheduleTick();
    void startHealthSync(context);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      setRegionalFormat(context.getRegionalFormat());
      invalidateScreenData();
      scheduleTick();
      void startHealthSync(context);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [context, isOnboarded]);
}
