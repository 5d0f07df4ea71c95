import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ListRow, SelectRow, type Option } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import type { WeightUnit } from '@/models/settings';
import type { SplitDay } from '@/models/split';
import { loadSplit } from '@/services/split';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatCount } from '@/utils/format';

import { useSettingsUpdate } from './useSettingsUpdate';

const UNIT_OPTIONS: readonly Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms (kg)' },
  { value: 'lb', label: 'Pounds (lb)' },
];

const MAX_NAMED_DAY_COUNT = 4;

function describeSplit(days: readonly SplitDay[] = []): string {
  if (days.length === 0) return 'Your training days, in order';
  if (days.length > MAX_NAMED_DAY_COUNT) return formatCount(days.length, 'training day');
  return days.map((day) => day.name).join(' · ');
}

export function TrainingSection(): ReactElement {
  const navigation = useNavigation();
  const units = useSettingsStore((settings) => settings.units);
  const saveSettings = useSettingsUpdate();
  const split = useScreenData(loadSplit);
  return (
    <ListSection title="Training">
      <ListRow
        icon="calendar-sync-outline"
        title="Training split"
        subtitle={split.errorMessage ?? describeSplit(split.data)}
        onPress={() => navigation.navigate('SplitEditor')}
      />
      <ListRow
        icon="dumbbell"
        title="Custom exercises"
        onPress={() => navigation.navigate('CustomExercises')}
      />
      <SelectRow
        icon="weight"
        title="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(unit) => saveSettings({ units: unit })}
      />
    </ListSection>
  );
}
