import { useEffect } from 'react';
import { AppState } from 'react-native';

import { invalidateScreenData } from '@/stores/revisionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { startHealthSync, useSyncStore } from '@/stores/syncStore';
import { setRegionalFormat } from '@/utils/format';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { useAppContext } from './useAppContext';

/** Every zone's offset is a multiple of 15 minutes, so these ticks include local midnight. */
const TICK_MS = 15 * MINUTE_MS;
/** An app that stays open gets no foreground event. Not every tick syncs, because reads have a quota. */
const MAX_SYNC_AGE_MS = HOUR_MS;

function isSyncStale(now: number): boolean {
  const { completedAt } = useSyncStore.getState().record;
  return completedAt !== null && now - completedAt >= MAX_SYNC_AGE_MS;
}

/** Keeps health data synced, and refreshes screens as recovery and the date advance. */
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
          if (isSyncStale(context.getNow())) void startHealthSync(context);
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
