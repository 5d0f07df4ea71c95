import { useSyncExternalStore, type ReactElement } from 'react';

import { IconButton } from '@/components/ui';

import { VIEW_YAWS, type BodyRotation } from './bodyRotation';

export function BodySideButton({ rotation }: { rotation: BodyRotation }): ReactElement {
  const isFacingFront = useSyncExternalStore(rotation.subscribe, rotation.isFacingFront);
  return (
    <IconButton
      icon="rotate-360"
      accessibilityLabel={isFacingFront ? 'Show the back' : 'Show the front'}
      onPress={() => rotation.rotateTo(isFacingFront ? VIEW_YAWS.back : VIEW_YAWS.front)}
    />
  );
}
