import { PerspectiveCamera } from 'three';

const FIELD_OF_VIEW_DEGREES = 21;
// In metres. The range is narrow because expo-gl has a 16-bit depth buffer on Android.
const NEAR_PLANE = 4;
const FAR_PLANE = 7;

/** Frames the whole figure by its height. */
export function createBodyCamera(aspect = 1): PerspectiveCamera {
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, aspect, NEAR_PLANE, FAR_PLANE);
  camera.position.set(0, 1.02, 5.3);
  camera.lookAt(0, 0.905, 0);
  camera.updateMatrixWorld();
  return camera;
}
