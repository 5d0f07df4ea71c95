import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { ACTIVITY_LABELS, ACTIVITY_TYPES, type ActivityType } from '@/models/activity';
import { spacing } from '@/theme/tokens';

interface ActivityTypeChipsProps {
  value: ActivityType;
  onChange: (activityType: ActivityType) => void;
}

export const ActivityTypeChips = memo(function ActivityTypeChips({
  value,
  onChange,
}: ActivityTypeChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function revealChip(x: number): void {
    // Leaves room for the previous chip.
    scrollRef.current?.scrollTo({ x: Math.max(0, x - 2 * spacing.xxxl), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Activity type"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {ACTIVITY_TYPES.map((activityType) => (
        <View
          key={activityType}
          onLayout={({ nativeEvent }) => activityType === value && revealChip(nativeEvent.layout.x)}
        >
          <Chip
            role="radio"
            label={ACTIVITY_LABELS[activityType]}
            isSelected={activityType === value}
            onPress={() => onChange(activityType)}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  // This gap cuts a chip at each common phone width, which shows that the row scrolls.
  chips: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.lg },
});
