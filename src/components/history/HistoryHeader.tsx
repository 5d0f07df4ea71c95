import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DataView } from '@/components/common/DataView';
import { TabHeader } from '@/components/common/TabHeader';
import { Stack } from '@/components/ui';
import type { HistoryBrowser } from '@/hooks/useHistoryBrowser';
import type { ScreenData } from '@/hooks/useScreenData';
import type { WeeklyRecap } from '@/models/history';
import { spacing } from '@/theme/tokens';

import { HistoryControls } from './HistoryControls';
import { WeeklyRecapCard } from './WeeklyRecapCard';

interface HistoryHeaderProps
  extends Pick<HistoryBrowser, 'selection' | 'updateSelection'>, ScreenData<WeeklyRecap> {
  hasListError: boolean;
}

const RECAP_SKELETON_HEIGHTS = [279];

/** What scrolls above the rows. An empty history has only the title. */
export const HistoryHeader = memo(function HistoryHeader({
  selection,
  updateSelection,
  hasListError,
  ...recap
}: HistoryHeaderProps): ReactElement {
  const isSearching = selection.query !== null;
  const isHistoryEmpty = recap.data?.firstSessionDate === null;
  const isErrorShownBelow = recap.errorMessage !== null && hasListError;
  return (
    <Stack gap="md" style={styles.header}>
      {!isSearching && <TabHeader title="History" />}
      {!isSearching && !isHistoryEmpty && !isErrorShownBelow && (
        <DataView state={recap} skeletonHeights={RECAP_SKELETON_HEIGHTS}>
          {(data) => (
            <WeeklyRecapCard
              recap={data}
              weekOffset={selection.weekOffset}
              onChangeWeek={(weekOffset) => updateSelection({ weekOffset })}
            />
          )}
        </DataView>
      )}
      {!isHistoryEmpty && (
        <HistoryControls selection={selection} updateSelection={updateSelection} />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
});
