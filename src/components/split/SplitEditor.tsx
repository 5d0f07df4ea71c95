import { useState, type ReactElement } from 'react';

import { Button, Stack, Text } from '@/components/ui';
import { findMatchingPreset, insertDay, reuseDayIds } from '@/domain/training/splitEditing';
import { useAppContext } from '@/hooks/useAppContext';
import type { SplitDay } from '@/models/split';
import { createPresetDays } from '@/services/split';

import { SplitDayList } from './SplitDayList';
import { SplitDaySheet } from './SplitDaySheet';
import { SplitPresetPicker } from './SplitPresetPicker';

interface SplitEditorProps {
  days: readonly SplitDay[];
  /** Receives only valid, non-empty splits. */
  onChange: (days: SplitDay[]) => void;
}

const SHEET_TITLES = { edit: 'Edit day', add: 'Add a day', restart: 'First day of your split' };

interface DayEdit {
  /** `restart` replaces the whole split with the submitted day. */
  mode: keyof typeof SHEET_TITLES;
  day: SplitDay;
  index: number;
  dayCount: number;
}

export function SplitEditor({ days, onChange }: SplitEditorProps): ReactElement {
  const context = useAppContext();
  // Kept so that trying another preset and returning restores the stored ids.
  const [initialDays] = useState(days);
  const [edit, setEdit] = useState<DayEdit | null>(null);
  const [dropCount, setDropCount] = useState(0);
  const selectedPreset = findMatchingPreset(days);

  function replaceDays(newDays: readonly SplitDay[]): void {
    onChange(reuseDayIds(newDays, [...initialDays, ...days]));
  }

  function startNewDay(mode: 'add' | 'restart'): void {
    const index = mode === 'add' ? days.length : 0;
    setEdit({
      mode,
      day: { id: context.createId(), name: '', muscles: [] },
      index,
      dayCount: index + 1,
    });
  }

  function moveDay(day: SplitDay, toIndex: number): void {
    onChange(insertDay(days, day, toIndex));
  }

  function dropDay(day: SplitDay, toIndex: number): void {
    moveDay(day, toIndex);
    setDropCount((count) => count + 1);
  }

  function submitDay(day: SplitDay, index: number): void {
    if (edit?.mode === 'restart') replaceDays([day]);
    else onChange(insertDay(days, day, index));
    setEdit(null);
  }

  function deleteEditedDay(): void {
    onChange(days.filter((day) => day.id !== edit?.day.id));
    setEdit(null);
  }

  return (
    <Stack gap="md">
      <SplitPresetPicker
        selectedPreset={selectedPreset}
        onSelectPreset={(preset) => replaceDays(createPresetDays(context, preset))}
        onSelectCustom={() => startNewDay(selectedPreset ? 'restart' : 'add')}
      />
      {days.length > 0 && (
        <SplitDayList
          key={dropCount}
          days={days}
          onEdit={(day, index) => setEdit({ mode: 'edit', day, index, dayCount: days.length })}
          onMove={moveDay}
          onDrop={dropDay}
        />
      )}
      <Button
        label="Add a day"
        icon="plus"
        variant="secondary"
        onPress={() => startNewDay('add')}
      />
      <Text variant="detail" align="center">
        Days repeat in this order, whichever weekdays you train. Tap a day to edit it, or drag to
        reorder.
      </Text>
      {edit && (
        <SplitDaySheet
          title={SHEET_TITLES[edit.mode]}
          initialDay={edit.day}
          initialIndex={edit.index}
          dayCount={edit.dayCount}
          onSubmit={submitDay}
          onDelete={edit.mode === 'edit' && days.length > 1 ? deleteEditedDay : undefined}
          onClose={() => setEdit(null)}
        />
      )}
    </Stack>
  );
}
