import { useState, type ReactElement } from 'react';

import { Button, playSuccessHaptic, RatingScale, showToast, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { NEUTRAL_CHECK_IN, RATING_LABELS, type CheckInInput } from '@/models/checkIn';
import type { ReadinessDay } from '@/models/readiness';
import { saveCheckIn } from '@/services/checkIns';
import { capitalizeText } from '@/utils/format';

import { CheckInDetails } from './CheckInDetails';

const RATING_KEYS = ['feel', 'soreness', 'stress'] as const;

interface CheckInFormProps {
  day: ReadinessDay;
  buttonVariant: 'primary' | 'secondary';
  onSaved?: () => void;
}

export function CheckInForm({ day, buttonVariant, onSaved }: CheckInFormProps): ReactElement {
  const context = useAppContext();
  const [input, setInput] = useState<CheckInInput>(day.checkIn ?? NEUTRAL_CHECK_IN);
  const updateInput = (changes: Partial<CheckInInput>): void => setInput({ ...input, ...changes });

  const save = useAction(async () => {
    const { scoreBefore, scoreAfter } = await saveCheckIn(context, day.date, input);
    playSuccessHaptic();
    showToast(
      scoreBefore === scoreAfter
        ? `Checked in. Readiness stays at ${scoreAfter}`
        : `Checked in. Readiness ${scoreBefore} → ${scoreAfter}`,
    );
    onSaved?.();
  }, 'Your check-in couldn’t be saved.');

  return (
    <Stack gap="sm">
      {RATING_KEYS.map((key) => (
        <RatingScale
          key={key}
          label={capitalizeText(key)}
          descriptions={RATING_LABELS[key]}
          value={input[key]}
          onChange={(rating) => updateInput({ [key]: rating })}
        />
      ))}
      <CheckInDetails input={input} recordedSleepMin={day.sleep.value} onChange={updateInput} />
      <Button
        label="Save check-in"
        variant={buttonVariant}
        isBusy={save.isRunning}
        onPress={save.run}
      />
    </Stack>
  );
}
