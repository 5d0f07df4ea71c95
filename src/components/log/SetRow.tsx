import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FieldError, Row, Stack, Stepper, Text, Touchable } from '@/components/ui';
import { getFieldId, SET_KEYS, stepField, type SetField } from '@/domain/log/numericFields';
import type { DraftSet } from '@/models/sessionDraft';
import type { WeightUnit } from '@/models/settings';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { FieldAnchor } from './FieldAnchor';
import { EMPTY_VALUE, FIELD_LABELS, getFieldUnit } from './fieldLabels';
import type { FormProps } from './formProps';

interface SetRowProps extends Pick<FormProps, 'errors' | 'updateDraft' | 'activateField'> {
  /** Names the row for screen readers. */
  label: string;
  draftSet: DraftSet;
  exerciseIndex: number;
  setIndex: number;
  unit: WeightUnit;
  activeKey: SetField['key'] | null;
}

/** On a narrower screen the values would touch their buttons, so the weight gets its own line. */
const MIN_SINGLE_LINE_WIDTH = 375;
/** Three touch targets and the border. */
const MIN_STEPPER_WIDTH = 3 * sizes.touchTarget + 2 * sizes.hairline;

/** Weight, repetitions and how many such sets. */
export const SetRow = memo(function SetRow({
  label,
  draftSet,
  exerciseIndex,
  setIndex,
  unit,
  activeKey,
  errors,
  updateDraft,
  activateField,
}: SetRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const position = { exerciseIndex, setIndex };
  const getId = (key: SetField['key']): string => getFieldId({ ...position, key });
  const getLabel = (key: SetField['key']): string => `${label} ${FIELD_LABELS[key].toLowerCase()}`;

  function renderStepper(key: 'weight' | 'reps'): ReactElement {
    const field = { ...position, key };
    return (
      <FieldAnchor
        fieldId={getId(key)}
        style={isStacked && key === 'weight' ? styles.fullWidth : styles[key]}
      >
        <Stepper
          label={getLabel(key)}
          // No dash for an empty value: it would look like a second minus button.
          value={draftSet[key]}
          unit={getFieldUnit(key, draftSet[key], unit)}
          isActive={activeKey === key}
          isInvalid={errors.has(getId(key))}
          onStep={(direction) => updateDraft((draft) => stepField(draft, field, direction))}
          onPressValue={() => activateField(field)}
        />
      </FieldAnchor>
    );
  }

  const setCountText = draftSet.setCount || EMPTY_VALUE;
  return (
    <Stack gap="xs">
      <Row gap="xs" align="stretch" isWrapping={isStacked} style={!isStacked && styles.singleLine}>
        {renderStepper('weight')}
        {renderStepper('reps')}
        <FieldAnchor fieldId={getId('setCount')}>
          <Touchable
            aria-label={`${getLabel('setCount')}, ${setCountText}`}
            onPress={() => activateField({ ...position, key: 'setCount' })}
            style={[
              styles.setCount,
              activeKey === 'setCount' && styles.active,
              errors.has(getId('setCount')) && styles.invalid,
            ]}
          >
            <Text variant="label">×{setCountText}</Text>
          </Touchable>
        </FieldAnchor>
      </Row>
      {SET_KEYS.map((key) => (
        <FieldError key={key} message={errors.get(getId(key))} />
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  // Extends into the card's padding, so that each of the seven targets is wide enough.
  singleLine: { marginHorizontal: -spacing.sm },
  weight: { flex: 1.12, minWidth: MIN_STEPPER_WIDTH },
  reps: { flex: 1, minWidth: MIN_STEPPER_WIDTH },
  fullWidth: { width: '100%' },
  setCount: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.raised,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});
