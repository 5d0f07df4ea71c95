import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Ring,
  Row,
  SegmentedRing,
  Stack,
  Text,
  useIsCompact,
  useIsExtraCompact,
} from '@/components/ui';
import { REST_BELOW_SCORE } from '@/domain/coaching/decision';
import { getCalibrationDayCount } from '@/domain/readiness/calibration';
import { BAND_THRESHOLDS, GOOD_SCORE, MAX_SCORE, NORMAL_SCORE } from '@/domain/readiness/score';
import { MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import { BAND_LABELS, type Readiness, type ReadinessDay } from '@/models/readiness';
import { useSyncStore } from '@/stores/syncStore';
import { sizes } from '@/theme/tokens';
import { BAND_TONES } from '@/theme/tones';
import { formatRelativeDateTime, formatTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

/** Each headline applies from its `minScore`, highest first. */
const HEADLINES = [
  { minScore: BAND_THRESHOLDS.high, text: 'Well above your normal' },
  { minScore: GOOD_SCORE, text: 'Above your normal' },
  { minScore: BAND_THRESHOLDS.moderate, text: 'Around your normal' },
  { minScore: REST_BELOW_SCORE, text: 'Below your normal' },
  { minScore: 0, text: 'Well below your normal' },
];

function SyncCaption({ now }: { now: number }): ReactElement | null {
  const isSyncing = useSyncStore((sync) => sync.progress !== null);
  const completedAt = useSyncStore((sync) => sync.record.completedAt);
  const healthStatus = useHealthStatus();
  if (healthStatus !== 'connected') return null;
  if (isSyncing || completedAt === null) return <Text variant="detail">Updating…</Text>;
  const isToday = toLocalDate(completedAt) === toLocalDate(now);
  return (
    <Text variant="detail">
      Updated {isToday ? formatTime(completedAt) : formatRelativeDateTime(completedAt, now)}
    </Text>
  );
}

interface ReadinessSummaryProps {
  day: ReadinessDay;
  readiness: Readiness;
  now: number;
}

export function ReadinessSummary({ day, readiness, now }: ReadinessSummaryProps): ReactElement {
  const { score, band } = readiness;
  const isStacked = useIsExtraCompact();
  // Stacked, the ring has the card's whole width and keeps its full size.
  const isCompact = useIsCompact() && !isStacked;
  const Container = isStacked ? Stack : Row;
  const isPartial = useHealthStatus() === 'failed' || readiness.isPartial;
  const calibrationDayCount = getCalibrationDayCount(day);
  const isCalibrating = calibrationDayCount !== null;
  const calibrationText = `${calibrationDayCount} of ${MIN_BASELINE_DAYS} days`;

  const ringProps = {
    size: isCompact ? sizes.ringMedium : sizes.ringLarge,
    accessibilityLabel: `Readiness ${score} out of ${MAX_SCORE}, ${isCalibrating ? `calibrating, ${calibrationText}` : band}`,
    children: (
      <>
        <Text variant={isCompact ? 'display' : 'ringValue'} maxFontSizeMultiplier={1}>
          {score}
        </Text>
        <Text
          variant={isCalibrating || isCompact ? 'detailStrong' : 'caption'}
          color={isCalibrating ? 'accent' : BAND_TONES[band]}
          maxFontSizeMultiplier={1}
        >
          {isCalibrating ? calibrationText : BAND_LABELS[band]}
        </Text>
      </>
    ),
  };

  return (
    <Container gap="lg" align="center">
      {isCalibrating ? (
        <SegmentedRing
          {...ringProps}
          segmentCount={MIN_BASELINE_DAYS}
          filledCount={calibrationDayCount}
        />
      ) : (
        <Ring {...ringProps} share={score / MAX_SCORE} tone={BAND_TONES[band]} />
      )}
      <Stack
        isFlexible={!isStacked}
        gap="xs"
        align="flex-start"
        style={isStacked && styles.fullWidth}
      >
        <Text variant="caption">Readiness</Text>
        <Text variant={isCompact ? 'rowTitle' : 'cardTitle'}>
          {isCalibrating
            ? 'Learning your normal'
            : HEADLINES.find(({ minScore }) => score >= minScore)?.text}
        </Text>
        <Stack>
          <Text variant="detail">{NORMAL_SCORE} is a normal day</Text>
          <SyncCaption now={now} />
        </Stack>
        {isPartial && <Badge label="Partial" icon="circle-half-full" />}
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });
