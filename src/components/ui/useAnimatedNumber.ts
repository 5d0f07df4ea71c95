import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

/** Eases from 0, then from each value to the next. With reduced motion it jumps. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) }));
  }, [value, target]);
  return value;
}
