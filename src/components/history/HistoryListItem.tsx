import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/ListSection';
import { ExerciseBestRow } from '@/components/records/ExerciseBestRow';
import { Divider } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { SessionRow } from './SessionRow';
import type { ListItem } from './listItems';

/** Draws a section heading, or one row's slice of a card that looks like a `ListCard`. */
export function HistoryListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'heading') return <SectionHeading title={item.title} />;
  return (
    <View style={[styles.slice, item.isFirst && styles.first, item.isLast && styles.last]}>
      {!item.isFirst && <Divider />}
      {item.type === 'session' ? (
        <SessionRow session={item.session} />
      ) : (
        <ExerciseBestRow best={item.best} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
