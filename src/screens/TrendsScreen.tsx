import { useCallback, useState, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { TabHeader } from '@/components/common/TabHeader';
import { RangePicker } from '@/components/trends/RangePicker';
import { TrendsOverview } from '@/components/trends/TrendsOverview';
import { Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { DEFAULT_TREND_DAYS } from '@/models/trend';
import type { ServiceContext } from '@/services/context';
import { loadTrends } from '@/services/trends';

const SKELETON_HEIGHTS = [220, 220, 220];

export function TrendsScreen(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAYS);
  const state = useScreenData(
    useCallback((context: ServiceContext) => loadTrends(context, dayCount), [dayCount]),
  );
  return (
    <Screen isAboveTabBar>
      <TabHeader title="Trends" />
      {state.data?.hasData !== false && <RangePicker dayCount={dayCount} onChange={setDayCount} />}
      <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
        {(trends) => <TrendsOverview trends={trends} />}
      </DataView>
    </Screen>
  );
}
