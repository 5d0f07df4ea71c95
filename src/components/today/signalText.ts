import { HRV_POINTS_PER_SD, RHR_POINTS_PER_SD, SLEEP_TERM } from '@/domain/readiness/score';
import { BASELINE_DAYS, MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import { getSyncGap } from '@/domain/signals/readingGap';
import type { SignalKind } from '@/models/health';
import type { SyncOutcome } from '@/models/healthSync';
import type { ReadinessDay, SignalReading } from '@/models/readiness';
import { formatDuration, formatNumber } from '@/utils/format';

import type { ContributorText } from './contributor';

interface Signal {
  kind: SignalKind;
  name: string;
  remedy: string;
}

interface HeartSignal extends Signal {
  unit: string;
  pointsPerSd: number;
  direction: string;
}

const HRV: HeartSignal = {
  kind: 'hrv',
  name: 'HRV',
  unit: 'ms',
  pointsPerSd: HRV_POINTS_PER_SD,
  direction: 'Higher than usual adds points, and lower takes them away.',
  remedy: 'Wearing your watch overnight supplies it, though some watches never share HRV.',
};

const RHR: HeartSignal = {
  kind: 'rhr',
  name: 'resting heart rate',
  unit: 'bpm',
  pointsPerSd: RHR_POINTS_PER_SD,
  direction: 'Lower than usual adds points, and higher takes them away.',
  remedy: 'Most watches work it out after a few hours of wear, though some never share it.',
};

const SLEEP: Signal = {
  kind: 'sleep',
  name: 'sleep',
  remedy: 'Wear your watch overnight, or enter your hours in the check-in.',
};

function describeMissingSignal(
  { kind, name, remedy }: Signal,
  reading: SignalReading,
  sync: SyncOutcome,
): ContributorText {
  const gap = getSyncGap(kind, sync);
  if (gap === 'notGranted') {
    return {
      summary: 'Missing · access is off',
      facts: [],
      explanation: `Tonus isn’t allowed to read your ${name}, so it counts as 0. Turn it on under Health data in Settings.`,
    };
  }
  if (gap === 'failed') {
    return {
      summary: 'Missing · sync failed',
      facts: [],
      explanation: `Today’s ${name} couldn’t be read. Pull down on Today to try again. It counts as 0 until then.`,
    };
  }
  if (gap === 'noAccess' || sync.status === 'noData') {
    return {
      summary: 'Missing · no health data',
      facts: [],
      explanation: `No health data is reaching Tonus, so there is no ${name} and it counts as 0. Check Health data in Settings. ${remedy}`,
    };
  }
  const summary = reading.seriesId === null ? 'Not supplied by your watch' : 'No reading today';
  return {
    summary,
    facts: [],
    explanation: `No ${name} has arrived for today, so it counts as 0. ${remedy}`,
  };
}

function describeHeartSignal(
  signal: HeartSignal,
  reading: SignalReading,
  sync: SyncOutcome,
  yesterdayValue: number | null = null,
): ContributorText {
  const value = reading.value ?? yesterdayValue;
  if (value === null) return describeMissingSignal(signal, reading, sync);

  const isFromYesterday = reading.value === null;
  const valueText = `${formatNumber(value)} ${signal.unit}`;
  const valueFact = { label: isFromYesterday ? 'Yesterday' : 'Today', value: valueText };
  if (!reading.baseline) {
    const progress = `${reading.baselineDayCount} of ${MIN_BASELINE_DAYS} days`;
    return {
      summary: `Calibrating · ${progress}`,
      facts: [valueFact, { label: 'Collected', value: progress }],
      explanation: `Your ${signal.name} only means something next to your own normal. It counts as 0 until Tonus has ${MIN_BASELINE_DAYS} earlier days measured the same way.`,
    };
  }

  const { mean, sd } = reading.baseline;
  const lateNote = isFromYesterday
    ? ' Your watch hasn’t written today’s value yet, so yesterday’s stands in.'
    : '';
  return {
    summary: `${valueText}${isFromYesterday ? ' yesterday' : ''} · usual ${formatNumber(mean)}`,
    facts: [
      valueFact,
      { label: 'Usual', value: `${formatNumber(mean)} ${signal.unit}` },
      { label: 'Your range', value: `${formatNumber(mean - sd)}–${formatNumber(mean + sd)}` },
    ],
    explanation: `Compared with ${reading.baselineDayCount} of your last ${BASELINE_DAYS} days. ${signal.direction} For you, ${formatNumber(sd, 1)} ${signal.unit} is worth about ${signal.pointsPerSd} points.${lateNote}`,
  };
}

export function describeHrv(day: ReadinessDay, sync: SyncOutcome): ContributorText {
  return describeHeartSignal(HRV, day.hrv, sync);
}

export function describeRhr(day: ReadinessDay, sync: SyncOutcome): ContributorText {
  return describeHeartSignal(RHR, day.rhr, sync, day.yesterdayRhr);
}

export function describeSleep(
  { sleep, checkIn }: ReadinessDay,
  sync: SyncOutcome,
): ContributorText {
  if (sleep.value === null) return describeMissingSignal(SLEEP, sleep, sync);
  const isEntered = typeof checkIn?.sleepMin === 'number';
  const duration = formatDuration(sleep.value);
  const usualFacts = sleep.baseline
    ? [{ label: 'Usual', value: formatDuration(sleep.baseline.mean) }]
    : [];
  return {
    summary: isEntered ? `${duration} · entered` : duration,
    facts: [{ label: isEntered ? 'You entered' : 'Asleep', value: duration }, ...usualFacts],
    explanation: `${formatDuration(SLEEP_TERM.targetMin)} scores 0. Each hour more or less moves your score by ${SLEEP_TERM.pointsPerHour} points, up to ${SLEEP_TERM.maxPoints}. Naps and time awake in bed don’t count.`,
  };
}
