import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Without a tone the badge is neutral. */
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const color = tone ?? 'textSecondary';
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.raised }]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="detailStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.full,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
