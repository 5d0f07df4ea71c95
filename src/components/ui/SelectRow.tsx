import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors, fonts, textVariants } from '@/theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

interface SelectRowProps<Value> {
  title: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

type PickerProps<Value> = Omit<SelectRowProps<Value>, 'icon'> & { isOverlay?: boolean };

function OptionPicker<Value extends string>({
  title,
  options,
  value,
  onChange,
  isOverlay = false,
}: PickerProps<Value>): ReactElement {
  return (
    <Picker<Value>
      accessibilityLabel={title}
      prompt={title}
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      style={isOverlay && styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** iOS draws the picker as an inline wheel, so it needs a sheet and a confirmation. */
function WheelSelectRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [pendingValue, setPendingValue] = useState<Value | null>(null);

  function confirmValue(): void {
    if (pendingValue !== null && pendingValue !== value) onChange(pendingValue);
    setPendingValue(null);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setPendingValue(value)}
      />
      <Sheet
        title={title}
        isOpen={pendingValue !== null}
        onClose={() => setPendingValue(null)}
        footer={<Button label="Done" onPress={confirmValue} />}
      >
        <OptionPicker
          title={title}
          options={options}
          value={pendingValue ?? value}
          onChange={setPendingValue}
        />
      </Sheet>
    </>
  );
}

/** Elsewhere the picker opens its own dialog, so it lies invisibly over the row. */
function DialogSelectRow<Value extends string>({
  icon,
  ...props
}: SelectRowProps<Value>): ReactElement {
  const subtitle = props.options.find((option) => option.value === props.value)?.label;
  return (
    <Stack>
      <ListRow
        title={props.title}
        icon={icon}
        subtitle={subtitle}
        trailing={<Icon name="unfold-more-horizontal" />}
      />
      <OptionPicker {...props} isOverlay />
    </Stack>
  );
}

/** A list row that opens the platform's picker. */
export const SelectRow = Platform.OS === 'ios' ? WheelSelectRow : DialogSelectRow;

const styles = StyleSheet.create({
  // Not fully transparent: Android hides a view of opacity 0 from screen readers.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: {
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: textVariants.cardTitle.fontSize,
  },
});
