import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup, ConfirmDialog, Stack } from '@/components/ui';
import { SPLIT_PRESETS, type SplitPreset } from '@/data/splitPresets';

interface SplitPresetPickerProps {
  /** Undefined for a custom split. */
  selectedPreset: SplitPreset | undefined;
  onSelectPreset: (preset: SplitPreset) => void;
  onSelectCustom: () => void;
}

/** Asks before a preset replaces days that the user built. */
export function SplitPresetPicker({
  selectedPreset,
  onSelectPreset,
  onSelectCustom,
}: SplitPresetPickerProps): ReactElement {
  const [pendingPreset, setPendingPreset] = useState<SplitPreset | null>(null);
  const isCustom = selectedPreset === undefined;
  return (
    <Stack role="radiogroup" aria-label="Type of split">
      <ChipGroup>
        {SPLIT_PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            role="radio"
            label={preset.name}
            isSelected={preset === selectedPreset}
            onPress={() => (isCustom ? setPendingPreset(preset) : onSelectPreset(preset))}
          />
        ))}
        <Chip role="radio" label="Custom" isSelected={isCustom} onPress={onSelectCustom} />
      </ChipGroup>
      {pendingPreset && (
        <ConfirmDialog
          isOpen
          title={`Switch to ${pendingPreset.name}?`}
          message="This replaces the days you set up. Your logged sessions stay in History."
          confirmLabel="Replace my days"
          onConfirm={() => {
            setPendingPreset(null);
            onSelectPreset(pendingPreset);
          }}
          onCancel={() => setPendingPreset(null)}
        />
      )}
    </Stack>
  );
}
