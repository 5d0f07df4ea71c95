import { useState, type ReactElement } from 'react';

import { ListRow, type IconName } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import type { TimeOfDay } from '@/models/time';
import { formatMinuteOfDay } from '@/utils/format';
import { getMinuteOfDay, parseTimeOfDay, toInstant, toTimeOfDay } from '@/utils/time';

/** The picker takes an instant. No zone changes its clocks on this date, so every time exists. */
const PICKER_DATE = '2025-01-15';

interface TimeRowProps {
  icon: IconName;
  title: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeRow({ icon, title, value, onChange }: TimeRowProps): ReactElement {
  const { DateTimePicker } = useAppContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minuteOfDay = parseTimeOfDay(value);

  function confirmTime(instant: number): void {
    setIsPickerOpen(false);
    const time = toTimeOfDay(getMinuteOfDay(instant));
    if (time !== value) onChange(time);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={formatMinuteOfDay(minuteOfDay)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={title}
          mode="time"
          value={toInstant(PICKER_DATE, minuteOfDay)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
