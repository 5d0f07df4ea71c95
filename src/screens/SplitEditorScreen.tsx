import type { ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { SPLIT_SCREEN_TITLE, SplitForm } from '@/components/split/SplitForm';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { loadSplit } from '@/services/split';

const SKELETON_HEIGHTS = [88, 208, 48];

export function SplitEditorScreen(): ReactElement {
  const state = useScreenData(loadSplit);
  if (state.data) return <SplitForm storedDays={state.data} />;
  return (
    <Screen header={<StackHeader title={SPLIT_SCREEN_TITLE} />}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {() => null}
      </DataView>
    </Screen>
  );
}
