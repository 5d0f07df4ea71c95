import { Card as ThemedCard } from '@gluestack-ui/themed';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, spacing, type ColorName, type Spacing } from '@/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';

export function Card({ gap = 'md', style, ...props }: ViewProps & { gap?: Spacing }): ReactElement {
  return <ThemedCard style={[styles.card, { gap: spacing[gap] }, style]} {...props} />;
}

interface CardHeaderProps {
  caption: string;
  color?: ColorName;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function CardHeader({ caption, color, children }: CardHeaderProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="caption" color={color} role="heading" style={styles.caption}>
        {caption}
      </Text>
      {children}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  listCard: { paddingVertical: spacing.xs },
  caption: { flexShrink: 1 },
  divider: { height: sizes.hairline, backgroundColor: colors.border },
});
