import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { SessionRow } from '@/components/history/SessionRow';
import { Banner, Button, EmptyState, ListCard, ListRow } from '@/components/ui';
import { createMuscleRoles } from '@/models/muscle';
import type { MuscleDetail } from '@/services/muscles';

import { LastWorkoutCard } from './LastWorkoutCard';
import { RecentUseCard } from './RecentUseCard';
import { RecoveryCard } from './RecoveryCard';
import { RecoveryCurveCard } from './RecoveryCurveCard';

export function MuscleDetailContent({ detail }: { detail: MuscleDetail }): ReactElement {
  const navigation = useNavigation();
  const { state, isFlagged, recentSessions, lastImpact } = detail;
  const [lastSession] = recentSessions;

  function logSession(): void {
    navigation.navigate('LogSession', { template: { muscles: createMuscleRoles([state.muscle]) } });
  }

  return (
    <>
      {isFlagged && (
        <Banner
          icon="bandage"
          tone="red"
          title="Marked in today’s check-in"
          message="Guidance won’t suggest this muscle today. The percentage reflects training load only."
        />
      )}
      <RecoveryCard detail={detail} />
      {state.sessionCount28d > 0 && <RecoveryCurveCard detail={detail} />}
      {lastSession && lastImpact && <LastWorkoutCard session={lastSession} impact={lastImpact} />}
      {lastSession ? (
        <>
          <RecentUseCard detail={detail} />
          <ListSection title="Recent sessions">
            {recentSessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListSection>
        </>
      ) : (
        <EmptyState
          illustration="chart-bell-curve-cumulative"
          title="No recent sessions"
          message="Log a session that works this muscle to see its recovery curve, sets and familiarity."
        >
          <Button label="Log a session" onPress={logSession} />
        </EmptyState>
      )}
      <ListCard>
        <ListRow
          icon="book-open-outline"
          title="How recovery is estimated"
          onPress={() => navigation.navigate('Article', { articleId: 'recovery' })}
        />
      </ListCard>
    </>
  );
}
