import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataView } from '@/components/common/DataView';
import { screenStyles } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import type { HistoryBrowser } from '@/hooks/useHistoryBrowser';
import { spacing } from '@/theme/tokens';
import { toLocalDate } from '@/utils/time';

import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryHeader } from './HistoryHeader';
import { HistoryListItem } from './HistoryListItem';
import { buildRecordItems, buildSessionItems, type ListItem } from './listItems';

const SKELETON_HEIGHTS = [360];
/** In screen heights, so that the next page arrives before the user reaches the end. */
const PREFETCH_DISTANCE = 1;
/** Anchoring to a row would scroll the header away whenever a filter changes the rows above it. */
const ROW_ANCHORING = { disabled: true };

const renderItem = ({ item }: { item: ListItem }): ReactElement => <HistoryListItem item={item} />;
const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

/** One list serves both views, so that switching between them leaves the header in place. */
export function HistoryList({ browser }: { browser: HistoryBrowser }): ReactElement {
  const { selection, updateSelection, recap, pages, bests } = browser;
  const showsSessions = selection.view === 'sessions';
  const today = toLocalDate(useAppContext().getNow());
  const items = useMemo(() => {
    if (!showsSessions) return buildRecordItems(bests.data ?? []);
    return buildSessionItems(pages.data?.sessions ?? [], today);
  }, [showsSessions, bests.data, pages.data, today]);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection.query]);

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={
        <HistoryHeader
          {...recap}
          selection={selection}
          updateSelection={updateSelection}
          hasListError={pages.errorMessage !== null}
        />
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <DataView<unknown>
            state={showsSessions ? pages : bests}
            skeletonHeights={SKELETON_HEIGHTS}
          >
            {() => <HistoryEmptyState {...browser} />}
          </DataView>
        </View>
      }
      onEndReached={showsSessions ? pages.loadNextPage : undefined}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      maintainVisibleContentPosition={ROW_ANCHORING}
      contentContainerStyle={screenStyles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.sm },
});
