import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Row, Stack, Text, useAnimatedNumber } from '@/components/ui';
import type { WeeklyRecap } from '@/models/history';
import type { DailyLoad } from '@/models/readiness';
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, spacing, textVariants } from '@/theme/tokens';
import { formatDate, formatNumber } from '@/utils/format';

const BAR = { width: 28, minHeight: spacing.xs, maxHeight: 64 };
/** The load of a typical hard session; it keeps a light week from filling the chart. */
const MIN_SCALE_LOAD = 480;

function LoadBar({ load, maxLoad }: { load: number; maxLoad: number }): ReactElement {
  const height = useAnimatedNumber((load / maxLoad) * BAR.maxHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Stack align="center" justify="flex-end" gap="xxs" style={styles.plot}>
      {load > 0 && (
        <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatNumber(load)}
        </Text>
      )}
      <Animated.View style={[styles.bar, load === 0 && styles.restBar, heightStyle]} />
    </Stack>
  );
}

function describeDay({ date, load }: DailyLoad): string {
  return `${formatDate(date, 'weekday')} ${load > 0 ? formatNumber(load) : 'rest'}`;
}

export function DailyLoadBars({
  dailyLoads,
  today,
}: Pick<WeeklyRecap, 'dailyLoads' | 'today'>): ReactElement {
  const maxLoad = Math.max(MIN_SCALE_LOAD, ...dailyLoads.map((day) => day.load));
  const elapsedDays = dailyLoads.filter((day) => day.date <= today);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Daily load: ${elapsedDays.map(describeDay).join(', ')}`}
      gap="none"
    >
      {dailyLoads.map(({ date, load }, weekdayIndex) => (
        // Keyed by weekday, so that each bar animates from one week's height to the next.
        <Stack key={weekdayIndex} isFlexible gap="xs">
          <LoadBar load={load} maxLoad={maxLoad} />
          <Text
            variant="detailStrong"
            color={date === today ? 'accent' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: BAR.maxHeight + spacing.xxs + textVariants.detail.lineHeight },
  bar: {
    width: BAR.width,
    minHeight: BAR.minHeight,
    borderRadius: radii.bar,
    backgroundColor: colors.accent,
  },
  restBar: { backgroundColor: colors.raised },
});
