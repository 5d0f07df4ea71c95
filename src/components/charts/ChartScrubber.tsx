import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/components/ui';
import { clampNumber } from '@/utils/math';

import { findNearestIndex, type ChartPoint, type ChartScales } from './chartGeometry';

/** Selection of a point by tap, horizontal drag or a screen reader's adjust gesture. */
export interface ChartScrubbing {
  /** An index into `points`. Null selects nothing; the selection stays after the finger lifts. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  /** Returns the spoken value of the point at `index`. */
  describePoint: (index: number) => string;
}

interface ChartScrubberProps extends ChartScrubbing {
  points: readonly ChartPoint[];
  scales: ChartScales;
  accessibilityLabel: string;
  children: ReactNode;
}

/** A drag scrubs if it passes this distance horizontally first, and otherwise scrolls the page. */
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** From iOS 26 a rightward drag anywhere pops the screen, which competes with scrubbing. */
function useEdgeOnlyBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);
}

export function ChartScrubber({
  points,
  scales,
  selectedIndex,
  onSelect,
  describePoint,
  accessibilityLabel,
  children,
}: ChartScrubberProps): ReactElement {
  useEdgeOnlyBackSwipe();
  const lastIndex = points.length - 1;
  const currentIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);

  function selectNearestPoint(touch: { x: number }): void {
    const index = findNearestIndex(points, scales.x.invert(touch.x));
    if (index === selectedIndex) return;
    playSelectionHaptic();
    onSelect(index);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={describePoint(currentIndex)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSelect(clampNumber(currentIndex + step, 0, lastIndex));
        }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
