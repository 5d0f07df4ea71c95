import { useState, type ReactElement } from 'react';

import { OptionChips } from '@/components/exercises/OptionChips';
import { Button, ListRow, Sheet, type IconName } from '@/components/ui';
import { toggleItem } from '@/utils/collections';

interface MultiSelectRowProps<Value extends string> {
  title: string;
  icon: IconName;
  labels: Record<Value, string>;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A list row that summarises `values` and opens a sheet to change them. */
export function MultiSelectRow<Value extends string>({
  title,
  icon,
  labels,
  values,
  onChange,
}: MultiSelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        subtitle={values.map((value) => labels[value]).join(', ') || 'None'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <OptionChips
          labels={labels}
          selectedValues={values}
          onToggle={(value) => onChange(toggleItem(values, value))}
        />
      </Sheet>
    </>
  );
}
