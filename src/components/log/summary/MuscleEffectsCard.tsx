import type { ReactElement } from 'react';

import { MuscleRecoveryRow } from '@/components/common/MuscleBarRow';
import { Card, CardHeader, Stack, Text } from '@/components/ui';
import { isRestorativeType } from '@/models/activity';
import type { SessionSummary } from '@/services/sessions/sessionSummary';

export function MuscleEffectsCard({ session, effects, today }: SessionSummary): ReactElement {
  return (
    <Card gap="xs">
      <CardHeader caption="Muscle recovery" />
      {effects.length === 0 && (
        <Text>
          {isRestorativeType(session.activityType)
            ? 'Mobility and cooldown sessions add no muscle fatigue.'
            : 'This session has no muscles, so it adds no muscle fatigue.'}
        </Text>
      )}
      <Stack>
        {effects.map(({ state, previousRecoveryPct }) => (
          <MuscleRecoveryRow
            key={state.muscle}
            state={state}
            now={today.now}
            badge={
              previousRecoveryPct > state.recoveryPct && (
                <Text variant="detail">was {previousRecoveryPct}%</Text>
              )
            }
          />
        ))}
      </Stack>
    </Card>
  );
}
