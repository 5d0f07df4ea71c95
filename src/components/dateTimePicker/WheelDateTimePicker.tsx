import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';

import { Button, Sheet, Stack } from '@/components/ui';
import type { DateTimePickerProps } from '@/platform/dependencies';

export function WheelDateTimePicker({
  title,
  mode,
  value,
  maxValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => new Date(value));
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(date.getTime())} />}
    >
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          value={date}
          maximumDate={maxValue === undefined ? undefined : new Date(maxValue)}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </Stack>
    </Sheet>
  );
}
