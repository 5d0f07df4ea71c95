import { useMemo, useRef, type ReactElement } from 'react';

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
  const typedFieldRef = useRef<NumericField | null>(null);
  const text = getFieldText(draft, field);
  const nextField = getNextField(draft, sections, field);
  const exerciseName = isSetField(field) ? draft.exercises[field.exerciseIndex]?.name : undefined;

  // Stable callbacks, so that a keystroke does not render the keys.
  const keyHandlers = useMemo(() => {
    function editText(getText: (text: string) => string): void {
      typedFieldRef.current = field;
      updateDraft((previous) =>
        setFieldText(previous, field, getText(getFieldText(previous, field))),
      );
    }
    return {
      onCharacter(character: string): void {
        const isAppending = typedFieldRef.current === field;
        editText((previousText) => appendCharacter(isAppending ? previousText : '', character));
      },
      onBackspace: () => editText((previousText) => previousText.slice(0, -1)),
      onStep(direction: 1 | -1): void {
        typedFieldRef.current = null;
        updateDraft((previous) => stepField(previous, field, direction));
      },
    };
  }, [field, updateDraft]);

  return (
    <Keypad
      label={exerciseName ?? FIELD_LABELS[field.key]}
      value={text || EMPTY_VALUE}
      unit={getFieldUnit(field.key, text, draft.unit)}
      decimalSeparator={field.key === 'weight' ? getDecimalSeparator() : null}
      stepText={toNumericText(getFieldStep(field, draft.unit))}
      nextLabel={nextField ? 'Next' : 'Done'}
      {...keyHandlers}
      onNext={() => activateField(nextField)}
      onClose={() => activateField(null)}
    />
  );
}
