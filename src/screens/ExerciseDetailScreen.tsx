import { useCallback, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { NotFoundState } from '@/components/common/NotFoundState';
import { StackHeader } from '@/components/common/StackHeader';
import { ExerciseDetailContent } from '@/components/records/ExerciseDetailContent';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadExerciseDetail } from '@/services/records';

const SKELETON_HEIGHTS = [55, 400, 280];

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const { exerciseId } = route.params;
  const state = useScreenData(
    useCallback((context: ServiceContext) => loadExerciseDetail(context, exerciseId), [exerciseId]),
  );
  return (
    <Screen header={<StackHeader title="Records" />}>
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(detail) =>
          detail ? (
            <ExerciseDetailContent detail={detail} />
          ) : (
            <NotFoundState
              illustration="call-merge"
              title="Exercise not found"
              message="It was removed, or merged into another exercise that now holds its sets."
            />
          )
        }
      </DataView>
    </Screen>
  );
}
