import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Badge, Card, CardHeader, Chip, ChipGroup, Text } from '@/components/ui';
import { isMuscleFlagged } from '@/domain/coaching/decision';
import { formatDayPart, formatMuscleName } from '@/domain/coaching/phrases';
import { listUnavailableMuscles, rankReadyMuscles } from '@/domain/coaching/readyMuscles';
import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
import { MUSCLE_LABELS, MUSCLES } from '@/models/muscle';
import type { TodaySnapshot } from '@/models/today';

function describeFirstReady(snapshot: TodaySnapshot): string {
  const [state] = listUnavailableMuscles(snapshot);
  if (!state?.readyAt || isMuscleFlagged(snapshot, state.muscle)) return 'Nothing is ready yet.';
  return `Nothing is ready yet. Your ${formatMuscleName(state.muscle)} should be first, ${formatDayPart(state.readyAt, snapshot.now)}.`;
}

export function ReadyMusclesCard({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const navigation = useNavigation();
  const muscles = rankReadyMuscles(snapshot);
  return (
    <Card gap="sm">
      <CardHeader caption="Ready muscles">
        <Badge
          label={`${muscles.length} of ${MUSCLES.length}`}
          tone={muscles.length > 0 ? 'green' : 'amber'}
        />
      </CardHeader>
      {muscles.length === 0 ? (
        <Text>{describeFirstReady(snapshot)}</Text>
      ) : (
        <>
          <Text variant="detail">
            At least {RECOVERY_THRESHOLDS.ready}% recovered. Your plan comes first, then what you’ve
            trained least.
          </Text>
          <ChipGroup>
            {muscles.map((muscle) => (
              <Chip
                key={muscle}
                label={`${MUSCLE_LABELS[muscle]} ${snapshot.muscles[muscle].recoveryPct}%`}
                onPress={() => navigation.navigate('MuscleDetail', { muscle })}
              />
            ))}
          </ChipGroup>
        </>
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
  const states = listUnavailableMuscles(snapshot);
  if (states.length === 0) return null;
  return (
    <Card gap="none">
      <CardHeader caption="Still recovering" />
      {states.map((state) => (
        <MuscleRecoveryRow
          key={state.muscle}
          state={state}
          now={snapshot.now}
          subtitle={isMuscleFlagged(snapshot, state.muscle) ? 'Marked sore or injured' : undefined}
          onPress={() => navigation.navigate('MuscleDetail', { muscle: state.muscle })}
        />
      ))}
    </Card>
  );
}
