import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a view one control whose value a screen reader steps through. */
export function createAdjustableProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
