import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { DataView } from '@/components/common/DataView';
import { TabHeader } from '@/components/common/TabHeader';
import { HealthBanner } from '@/components/health/HealthBanner';
import { TodayCards } from '@/components/today/TodayCards';
import { Screen, Skeleton } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import { useScreenData } from '@/hooks/useScreenData';
import { loadToday } from '@/services/today';
import { startHealthSync } from '@/stores/syncStore';
import { colors } from '@/theme/tokens';
import { formatDate } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

const SKELETON_HEIGHTS = [382, 230];

export function TodayScreen(): ReactElement {
  const context = useAppContext();
  const today = useScreenData(loadToday);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHealthData(): Promise<void> {
    setIsRefreshing(true);
    await startHealthSync(context);
    setIsRefreshing(false);
  }

  return (
    <Screen
      isAboveTabBar
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshHealthData}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    >
      <TabHeader
        title="Today"
        caption={formatDate(today.data?.day.date ?? toLocalDate(context.getNow()), 'full')}
      />
      <HealthBanner />
      <DataView state={today} skeletonHeights={SKELETON_HEIGHTS}>
        {(snapshot) =>
          isFirstSyncRunning && !snapshot.day.readiness ? (
            <Skeleton heights={SKELETON_HEIGHTS} />
          ) : (
            <TodayCards snapshot={snapshot} />
          )
        }
      </DataView>
    </Screen>
  );
}
