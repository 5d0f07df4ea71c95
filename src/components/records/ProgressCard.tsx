import { useMemo, useState, type ReactElement } from 'react';

import { Card, CardHeader, Chip, ChipGroup, Figure, Stack, Text } from '@/components/ui';
import type { ExerciseProgress, RecordSet } from '@/models/records';
import type { LocalDate } from '@/models/time';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatRelativeDate } from '@/utils/format';
import { countDaysBetween } from '@/utils/time';

import { ProgressChart } from './ProgressChart';
import { RecordBadge } from './RecordBadge';
import { describeBestSet, formatMetric, getBestValue, METRIC_LABELS } from './recordText';

interface ProgressCardProps {
  progress: ExerciseProgress;
  records: readonly RecordSet[];
  today: LocalDate;
}

const RANGES = [
  { label: '3 months', dayCount: 92 },
  { label: '1 year', dayCount: 365 },
  { label: 'All time', dayCount: Infinity },
];
/** A line needs two points. */
const MIN_POINT_COUNT = 2;

/** The exercise's best in one metric, over a chart of each training day's best. */
export function ProgressCard({ progress, records, today }: ProgressCardProps): ReactElement {
  const { metric, topSet, dailyBests } = progress;
  const units = useSettingsStore((settings) => settings.units);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  // A range is offered when it can be drawn and omits something that the next longer one shows.
  const ranges = useMemo(
    () =>
      RANGES.map(({ label, dayCount }) => ({
        label,
        dailyBests: dailyBests.filter(({ date }) => countDaysBetween(date, today) < dayCount),
      })).filter(
        (range, index, all) =>
          range.dailyBests.length >= MIN_POINT_COUNT &&
          range.dailyBests.length !== all[index + 1]?.dailyBests.length,
      ),
    [dailyBests, today],
  );
  const range = ranges.find(({ label }) => label === selectedLabel) ?? ranges.at(-1);

  return (
    <Card>
      <Stack gap="xxs">
        <CardHeader caption={METRIC_LABELS[metric]}>
          {metric === 'e1rm' && <RecordBadge status="current" />}
        </CardHeader>
        <Figure variant="display" {...formatMetric(metric, getBestValue(progress), units)} />
        <Text>
          {describeBestSet(progress, units)} · {formatRelativeDate(topSet.date, today)}
        </Text>
      </Stack>
      {range ? (
        <ProgressChart
          key={range.label}
          title={METRIC_LABELS[metric]}
          metric={metric}
          dailyBests={range.dailyBests}
          records={metric === 'e1rm' ? records : []}
          units={units}
        />
      ) : (
        <Text variant="detail">Log this exercise on another day to see your progress.</Text>
      )}
      {ranges.length > 1 && (
        <ChipGroup>
          {ranges.map(({ label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={label === range?.label}
              onPress={() => setSelectedLabel(label)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
