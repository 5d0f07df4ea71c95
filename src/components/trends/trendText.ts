import { MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import {
  calculateStatistics,
  getFractionDigits,
  getRangePosition,
} from '@/domain/trends/trendSeries';
import type { LocalDate } from '@/models/time';
import type { RecordedDay, TrendMetric, TrendSeries, ValueRange } from '@/models/trend';
import type { ColorName } from '@/theme/tokens';
import {
  capitalizeText,
  formatDuration,
  formatNumber,
  formatRelativeDate,
  formatSigned,
} from '@/utils/format';

import { METRIC_DEFINITIONS } from './metricDefinitions';

/** Formats `value` without the metric's unit. */
export function formatTrendNumber(metric: TrendMetric, value: number): string {
  return metric === 'sleep'
    ? formatDuration(value)
    : formatNumber(value, getFractionDigits(metric));
}

function appendUnit(metric: TrendMetric, text: string): string {
  const { unit } = METRIC_DEFINITIONS[metric];
  return unit ? `${text} ${unit}` : text;
}

export function formatTrendValue(metric: TrendMetric, value: number): string {
  return appendUnit(metric, formatTrendNumber(metric, value));
}

export function formatTrendRange(metric: TrendMetric, { low, high }: ValueRange): string {
  const lowText = formatTrendNumber(metric, low);
  const highText = formatTrendNumber(metric, high);
  return appendUnit(metric, lowText === highText ? lowText : `${lowText} to ${highText}`);
}

export function formatTrendChange(metric: TrendMetric, change: number): string {
  const signedText = formatSigned(change, getFractionDigits(metric));
  return metric === 'sleep' ? `${signedText} min` : appendUnit(metric, signedText);
}

/** The band of ACWR is fixed; every other band is the user's own. */
function getRangeName(metric: TrendMetric): string {
  return metric === 'acwr' ? 'the steady range' : 'your range';
}

export function describeRangePosition(
  metric: TrendMetric,
  day: RecordedDay,
): { label: string; color: ColorName } {
  const position = getRangePosition(metric, day);
  if (position === 'restDay') return { label: 'Rest day', color: 'textSecondary' };
  if (position === 'calibrating') {
    return {
      label: `Calibrating · ${day.baselineDayCount} of ${MIN_BASELINE_DAYS} days`,
      color: 'textSecondary',
    };
  }
  const tone = position === 'within' ? undefined : METRIC_DEFINITIONS[metric].tones[position];
  return {
    label: `${capitalizeText(position)} ${getRangeName(metric)}`,
    color: tone ?? 'textSecondary',
  };
}

/** Returns, for example, "Today: 68 ms. Above your range." */
export function describeDay(metric: TrendMetric, day: RecordedDay, today: LocalDate): string {
  const dateText = capitalizeText(formatRelativeDate(day.date, today));
  return `${dateText}: ${formatTrendValue(metric, day.value)}. ${describeRangePosition(metric, day).label}.`;
}

/** Returns the spoken summary of a chart. */
export function describeSeries({ metric, range, days, recordedDays }: TrendSeries): string {
  const { title, emptyMessage } = METRIC_DEFINITIONS[metric];
  const heading = `${title}, last ${days.length} days.`;
  const latestDay = recordedDays.at(-1);
  if (!latestDay) return `${heading} No data. ${emptyMessage}`;
  const statistics = calculateStatistics(recordedDays);
  return [
    heading,
    describeDay(metric, latestDay, range.to),
    `Average ${formatTrendValue(metric, statistics.mean)}, range ${formatTrendRange(metric, statistics)}.`,
    `${recordedDays.length} of ${days.length} days have data.`,
  ].join(' ');
}

/** Says in plain words what the value of `day` means. */
export function explainDay(metric: TrendMetric, day: RecordedDay, today: LocalDate): string {
  const position = getRangePosition(metric, day);
  const { title, meanings } = METRIC_DEFINITIONS[metric];
  const isRecent = ['today', 'yesterday'].includes(formatRelativeDate(day.date, today));
  const dateText = `${isRecent ? '' : 'on '}${formatRelativeDate(day.date, today)}`;
  if (position === 'restDay') {
    return `You rested ${dateText}. Rest days count as zero, so the average shows your overall workload.`;
  }
  const opening = `${title} was ${formatTrendValue(metric, day.value)} ${dateText}.`;
  if (position === 'calibrating') {
    return `${opening} Tonus needs ${MIN_BASELINE_DAYS} earlier days to know what is usual for you, and has ${day.baselineDayCount}.`;
  }
  return `${opening} ${meanings[position]}`;
}
