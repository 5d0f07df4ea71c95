import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListRow, Sheet, Stack } from '@/components/ui';
import { findLimitingMuscle } from '@/domain/training/plan';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { MUSCLE_LABELS } from '@/models/muscle';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { chooseDayForToday } from '@/services/split';

function describeDay(day: SplitDay, { muscles, day: { checkIn } }: TodaySnapshot): string {
  const flaggedMuscle = day.muscles.find((muscle) => checkIn?.flaggedMuscles.includes(muscle));
  if (flaggedMuscle) return `${MUSCLE_LABELS[flaggedMuscle]} marked sore`;
  const limitingMuscle = findLimitingMuscle(day, muscles);
  if (!limitingMuscle || limitingMuscle.readyAt === null) return 'All muscles ready';
  return `${MUSCLE_LABELS[limitingMuscle.muscle]} at ${limitingMuscle.recoveryPct}%`;
}

export function DayChoiceSheet({
  snapshot,
  onClose,
}: {
  snapshot: TodaySnapshot;
  onClose: () => void;
}): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const chooseDay = useAction(async (splitDayId: string) => {
    await chooseDayForToday(context, splitDayId);
    onClose();
  }, 'Your plan couldn’t be changed.');

  function openSplitEditor(): void {
    onClose();
    navigation.navigate('SplitEditor');
  }

  return (
    <Sheet
      title="Train today"
      isOpen
      onClose={onClose}
      footer={
        <Button
          label="Edit split"
          icon="pencil-outline"
          variant="secondary"
          onPress={openSplitEditor}
        />
      }
    >
      <Stack role="radiogroup">
        {snapshot.splitDays.map((day) => (
          <ListRow
            key={day.id}
            title={day.name}
            subtitle={describeDay(day, snapshot)}
            isSelected={day.id === snapshot.plan.day?.id}
            onPress={() => chooseDay.run(day.id)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
