import { useState, type ReactElement } from 'react';

import { Keypad } from '@/components/ui';
import {
  getFieldStep,
  getFieldText,
  getNextField,
  isSetField,
  setFieldText,
  stepField,
  type NumericField,
} from '@/domain/log/numericFields';
import { appendCharacter, getDecimalSeparator, toNumericText } from '@/utils/numericText';

import { EMPTY_VALUE, FIELD_LABELS, getFieldUnit } from './fieldLabels';
import type { FormProps } from './formProps';

/** The keypad for `field`. The first digit after a field opens replaces its value. */
export function FieldKeypad({
  field,
  draft,
  sections,
  updateDraft,
  activateField,
}: FormProps & { field: NumericField }): ReactElement {
  const [typedField, setTypedField] = useState<NumericField | null>(null);
  const text = getFieldText(draft, field);
  const nextField = getNextField(draft, sections, field);
  const exerciseName = isSetField(field) ? draft.exercises[field.exerciseIndex]?.name : undefined;

  function editText(getText: (text: string) => string): void {
    setTypedField(field);
    updateDraft((previous) =>
      setFieldText(previous, field, getText(getFieldText(previous, field))),
    );
  }

  function typeCharacter(character: string): void {
    const isAppending = typedField === field;
    editText((previousText) => appendCharacter(isAppending ? previousText : '', character));
  }

  function stepValue(direction: 1 | -1): void {
    setTypedField(null);
    updateDraft((previous) => stepField(previous, field, direction));
  }

  return (
    <Keypad
      label={exerciseName ?? FIELD_LABELS[field.key]}
      value={text || EMPTY_VALUE}
      unit={getFieldUnit(field.key, text, draft.unit)}
      decimalSeparator={field.key === 'weight' ? getDecimalSeparator() : null}
      stepText={toNumericText(getFieldStep(field, draft.unit))}
      nextLabel={nextField ? 'Next' : 'Done'}
      onCharacter={typeCharacter}
      onBackspace={() => editText((previousText) => previousText.slice(0, -1))}
      onStep={stepValue}
      onNext={() => activateField(nextField)}
      onClose={() => activateField(null)}
    />
  );
}
