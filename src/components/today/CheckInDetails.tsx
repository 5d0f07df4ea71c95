import { useState, type ReactElement } from 'react';

import { MusclePicker } from '@/components/common/MusclePicker';
import { Chip, ChipGroup, Row, Stack, Stepper, Text } from '@/components/ui';
import { roundEnteredSleep, SLEEP_STEP_MIN } from '@/domain/readiness/enteredSleep';
import { SLEEP_TERM } from '@/domain/readiness/score';
import type { CheckInInput } from '@/models/checkIn';
import { formatCount, formatDuration } from '@/utils/format';

interface CheckInDetailsProps {
  input: CheckInInput;
  /** The night that the watch recorded, from which an entered value starts. */
  recordedSleepMin: number | null;
  onChange: (changes: Partial<CheckInInput>) => void;
}

/** The optional part of the check-in: hours slept, sickness and flagged muscles. */
export function CheckInDetails({
  input,
  recordedSleepMin,
  onChange,
}: CheckInDetailsProps): ReactElement {
  const { sleepMin, isSick, flaggedMuscles } = input;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setSleepMin(minutes: number): void {
    onChange({ sleepMin: roundEnteredSleep(minutes) });
  }

  function toggleSleepEntry(): void {
    if (sleepMin === null) setSleepMin(recordedSleepMin ?? SLEEP_TERM.targetMin);
    else onChange({ sleepMin: null });
  }

  return (
    <Stack gap="sm">
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Hours slept"
          isSelected={sleepMin !== null}
          onPress={toggleSleepEntry}
        />
        <Chip
          role="checkbox"
          label="I’m sick"
          isSelected={isSick}
          onPress={() => onChange({ isSick: !isSick })}
        />
        <Chip
          label={
            flaggedMuscles.length > 0
              ? formatCount(flaggedMuscles.length, 'sore spot')
              : 'Sore spots'
          }
          isSelected={isPickerOpen || flaggedMuscles.length > 0}
          isOutlined={flaggedMuscles.length === 0}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ChipGroup>
      {sleepMin !== null && (
        <Row>
          <Stepper
            label="Hours slept"
            value={formatDuration(sleepMin)}
            onStep={(direction) => setSleepMin(sleepMin + direction * SLEEP_STEP_MIN)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <>
          <Text>Mark sore or injured muscles, and today’s advice works around them.</Text>
          <MusclePicker
            value={flaggedMuscles}
            onChange={(muscles) => onChange({ flaggedMuscles: muscles })}
          />
        </>
      )}
    </Stack>
  );
}
