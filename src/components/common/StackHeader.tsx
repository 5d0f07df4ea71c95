import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { COLUMN_FONT_SCALE, spacing } from '@/theme/tokens';

interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back button, for a screen that slides up. */
  isModal?: boolean;
  /** Defaults to going back. */
  onBack?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  isModal = false,
  onBack,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <Text variant="cardTitle" role="heading" maxFontSizeMultiplier={COLUMN_FONT_SCALE} isFlexible>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
