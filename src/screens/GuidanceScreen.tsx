import type { ReactElement } from 'react';

import { GuidanceContent } from '@/components/coach/guidance/GuidanceContent';
import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { loadGuidance } from '@/services/guidance';

const SKELETON_HEIGHTS = [116, 380, 200];

export function GuidanceScreen(): ReactElement {
  const state = useScreenData(loadGuidance);
  return (
    <Screen header={<StackHeader title="Session guidance" />}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => <GuidanceContent {...data} />}
      </DataView>
    </Screen>
  );
}
