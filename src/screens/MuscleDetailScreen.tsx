import { useCallback, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { MuscleDetailContent } from '@/components/muscles/detail/MuscleDetailContent';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadMuscleDetail } from '@/services/muscles';

const SKELETON_HEIGHTS = [146, 263, 126, 196];

export function MuscleDetailScreen({ route }: ScreenProps<'MuscleDetail'>): ReactElement {
  const { muscle } = route.params;
  const state = useScreenData(
    useCallback((context: ServiceContext) => loadMuscleDetail(context, muscle), [muscle]),
  );
  return (
    <Screen header={<StackHeader title={MUSCLE_LABELS[muscle]} />}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(detail) => <MuscleDetailContent detail={detail} />}
      </DataView>
    </Screen>
  );
}
