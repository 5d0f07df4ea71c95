import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of Android's Back action while `isEnabled`. The latest enabled wins. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  // An effect event, because subscribing again on a re-render would take precedence over an open sheet.
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
