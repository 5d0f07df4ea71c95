import { useState, type CSSProperties, type ReactElement } from 'react';

import { Button, Sheet } from '@/components/ui';
import type { DateTimePickerProps } from '@/platform/dependencies';
import { colors, fonts, radii, spacing, textVariants } from '@/theme/tokens';
import { getMinuteOfDay, parseTimeOfDay, toInstant, toLocalDate, toTimeOfDay } from '@/utils/time';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.input,
  background: colors.raised,
  color: colors.text,
  fontFamily: fonts.bold,
  fontSize: textVariants.cardTitle.fontSize,
};

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(toLocalDate(value));
  const [time, setTime] = useState(toTimeOfDay(getMinuteOfDay(value)));
  const doneButton = (
    <Button
      label="Done"
      isDisabled={!date || !time}
      onPress={() => onConfirm(toInstant(date, parseTimeOfDay(time)))}
    />
  );
  return (
    <Sheet title={title} isOpen onClose={onCancel} footer={doneButton}>
      {mode === 'datetime' && (
        <input
          type="date"
          aria-label="Date"
          style={INPUT_STYLE}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
      )}
      <input
        type="time"
        aria-label="Time"
        style={INPUT_STYLE}
        value={time}
        onChange={(event) => setTime(event.target.value)}
      />
    </Sheet>
  );
}
