import type { ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Badge, ListCard } from '@/components/ui';
import type { MuscleStates } from '@/models/muscle';
import type { MuscleOverview } from '@/services/muscles';

import { MuscleListItem, type MuscleListProps } from './MuscleListItem';
import { MUSCLE_COLOR_LABELS } from './muscleText';

interface RecoveryListProps extends MuscleListProps {
  overview: MuscleOverview;
  /** The current states, or those of the preview. */
  states: MuscleStates;
}

/** All muscles, least recovered first. */
export function RecoveryList({
  overview: { now, flaggedMuscles, limit },
  states,
  selectedMuscle,
  onChoose,
}: RecoveryListProps): ReactElement {
  const sortedStates = Object.values(states).sort((left, right) => right.fatigue - left.fatigue);
  return (
    <ListCard>
      {sortedStates.map((state) => {
        const { muscle } = state;
        const isFlagged = flaggedMuscles.includes(muscle);
        const isReadyByLoadOnly = isFlagged && state.readyAt === null;
        return (
          <MuscleListItem key={muscle} muscle={muscle} isSelected={muscle === selectedMuscle}>
            <MuscleRecoveryRow
              state={state}
              now={now}
              subtitle={isReadyByLoadOnly ? MUSCLE_COLOR_LABELS.flagged : undefined}
              badge={
                <>
                  {isFlagged && <Badge label="Sore spot" tone="red" />}
                  {limit?.muscle === muscle && <Badge label="Limiting" tone="accent" />}
                </>
              }
              hasChevron={false}
              onPress={() => onChoose(muscle)}
            />
          </MuscleListItem>
        );
      })}
    </ListCard>
  );
}
