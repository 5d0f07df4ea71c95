import { useMemo } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/ui';
import { colors, durationsMs } from '@/theme/tokens';

interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
  offsetY: number;
}

/** The drag state that the rows of one list share. */
export interface ListDrag {
  rowIds: readonly string[];
  heightsById: SharedValue<Record<string, number>>;
  activeDrag: SharedValue<Drag | null>;
}

export function useListDrag(rowIds: readonly string[]): ListDrag {
  const heightsById = useSharedValue<Record<string, number>>({});
  const activeDrag = useSharedValue<Drag | null>(null);
  return useMemo(() => ({ rowIds, heightsById, activeDrag }), [rowIds, heightsById, activeDrag]);
}

/** Passes each neighbour whose midpoint `translationY` crosses, and stops at the list's ends. */
function calculateDrag(heights: readonly number[], fromIndex: number, translationY: number): Drag {
  'worklet';
  const direction = translationY < 0 ? -1 : 1;
  const distance = Math.abs(translationY);
  let toIndex = fromIndex;
  let maxDistance = 0;
  for (let index = fromIndex + direction; heights[index] !== undefined; index += direction) {
    const height = heights[index] ?? 0;
    if (distance > maxDistance + height / 2) toIndex = index;
    maxDistance += height;
  }
  const offsetY = direction * Math.min(distance, maxDistance);
  return { fromIndex, toIndex, rowHeight: heights[fromIndex] ?? 0, offsetY };
}

/** Returns how far the row at `index` moves to make room for the dragged row. */
function calculateShift(drag: Drag | null, index: number): number {
  'worklet';
  if (!drag) return 0;
  if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight;
  return index < drag.fromIndex && index >= drag.toIndex ? drag.rowHeight : 0;
}

interface RowDrag {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The rows keep their dragged offsets after `onDrop`, so the owner must remount the list. */
export function useRowDrag(
  { rowIds, heightsById, activeDrag }: ListDrag,
  rowId: string,
  onDrop: (toIndex: number) => void,
): RowDrag {
  const index = rowIds.indexOf(rowId);

  // Without a minimum distance the handle claims the touch before the scroll view does.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate((event) => {
      const heights = rowIds.map((id) => heightsById.get()[id] ?? 0);
      const drag = calculateDrag(heights, index, event.translationY);
      if (drag.toIndex !== activeDrag.get()?.toIndex) scheduleOnRN(playSelectionHaptic);
      activeDrag.set(drag);
    })
    .onEnd((_event, isCompleted) => {
      const toIndex = activeDrag.get()?.toIndex ?? index;
      if (isCompleted && toIndex !== index) scheduleOnRN(onDrop, toIndex);
      else activeDrag.set(null);
    });

  const style = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    const isDragged = drag?.fromIndex === index;
    const translateY = isDragged
      ? drag.offsetY
      : withTiming(calculateShift(drag, index), { duration: durationsMs.fast });
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? colors.raised : colors.card,
      transform: [{ translateY }],
    };
  });

  function handleLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    heightsById.modify((heights) => {
      'worklet';
      return { ...heights, [rowId]: height };
    });
  }

  return { gesture, style, handleLayout };
}
