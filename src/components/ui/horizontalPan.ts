import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/**
 * Returns a pan, with callbacks on the JS thread, that activates after `thresholdPt` of horizontal
 * movement. It fails if the touch first moves that far vertically, so that the page scrolls.
 */
export function createHorizontalPan(thresholdPt: number): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-thresholdPt, thresholdPt])
    .failOffsetY([-thresholdPt, thresholdPt]);
}
