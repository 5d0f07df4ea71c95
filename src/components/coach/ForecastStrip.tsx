import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  createAdjustableProps,
  playSelectionHaptic,
  Row,
  Text,
  useAnimatedNumber,
} from '@/components/ui';
import type { Forecast, ForecastHour } from '@/domain/coaching/forecast';
import { getBand } from '@/domain/readiness/score';
import { addAlpha, colors, opacities, radii, sizes, spacing, textVariants } from '@/theme/tokens';
import { BAND_TONES } from '@/theme/tones';
import { formatTime } from '@/utils/format';
import { clampNumber } from '@/utils/math';

const BAR_HEIGHT = 76;
const LABEL_WIDTH = 64;
/** The minimum score range of the full bar height, so that a small change is not exaggerated. */
const MIN_SCORE_SPAN = 40;
const MIN_BAR_SHARE = 0.15;
const AXIS_INTERVAL_COUNT = 4;
/** A horizontal drag of this length scrubs; a vertical one is left to the scroll view. */
const SCRUB_OFFSET = spacing.sm;

interface HourColumnProps {
  hour: ForecastHour;
  heightShare: number;
  isHighlighted: boolean;
  axisLabel: string | null;
}

function HourColumn({
  hour,
  heightShare,
  isHighlighted,
  axisLabel,
}: HourColumnProps): ReactElement {
  const animatedShare = useAnimatedNumber(heightShare);
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: animatedShare.get() / heightShare }],
  }));
  const color = colors[BAND_TONES[getBand(hour.score)]];
  const backgroundColor = isHighlighted ? color : addAlpha(color, opacities.muted);
  return (
    <View style={styles.column}>
      {isHighlighted && (
        <Text variant="detailStrong" align="center" allowFontScaling={false} style={styles.label}>
          {hour.score}
        </Text>
      )}
      <Animated.View
        style={[styles.bar, { height: heightShare * BAR_HEIGHT, backgroundColor }, barStyle]}
      />
      <Text variant="detail" align="center" allowFontScaling={false} style={styles.label}>
        {axisLabel}
      </Text>
    </View>
  );
}

function getAxisLabel(hour: ForecastHour, index: number, hourCount: number): string | null {
  const lastIndex = hourCount - 1;
  if (index === 0) return 'Now';
  if (index === lastIndex) return 'Bed';
  const interval = Math.ceil(lastIndex / AXIS_INTERVAL_COUNT);
  return index % interval === 0 && lastIndex - index > interval / 2 ? formatTime(hour.start) : null;
}

interface ForecastStripProps {
  forecast: Forecast;
  highlightedHours: readonly ForecastHour[];
  selectedHour: ForecastHour | undefined;
  onSelect: (hour: ForecastHour) => void;
}

/** The bars are narrower than a thumb, so the whole strip is one adjustable control. */
export function ForecastStrip({
  forecast,
  highlightedHours,
  selectedHour,
  onSelect,
}: ForecastStripProps): ReactElement {
  const { hours, currentHour, bestHour } = forecast;
  const [width, setWidth] = useState(0);
  const spokenHour = selectedHour ?? currentHour;
  // The scale never starts below 0, so that a very low day has short bars.
  const topScore = Math.max(bestHour.score, MIN_SCORE_SPAN);
  const scoreSpan = Math.max(
    MIN_SCORE_SPAN,
    topScore - Math.min(...hours.map(({ score }) => score)),
  );

  function selectIndex(index: number): void {
    const hour = hours[clampNumber(index, 0, hours.length - 1)];
    if (!hour || hour === selectedHour) return;
    playSelectionHaptic();
    onSelect(hour);
  }

  function selectAtTouch({ x }: { x: number }): void {
    selectIndex(Math.floor((x / width) * hours.length));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).onStart(selectAtTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps((direction) =>
          selectIndex(hours.indexOf(spokenHour) + direction),
        )}
        aria-label="Readiness by hour until bedtime"
        aria-valuetext={`${spokenHour.score} at ${formatTime(spokenHour.start)}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Row gap="xs" align="flex-end" style={styles.strip}>
          {hours.map((hour, index) => (
            <HourColumn
              key={hour.start}
              hour={hour}
              heightShare={Math.max(MIN_BAR_SHARE, 1 - (topScore - hour.score) / scoreSpan)}
              isHighlighted={highlightedHours.includes(hour)}
              axisLabel={getAxisLabel(hour, index, hours.length)}
            />
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
}

const LABEL_HEIGHT = textVariants.detail.lineHeight;

const styles = StyleSheet.create({
  strip: { height: BAR_HEIGHT + 2 * (LABEL_HEIGHT + spacing.xs) },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '100%',
    maxWidth: sizes.listRow,
    borderRadius: radii.bar,
    transformOrigin: 'bottom',
  },
  // Wider than its column, and centred over it.
  label: { width: LABEL_WIDTH, height: LABEL_HEIGHT },
});
