import { useMemo, useState, type ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { Icon, Row, Stack, Text } from '@/components/ui';
import type { DailyBest, RecordMetric, RecordSet } from '@/models/records';
import type { WeightUnit } from '@/models/settings';
import { formatDate, formatNumber } from '@/utils/format';
import { fromDayNumber, toDayNumber } from '@/utils/time';
import { fromKilograms } from '@/utils/units';

import { formatMetric } from './recordText';

interface ProgressChartProps {
  title: string;
  metric: RecordMetric;
  /** Ascending, and not empty. */
  dailyBests: readonly DailyBest[];
  /** Their dates are highlighted. */
  records: readonly RecordSet[];
  units: WeightUnit;
}

/** In the displayed unit. One small plate or one repetition must not fill the chart. */
const MIN_Y_SPAN: Record<RecordMetric, number> = { e1rm: 10, weight: 10, reps: 6 };
/** Beyond this span an axis date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 330;

export function ProgressChart({
  title,
  metric,
  dailyBests,
  records,
  units,
}: ProgressChartProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = useMemo(
    () =>
      dailyBests.map(({ date, value }) => ({
        x: toDayNumber(date),
        y: metric === 'reps' ? value : fromKilograms(value, units),
      })),
    [dailyBests, metric, units],
  );
  const recordPoints = useMemo(() => {
    const recordDays = new Set(records.map((record) => toDayNumber(record.date)));
    return points.filter((point) => recordDays.has(point.x));
  }, [points, records]);
  const lastIndex = points.length - 1;
  const daySpan = (points[lastIndex]?.x ?? 0) - (points[0]?.x ?? 0);
  const dateStyle = daySpan > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'dayMonth';

  function describePoint(index: number): string {
    const dailyBest = dailyBests[Math.min(index, lastIndex)];
    if (!dailyBest) return '';
    const { value, unit } = formatMetric(metric, dailyBest.value, units);
    return `${value} ${unit} on ${formatDate(dailyBest.date, 'withYear')}`;
  }

  return (
    <Stack gap="sm">
      <LineChart
        points={points}
        highlightedPoints={recordPoints}
        minYSpan={MIN_Y_SPAN[metric]}
        formatX={(dayNumber) => formatDate(fromDayNumber(Math.round(dayNumber)), dateStyle)}
        formatY={(value) => formatNumber(value, 1, 0)}
        scrubbing={{ selectedIndex, onSelect: setSelectedIndex, describePoint }}
        accessibilityLabel={`${title}, from ${describePoint(0)} to ${describePoint(lastIndex)}`}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="detailStrong" isTabular>
          {selectedIndex === null
            ? `Latest: ${describePoint(lastIndex)}`
            : describePoint(selectedIndex)}
        </Text>
        {recordPoints.length > 0 && (
          <Row gap="none" aria-hidden>
            <Icon name="circle-medium" color="amber" />
            <Text variant="detail">PR</Text>
          </Row>
        )}
      </Row>
    </Stack>
  );
}
