import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Badge, Button, Card, CardHeader, Chip, ChipGroup, Text } from '@/components/ui';
import { formatDayPart, formatMuscleName } from '@/domain/coaching/phrases';
import { listRecoveringMuscles, rankReadyMuscles } from '@/domain/coaching/readyMuscles';
import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
import { createMuscleRoles, MUSCLE_LABELS, MUSCLES, type Muscle } from '@/models/muscle';
import type { SessionTemplate } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { toggleItem } from '@/utils/collections';

import { MuscleBadges } from './MuscleBadges';

const RANKING_NOTE = `At least ${RECOVERY_THRESHOLDS.ready}% recovered: your plan first, then what you’ve trained least.`;

function describeFirstReady(snapshot: TodaySnapshot): string {
  const [state] = listRecoveringMuscles(snapshot);
  if (!state?.readyAt) return 'Nothing is ready yet.';
  return `Nothing is ready yet. Your ${formatMuscleName(state.muscle)} should be first, ${formatDayPart(state.readyAt, snapshot.now)}.`;
}

function ReadyMuscleChoice({ muscles }: { muscles: readonly Muscle[] }): ReactElement {
  const navigation = useNavigation();
  const [tappedMuscles, setTappedMuscles] = useState<Muscle[]>([]);
  // A tapped muscle drops out when a saved session or a check-in makes it unavailable.
  const selectedMuscles = tappedMuscles.filter((muscle) => muscles.includes(muscle));
  const template: SessionTemplate = {
    activityType: 'strength',
    muscles: createMuscleRoles(selectedMuscles),
  };
  return (
    <>
      <Text variant="detail">{RANKING_NOTE} Tap some to build your own session.</Text>
      <ChipGroup>
        {muscles.map((muscle) => (
          <Chip
            key={muscle}
            role="checkbox"
            label={MUSCLE_LABELS[muscle]}
            isSelected={selectedMuscles.includes(muscle)}
            onPress={() => setTappedMuscles(toggleItem(selectedMuscles, muscle))}
          />
        ))}
      </ChipGroup>
      {selectedMuscles.length > 0 && (
        <Button
          label="Log chosen muscles"
          variant="secondary"
          onPress={() => navigation.navigate('LogSession', { template })}
        />
      )}
    </>
  );
}

function ReadyMuscleList({ muscles }: { muscles: readonly Muscle[] }): ReactElement {
  return (
    <>
      <Text variant="detail">{RANKING_NOTE}</Text>
      <MuscleBadges muscles={muscles} />
    </>
  );
}

/** The muscles are selectable only if `isTrainingDay`. */
export function ReadyMusclesCard({
  snapshot,
  isTrainingDay,
}: {
  snapshot: TodaySnapshot;
  isTrainingDay: boolean;
}): ReactElement {
  const muscles = rankReadyMuscles(snapshot);
  const hasReadyMuscles = muscles.length > 0;
  const ReadyMuscles = isTrainingDay ? ReadyMuscleChoice : ReadyMuscleList;
  return (
    <Card gap="sm">
      <CardHeader caption="Ready muscles">
        <Badge
          label={`${muscles.length} of ${MUSCLES.length}`}
          tone={hasReadyMuscles ? 'green' : 'amber'}
        />
      </CardHeader>
      {hasReadyMuscles ? (
        <ReadyMuscles muscles={muscles} />
      ) : (
        <Text>{describeFirstReady(snapshot)}</Text>
      )}
    </Card>
  );
}

export function RecoveringMusclesCard({
  snapshot,
}: {
  snapshot: TodaySnapshot;
}): ReactElement | null {
  const navigation = useNavigation();
  const states = listRecoveringMuscles(snapshot);
  if (states.length === 0) return null;
  return (
    <Card gap="none">
      <CardHeader caption="Still recovering" />
      {states.map((state) => (
        <MuscleRecoveryRow
          key={state.muscle}
          state={state}
          now={snapshot.now}
          onPress={() => navigation.navigate('MuscleDetail', { muscle: state.muscle })}
        />
      ))}
    </Card>
  );
}

/** Shows no percentage, because a flagged muscle is left out even at 100%. */
export function FlaggedMusclesCard({ snapshot }: { snapshot: TodaySnapshot }): ReactElement | null {
  const muscles = snapshot.day.checkIn?.flaggedMuscles ?? [];
  if (muscles.length === 0) return null;
  return (
    <Card gap="sm">
      <CardHeader caption="Sore or injured" />
      <Text variant="detail">From your check-in, and left out of today’s options.</Text>
      <MuscleBadges muscles={muscles} />
    </Card>
  );
}
