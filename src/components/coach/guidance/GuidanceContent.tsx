import type { ReactElement } from 'react';

import { Stack, Text } from '@/components/ui';
import { buildBriefing } from '@/domain/coaching/briefing';
import { decideToday, isTrainingDecision } from '@/domain/coaching/decision';
import { listSessionOptions } from '@/domain/coaching/sessionOptions';
import { selectOptionExercises } from '@/domain/coaching/usualExercises';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import type { GuidanceData } from '@/services/guidance';

import { FlaggedMusclesCard, ReadyMusclesCard, RecoveringMusclesCard } from './MuscleAvailability';
import { SessionOptionCard } from './SessionOptionCard';

export function GuidanceContent({ snapshot, usualExercises }: GuidanceData): ReactElement {
  const schedule = useSleepSchedule();
  const decision = decideToday(snapshot, schedule);
  const { headline, sentences } = buildBriefing(snapshot, schedule);
  const isTrainingDay = isTrainingDecision(decision);
  return (
    <>
      <Stack gap="xs">
        <Text variant="figure" role="heading">
          {headline}
        </Text>
        <Text>{sentences.join(' ')}</Text>
      </Stack>
      {listSessionOptions(snapshot, decision).map((option, index) => (
        <SessionOptionCard
          key={option.splitDayId ?? option.title}
          option={option}
          exercises={selectOptionExercises(snapshot, option, usualExercises)}
          isRecommended={isTrainingDay && index === 0}
        />
      ))}
      <ReadyMusclesCard snapshot={snapshot} isTrainingDay={isTrainingDay} />
      <RecoveringMusclesCard snapshot={snapshot} />
      <FlaggedMusclesCard snapshot={snapshot} />
    </>
  );
}
