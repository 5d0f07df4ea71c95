import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DataView } from '@/components/common/DataView';
import { TabHeader } from '@/components/common/TabHeader';
import { MuscleMap } from '@/components/muscles/MuscleMap';
import { useBodySize } from '@/components/muscles/body/useBodySize';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { loadMuscleOverview } from '@/services/muscles';
import { sizes } from '@/theme/tokens';

const LIST_SKELETON_HEIGHT = 240;

export function MusclesScreen(): ReactElement {
  const state = useScreenData(loadMuscleOverview);
  const bodySize = useBodySize();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <Screen isAboveTabBar scrollRef={scrollRef}>
      {!state.data && <TabHeader title="Muscles" caption="Recovery" />}
      <DataView
        state={state}
        skeletonHeights={[sizes.control, bodySize.height, sizes.control, LIST_SKELETON_HEIGHT]}
      >
        {(overview) => (
          <MuscleMap
            overview={overview}
            scrollToBody={() => scrollRef.current?.scrollTo({ y: 0 })}
          />
        )}
      </DataView>
    </Screen>
  );
}
