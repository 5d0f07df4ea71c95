import { useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Card, Icon, Stack, Text, Touchable, useIsExtraCompact } from '@/components/ui';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { SplitDay } from '@/models/split';
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import { useListDrag, useRowDrag, type ListDrag } from './useRowDrag';

interface DayActions {
  onEdit: (day: SplitDay, index: number) => void;
  /** A screen reader's move action. */
  onMove: (day: SplitDay, toIndex: number) => void;
  /** The end of a drag; the owner must remount the list. */
  onDrop: (day: SplitDay, toIndex: number) => void;
}

interface SplitDayRowProps extends DayActions {
  day: SplitDay;
  index: number;
  listDrag: ListDrag;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', step: -1 },
  { name: 'moveDown', label: 'Move down', step: 1 },
];

function SplitDayRow({
  day,
  index,
  listDrag,
  onEdit,
  onMove,
  onDrop,
}: SplitDayRowProps): ReactElement {
  const { gesture, style, handleLayout } = useRowDrag(listDrag, day.id, (toIndex) =>
    onDrop(day, toIndex),
  );
  const isExtraCompact = useIsExtraCompact();
  const dayCount = listDrag.rowIds.length;
  const muscleNames = day.muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
  const moveActions = MOVE_ACTIONS.filter(
    ({ step }) => listDrag.rowIds[index + step] !== undefined,
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const toIndex = index + action.step;
    onMove(day, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${day.name} is now day ${toIndex + 1} of ${dayCount}`,
    );
  }

  return (
    <Animated.View style={[styles.row, style]} onLayout={handleLayout}>
      <Touchable
        aria-label={`Edit ${day.name}, day ${index + 1} of ${dayCount}: ${muscleNames}`}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onEdit(day, index)}
        style={styles.content}
      >
        {!isExtraCompact && (
          <View style={styles.ordinal}>
            <Text variant="rowTitle" color="accent" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
              {index + 1}
            </Text>
          </View>
        )}
        <Stack isFlexible>
          <Text variant="rowTitle">{day.name}</Text>
          <Text variant="detail">{muscleNames}</Text>
        </Stack>
        <Icon name="pencil-outline" />
      </Touchable>
      {dayCount > 1 && (
        <GestureDetector gesture={gesture}>
          <View
            aria-hidden
            collapsable={false}
            testID={`drag-handle-${index}`}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" size="lg" />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

export function SplitDayList({
  days,
  ...actions
}: DayActions & { days: readonly SplitDay[] }): ReactElement {
  const listDrag = useListDrag(useMemo(() => days.map((day) => day.id), [days]));
  return (
    <Card gap="none" style={styles.card}>
      {days.map((day, index) => (
        <SplitDayRow key={day.id} day={day} index={index} listDrag={listDrag} {...actions} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', borderRadius: radii.button },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  ordinal: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
