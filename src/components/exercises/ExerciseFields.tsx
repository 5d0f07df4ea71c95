import type { ReactElement } from 'react';

import { MuscleRolePicker } from '@/components/common/MusclePicker';
import { Divider, Stack, Text, TextField, ToggleRow } from '@/components/ui';
import { EQUIPMENT_LABELS, PATTERN_LABELS, type Exercise } from '@/models/exercise';

import { OptionChips } from './OptionChips';

export type ExerciseValues = Omit<Exercise, 'id'>;

interface ExerciseFieldsProps {
  values: ExerciseValues;
  nameError: string | undefined;
  onChange: (changes: Partial<ExerciseValues>) => void;
}

export function ExerciseFields({ values, nameError, onChange }: ExerciseFieldsProps): ReactElement {
  return (
    <Stack gap="lg">
      <TextField
        label="Exercise name"
        returnKeyType="done"
        value={values.name}
        error={nameError}
        onChangeText={(name) => onChange({ name })}
      />
      <MuscleRolePicker value={values.muscles} onChange={(muscles) => onChange({ muscles })} />
      <Divider />
      <Stack gap="xxs">
        <Text variant="caption">Movement pattern</Text>
        <OptionChips
          labels={PATTERN_LABELS}
          selectedValues={[values.pattern]}
          onToggle={(pattern) => onChange({ pattern: pattern === values.pattern ? null : pattern })}
        />
      </Stack>
      <Stack gap="xxs">
        <Text variant="caption">Equipment</Text>
        <OptionChips
          labels={EQUIPMENT_LABELS}
          selectedValues={[values.equipment]}
          onToggle={(equipment) =>
            onChange({ equipment: equipment === values.equipment ? null : equipment })
          }
        />
      </Stack>
      <ToggleRow
        title="Assisted"
        subtitle="The weight helps you, so there is no e1RM or PR."
        value={values.isAssisted}
        onChange={(isAssisted) => onChange({ isAssisted })}
      />
    </Stack>
  );
}
