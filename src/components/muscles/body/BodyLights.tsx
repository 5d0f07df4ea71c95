import type { ReactElement } from 'react';

import { bodyColors } from '@/theme/bodyColors';

/** Fixed relative to the camera, so that every side of the rotating body is lit alike. */
export function BodyLights(): ReactElement {
  return (
    <>
      <hemisphereLight args={[bodyColors.skyLight, bodyColors.groundLight, 0.62]} />
      <directionalLight args={[bodyColors.keyLight, 2.8]} position={[-2.2, 3, 2.6]} />
      <directionalLight args={[bodyColors.fillLight, 0.55]} position={[3, 0.4, 2]} />
      <directionalLight args={[bodyColors.rightRimLight, 2.4]} position={[3, 1.4, -3]} />
      <directionalLight args={[bodyColors.leftRimLight, 1.6]} position={[-3, 1, -3]} />
    </>
  );
}
