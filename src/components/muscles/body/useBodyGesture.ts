import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { createHorizontalPan } from '@/components/ui';

import type { BodyRotation } from './bodyRotation';
import type { ViewPoint } from './bodyTypes';

/** A drag of 250 points turns the body from front to back. */
const RADIANS_PER_POINT = Math.PI / 250;
const DRAG_THRESHOLD = 8;

/** The callbacks run on the JS thread, because three renders there. */
export function useBodyGesture(
  rotation: BodyRotation,
  onTap: (point: ViewPoint) => void,
): ComposedGesture {
  const pan = createHorizontalPan(DRAG_THRESHOLD)
    .onChange(({ changeX }) => rotation.rotateBy(changeX * RADIANS_PER_POINT))
    .onEnd(({ velocityX }) => rotation.startInertia(velocityX * RADIANS_PER_POINT));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => onTap({ x, y }));
  return Gesture.Race(pan, tap);
}
