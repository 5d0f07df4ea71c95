import { useCallback, useState, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { RangePicker } from '@/components/trends/RangePicker';
import { TrendDetailView } from '@/components/trends/TrendDetailView';
import { METRIC_DEFINITIONS } from '@/components/trends/metricDefinitions';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { DEFAULT_TREND_DAYS } from '@/models/trend';
import type { ScreenProps } from '@/navigation/types';
import type { ServiceContext } from '@/services/context';
import { loadTrendDetail } from '@/services/trends';

const SKELETON_HEIGHTS = [436, 196, 100];

export function TrendDetailScreen({ route }: ScreenProps<'TrendDetail'>): ReactElement {
  const { metric } = route.params;
  const [dayCount, setDayCount] = useState(route.params.dayCount ?? DEFAULT_TREND_DAYS);
  const state = useScreenData(
    useCallback(
      (context: ServiceContext) => loadTrendDetail(context, metric, dayCount),
      [metric, dayCount],
    ),
  );
  return (
    <Screen header={<StackHeader title={METRIC_DEFINITIONS[metric].title} />}>
      <RangePicker dayCount={dayCount} onChange={setDayCount} />
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(detail) => <TrendDetailView detail={detail} />}
      </DataView>
    </Screen>
  );
}
