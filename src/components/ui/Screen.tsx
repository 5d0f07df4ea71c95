import { Box } from '@gluestack-ui/themed';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme/tokens';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, within thumb reach and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /** False when `children` scroll themselves; they then apply `screenStyles.content`. */
  isScrollable?: boolean;
  /** True inside the tab navigator, whose bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The page frame: safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  children,
  isScrollable = true,
  isAboveTabBar = false,
  refreshControl,
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || isAboveTabBar ? 0 : insets.bottom;
  return (
    <Box style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xl}
          contentContainerStyle={[
            screenStyles.content,
            styles.cards,
            { paddingBottom: bottomInset + spacing.xxl },
          ]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </Box>
  );
}

export const screenStyles = StyleSheet.create({
  /** The bottom padding clears the raised Log button. */
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  cards: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
});
