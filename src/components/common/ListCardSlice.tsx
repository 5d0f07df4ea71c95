import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

interface ListCardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card that looks like a `ListCard`, for virtualised lists. */
export function ListCardSlice({ isFirst, isLast, children }: ListCardSliceProps): ReactElement {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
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
