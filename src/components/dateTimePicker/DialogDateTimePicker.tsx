import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import type { DateTimePickerProps } from '@/platform/dependencies';

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
export function DialogDateTimePicker({
  mode,
  value,
  maxValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { getRegionalFormat } = useAppContext();

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: getRegionalFormat().uses24HourClock,
      value: date,
      onValueChange: (_event, selectedDate) => onConfirm(selectedDate.getTime()),
      onDismiss: onCancel,
    });
  }

  function openDateDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
      onValueChange: (_event, selectedDate) => openTimeDialog(selectedDate),
      onDismiss: onCancel,
    });
  }

  // An effect event, because a re-render must not reopen the dialog.
  const openFirstDialog = useEffectEvent(() =>
    (mode === 'time' ? openTimeDialog : openDateDialog)(new Date(value)),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}
