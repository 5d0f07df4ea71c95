import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps, createHorizontalPan, playSelectionHaptic } from '@/components/ui';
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

const DRAG_THRESHOLD = 6;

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

  function stepSelection(direction: 1 | -1): void {
    onSelect(clampNumber(currentIndex + direction, 0, lastIndex));
  }

  const pan = createHorizontalPan(DRAG_THRESHOLD)
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        {...createAdjustableProps(stepSelection)}
        aria-label={accessibilityLabel}
        aria-valuetext={describePoint(currentIndex)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
