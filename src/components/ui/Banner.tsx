import { Box } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addAlpha, colors, radii, sizes, spacing, type Tone } from '@/theme/tokens';

import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'amber',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const isActionBelow = useIsCompact() || onDismiss !== undefined;
  const actionButton = action && (
    <Touchable
      aria-label={action.accessibilityLabel}
      onPress={() => action.onPress()}
      style={styles.action}
    >
      <Text variant="label" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Box
      style={[
        styles.banner,
        isActionBelow && action && styles.aboveAction,
        { backgroundColor: addAlpha(colors[tone], 0.08), borderColor: addAlpha(colors[tone], 0.3) },
      ]}
    >
      <Row gap="md" align={isActionBelow ? 'flex-start' : 'center'}>
        <Icon name={icon} size="lg" color={tone} />
        <Stack isFlexible align="flex-start">
          <Text variant="label">{title}</Text>
          <Text variant="detail">{message}</Text>
          {isActionBelow && actionButton}
        </Stack>
        {!isActionBelow && actionButton}
        {onDismiss && (
          <IconButton
            icon="close"
            accessibilityLabel={`Dismiss: ${title}`}
            isPlain
            onPress={onDismiss}
          />
        )}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The action's touch target supplies the rest of the padding.
  aboveAction: { paddingBottom: spacing.xxs },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
