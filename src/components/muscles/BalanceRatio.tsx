import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { colors, radii, sizes } from '@/theme/tokens';
import { formatNumber } from '@/utils/format';

interface BalanceRatioProps {
  labels: readonly [first: string, second: string];
  /** The first side's part of the load of both, from 0 to 1. */
  share: number;
}

/** Returns "1.4 : 1" or "1 : 1.4", or names the only side that has load. */
function formatRatio({ labels, share }: BalanceRatioProps): string {
  if (share === 1) return `${labels[0]} only`;
  if (share === 0) return `${labels[1]} only`;
  const smallerShare = Math.min(share, 1 - share);
  return [share, 1 - share].map((part) => formatNumber(part / smallerShare, 1, 0)).join(' : ');
}

export function BalanceRatio({ labels, share }: BalanceRatioProps): ReactElement {
  const ratio = formatRatio({ labels, share });
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${labels.join(' to ')}: ${ratio}`}
      gap="sm"
      isFlexible
    >
      <Stack gap="xxs">
        <Text variant="caption">{labels.join(' : ')}</Text>
        <Text variant="figure">{ratio}</Text>
      </Stack>
      <Row gap="xxs">
        {share > 0 && <View style={[styles.side, styles.firstSide, { flex: share }]} />}
        {share < 1 && <View style={[styles.side, { flex: 1 - share }]} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  side: { height: sizes.bar, borderRadius: radii.full, backgroundColor: colors.outline },
  firstSide: { backgroundColor: colors.accent },
});
