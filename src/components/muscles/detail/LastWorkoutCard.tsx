import type { ReactElement } from 'react';

import { getRecoveryTone } from '@/components/common/recoveryTone';
import { Badge, Card, CardHeader, Icon, Row, Text } from '@/components/ui';
import type { SessionImpact } from '@/domain/muscles/recoveryCurve';
import type { Session } from '@/models/session';
import { formatNumber } from '@/utils/format';

function RecoveryFigure({ recoveryPct }: { recoveryPct: number }): ReactElement {
  return (
    <Text variant="figure" color={getRecoveryTone(recoveryPct)}>
      {recoveryPct}%
    </Text>
  );
}

interface LastWorkoutCardProps {
  session: Session;
  impact: SessionImpact;
}

export function LastWorkoutCard({ session, impact }: LastWorkoutCardProps): ReactElement {
  const { role, load, recoveryPctBefore, recoveryPctAfter } = impact;
  const isPrimary = role === 'primary';
  const loadPart = isPrimary ? 'all' : formatNumber(load);
  return (
    <Card gap="sm">
      <CardHeader caption="Last workout">
        <Badge label={isPrimary ? 'Primary' : 'Supporting'} />
      </CardHeader>
      <Row
        accessible
        role="img"
        aria-label={`Recovery went from ${recoveryPctBefore}% to ${recoveryPctAfter}%`}
        isWrapping
      >
        <RecoveryFigure recoveryPct={recoveryPctBefore} />
        <Icon name="arrow-right" />
        <RecoveryFigure recoveryPct={recoveryPctAfter} />
      </Row>
      <Text>
        {session.name} put {loadPart} of its {formatNumber(session.load)} load on this muscle.
      </Text>
    </Card>
  );
}
