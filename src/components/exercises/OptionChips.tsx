import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui';

interface OptionChipsProps<Value extends string> {
  /** The options, in display order. */
  labels: Record<Value, string>;
  selectedValues: readonly (Value | null)[];
  onToggle: (value: Value) => void;
}

export function OptionChips<Value extends string>({
  labels,
  selectedValues,
  onToggle,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <ChipGroup>
      {(Object.keys(labels) as Value[]).map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={labels[value]}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </ChipGroup>
  );
}
