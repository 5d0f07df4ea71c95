import type { ReactElement } from 'react';

import { describeTimeUntilReady, MUSCLE_COLOR_LABELS } from '@/components/muscles/muscleText';
import { Card, Ring, Row, Stack, Text, useIsCompact } from '@/components/ui';
import { getRecoveryStatus } from '@/domain/muscles/fatigue';
import type { MuscleDetail } from '@/services/muscles';
import { FIXED_LAYOUT_FONT_SCALE, sizes } from '@/theme/tokens';
import { RECOVERY_TONES } from '@/theme/tones';
import { capitalizeText, formatRelativeDate, formatRelativeDateTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

export function RecoveryCard({ detail }: { detail: MuscleDetail }): ReactElement {
  const { now, state, isFlagged, limitedDayName, recentSessions } = detail;
  const { recoveryPct, readyAt } = state;
  const isCompact = useIsCompact();
  const Container = isCompact ? Stack : Row;
  const status = getRecoveryStatus(recoveryPct);
  const tone = RECOVERY_TONES[status];
  const [lastSession] = recentSessions;
  // A flagged muscle must not be called ready to train, whatever its load says.
  const isReadyByLoadOnly = isFlagged && readyAt === null;
  return (
    <Card>
      <Container gap="lg" align="center">
        <Ring
          size={sizes.ringMedium}
          share={recoveryPct / 100}
          tone={tone}
          accessibilityLabel={`${recoveryPct}% recovered`}
        >
          <Text variant="figure" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {recoveryPct}%
          </Text>
        </Ring>
        <Stack gap="xxs" isFlexible={!isCompact} align={isCompact ? 'center' : 'flex-start'}>
          <Text variant="caption" color={isReadyByLoadOnly ? 'red' : tone}>
            {MUSCLE_COLOR_LABELS[isReadyByLoadOnly ? 'flagged' : status]}
          </Text>
          <Text variant="cardTitle">
            {isReadyByLoadOnly ? 'Go easy today' : describeTimeUntilReady(readyAt, now)}
          </Text>
          {readyAt !== null && (
            <Text variant="detail">{capitalizeText(formatRelativeDateTime(readyAt, now))}</Text>
          )}
          <Text variant="detail">
            {lastSession
              ? `Last trained ${formatRelativeDate(lastSession.localDate, toLocalDate(now))}`
              : 'Not trained in the last year'}
          </Text>
          {limitedDayName !== null && (
            <Text variant="detailStrong" color="accent">
              Limiting muscle for {limitedDayName}
            </Text>
          )}
        </Stack>
      </Container>
    </Card>
  );
}
