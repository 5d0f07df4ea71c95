import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of Android's Back action while `isEnabled`. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isEnabled]);
}
