import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FigureRow } from '@/components/common/FigureRow';
import { useAppContext } from '@/hooks/useAppContext';
import type { ExerciseBest } from '@/models/records';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatRelativeDate } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

import { describeBestSet, formatMetric, getBestValue } from './recordText';

export function ExerciseBestRow({ best }: { best: ExerciseBest }): ReactElement {
  const navigation = useNavigation();
  const units = useSettingsStore((settings) => settings.units);
  const today = toLocalDate(useAppContext().getNow());
  const { exercise, metric, topSet } = best;
  const { value, unit } = formatMetric(metric, getBestValue(best), units);
  const facts = [describeBestSet(best, units), formatRelativeDate(topSet.date, today)];
  return (
    <FigureRow
      icon={metric === 'e1rm' ? 'trophy' : 'medal-outline'}
      tone={metric === 'e1rm' ? 'amber' : 'accent'}
      title={exercise.name}
      facts={facts}
      value={value}
      unit={unit}
      accessibilityLabel={[exercise.name, `${value} ${unit}`, ...facts].join(', ')}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
    />
  );
}
