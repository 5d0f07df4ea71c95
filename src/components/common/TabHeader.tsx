import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack, Text } from '@/components/ui';
import { COLUMN_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

/** The title of a tab. It is the first child of the scrolling content. */
export function TabHeader({ title, caption }: { title: string; caption?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Stack isFlexible>
        {caption && (
          <Text variant="caption" maxFontSizeMultiplier={COLUMN_FONT_SCALE}>
            {caption}
          </Text>
        )}
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
      </Stack>
      <IconButton
        icon="book-open-outline"
        accessibilityLabel="Learn"
        onPress={() => navigation.navigate('Learn')}
      />
      <IconButton
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.primaryButton, marginTop: spacing.xs },
});
