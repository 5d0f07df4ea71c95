import type { ReactElement } from 'react';

import { Chip, ChipGroup, Stack, Text } from '@/components/ui';
import {
  MUSCLE_LABELS,
  MUSCLE_REGIONS,
  type Muscle,
  type MuscleRole,
  type MuscleRoles,
} from '@/models/muscle';
import { toggleItem } from '@/utils/collections';

function RegionList({
  renderChip,
}: {
  renderChip: (muscle: Muscle) => ReactElement;
}): ReactElement {
  return (
    <Stack gap="sm">
      {MUSCLE_REGIONS.map((region) => (
        <Stack key={region.label} gap="xxs">
          <Text variant="caption">{region.label}</Text>
          <ChipGroup>{region.muscles.map(renderChip)}</ChipGroup>
        </Stack>
      ))}
    </Stack>
  );
}

export function MusclePicker({
  value,
  onChange,
}: {
  value: readonly Muscle[];
  onChange: (muscles: Muscle[]) => void;
}): ReactElement {
  return (
    <RegionList
      renderChip={(muscle) => (
        <Chip
          key={muscle}
          role="checkbox"
          label={MUSCLE_LABELS[muscle]}
          isSelected={value.includes(muscle)}
          onPress={() => onChange(toggleItem(value, muscle))}
        />
      )}
    />
  );
}

/** Moves `muscle` one step along unselected, primary, supporting. */
function cycleMuscleRole(roles: MuscleRoles, muscle: Muscle): MuscleRoles {
  const { [muscle]: role, ...otherRoles } = roles;
  if (role === 'supporting') return otherRoles;
  return { ...otherRoles, [muscle]: role === 'primary' ? 'supporting' : 'primary' };
}

export function MuscleRoleChip({
  muscle,
  role,
  onPress,
}: {
  muscle: Muscle;
  role: MuscleRole | undefined;
  onPress: () => void;
}): ReactElement {
  const label = MUSCLE_LABELS[muscle];
  return (
    <Chip
      label={label}
      accessibilityLabel={`${label}, ${role ?? 'not used'}`}
      isSelected={role !== undefined}
      isOutlined={role === 'supporting'}
      onPress={onPress}
    />
  );
}

/** Selects muscles as primary or supporting. */
export function MuscleRolePicker({
  value,
  onChange,
}: {
  value: MuscleRoles;
  onChange: (roles: MuscleRoles) => void;
}): ReactElement {
  return (
    <Stack gap="md">
      <Text>Tap once for primary, twice for supporting.</Text>
      <RegionList
        renderChip={(muscle) => (
          <MuscleRoleChip
            key={muscle}
            muscle={muscle}
            role={value[muscle]}
            onPress={() => onChange(cycleMuscleRole(value, muscle))}
          />
        )}
      />
    </Stack>
  );
}
