import { memo, useState, type ReactElement } from 'react';

import { FieldError, Row, Stack, useIsExtraCompact } from '@/components/ui';
import { selectStart } from '@/domain/log/draftWorkouts';
import type { MeasurementKey } from '@/domain/log/numericFields';
import { useAppContext } from '@/hooks/useAppContext';
import { formatRelativeDate, formatTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

import { ValueTile } from './ValueTile';
import { EMPTY_VALUE, FIELD_LABELS, getFieldUnit } from './fieldLabels';
import type { FormProps, SectionProps } from './formProps';

interface MeasurementTilesProps
  extends SectionProps<MeasurementKey>, Pick<FormProps, 'errors' | 'activeField'> {
  start: number;
}

function StartTile({
  data,
  start,
  errors,
  updateDraft,
  activateField,
}: MeasurementTilesProps): ReactElement {
  const { DateTimePicker, getNow } = useAppContext();
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const utcOffsetMin =
    start === data.storedSession?.start ? data.storedSession.utcOffsetMin : undefined;

  function openPicker(): void {
    activateField(null);
    setOpenedAt(getNow());
  }

  function confirmStart(selectedStart: number): void {
    setOpenedAt(null);
    updateDraft((previous) => selectStart(previous, selectedStart, data));
  }

  return (
    <>
      <ValueTile
        fieldId="start"
        label="Start"
        value={formatTime(start, utcOffsetMin)}
        unit={formatRelativeDate(toLocalDate(start, utcOffsetMin), toLocalDate(data.now))}
        isActive={openedAt !== null}
        isInvalid={errors.has('start')}
        onPress={openPicker}
      />
      {openedAt !== null && (
        <DateTimePicker
          title="Start"
          mode="datetime"
          value={start}
          maxValue={openedAt}
          onConfirm={confirmStart}
          onCancel={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

function NumberTile({
  fieldKey,
  data,
  errors,
  activeField,
  activateField,
  ...values
}: MeasurementTilesProps & { fieldKey: MeasurementKey }): ReactElement {
  const text = values[fieldKey];
  return (
    <ValueTile
      fieldId={fieldKey}
      label={FIELD_LABELS[fieldKey]}
      value={text || EMPTY_VALUE}
      unit={getFieldUnit(fieldKey, text, data.unit)}
      isActive={activeField?.key === fieldKey}
      isInvalid={errors.has(fieldKey)}
      onPress={() => activateField({ key: fieldKey })}
    />
  );
}

/** Start and duration and, where the type uses them, heart rate and energy. */
export const MeasurementTiles = memo(function MeasurementTiles(
  form: MeasurementTilesProps,
): ReactElement {
  const TilePair = useIsExtraCompact() ? Stack : Row;
  return (
    <>
      <Stack gap="xs">
        <TilePair gap="sm" align="stretch">
          <StartTile {...form} />
          <NumberTile {...form} fieldKey="durationMin" />
        </TilePair>
        <FieldError message={form.errors.get('start')} />
        <FieldError message={form.errors.get('durationMin')} />
      </Stack>
      {form.sections.hasHeartRate && (
        <Stack gap="xs">
          <TilePair gap="sm" align="stretch">
            <NumberTile {...form} fieldKey="avgHr" />
            <NumberTile {...form} fieldKey="energyKcal" />
          </TilePair>
          <FieldError message={form.errors.get('avgHr')} />
          <FieldError message={form.errors.get('energyKcal')} />
        </Stack>
      )}
    </>
  );
});
