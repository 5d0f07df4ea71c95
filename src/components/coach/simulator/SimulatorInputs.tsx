import { useState, type ReactElement } from 'react';

import { ActivityTypeChips } from '@/components/common/ActivityTypeChips';
import { MuscleRoleSheet } from '@/components/common/MuscleRoleSheet';
import {
  Card,
  Chip,
  ChipGroup,
  Icon,
  Row,
  Stack,
  Stepper,
  Text,
  useIsCompact,
} from '@/components/ui';
import {
  selectActivityType,
  selectMuscles,
  selectSplitDay,
  stepDuration,
  stepRpe,
  usesSplitDays,
} from '@/domain/coaching/simulatorInput';
import { isRestorativeType } from '@/models/activity';
import type { SimulatedSession } from '@/models/coaching';
import type { TodaySnapshot } from '@/models/today';

interface SimulatorInputsProps {
  snapshot: TodaySnapshot;
  input: SimulatedSession;
  onChange: (input: SimulatedSession) => void;
}

function MuscleChoice({ snapshot, input, onChange }: SimulatorInputsProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const days = usesSplitDays(input.activityType) ? snapshot.splitDays : [];
  return (
    <ChipGroup>
      {days.map((day) => (
        <Chip
          key={day.id}
          role="checkbox"
          label={day.name}
          isSelected={day.id === input.splitDayId}
          onPress={() => onChange(selectSplitDay(input, day.id === input.splitDayId ? null : day))}
        />
      ))}
      <Chip label="Edit muscles" onPress={() => setIsPickerOpen(true)} />
      <MuscleRoleSheet
        isOpen={isPickerOpen}
        value={input.muscles}
        onChange={(muscles) => onChange(selectMuscles(input, muscles, snapshot.splitDays))}
        onClose={() => setIsPickerOpen(false)}
      />
    </ChipGroup>
  );
}

export function SimulatorInputs({
  conflict,
  ...props
}: SimulatorInputsProps & { conflict: string | null }): ReactElement {
  const { snapshot, input, onChange } = props;
  const StepperLayout = useIsCompact() ? Stack : Row;
  return (
    <Card gap="sm">
      <Stack gap="xs">
        <ActivityTypeChips
          value={input.activityType}
          onChange={(activityType) =>
            onChange(selectActivityType(input, activityType, snapshot.plan.day))
          }
        />
        {!isRestorativeType(input.activityType) && <MuscleChoice {...props} />}
      </Stack>
      <StepperLayout gap="sm">
        <Stepper
          label="Duration"
          value={`${input.durationMin}`}
          unit="min"
          onStep={(direction) => onChange(stepDuration(input, direction))}
        />
        <Stepper
          label="Effort"
          value={`${input.rpe}`}
          unit="RPE"
          onStep={(direction) => onChange(stepRpe(input, direction))}
        />
      </StepperLayout>
      {conflict && (
        <Row>
          <Icon name="alert-circle-outline" size="sm" color="amber" />
          <Text variant="detail" color="amber" isFlexible aria-live="polite">
            {conflict}
          </Text>
        </Row>
      )}
    </Card>
  );
}
