import type { ReactElement } from 'react';

import { Card, CardHeader, Ring, Row, Stack, Text } from '@/components/ui';
import type { Projection, Simulation } from '@/domain/coaching/simulation';
import { getBand, MAX_SCORE } from '@/domain/readiness/score';
import { ACWR_FRACTION_DIGITS, ACWR_RANGE, MIN_HISTORY_DAYS } from '@/domain/training/workload';
import { FIXED_LAYOUT_FONT_SCALE, sizes } from '@/theme/tokens';
import { BAND_TONES } from '@/theme/tones';
import { formatNumber } from '@/utils/format';
import { roundNumber } from '@/utils/math';

function ProjectionRing({
  label,
  projection: { score, acwr },
}: {
  label: string;
  projection: Projection;
}): ReactElement {
  const isLoadHigh = acwr !== null && roundNumber(acwr, ACWR_FRACTION_DIGITS) > ACWR_RANGE.max;
  return (
    <Stack isFlexible align="center" gap="xs">
      <Ring
        size={sizes.ringMedium}
        share={score / MAX_SCORE}
        tone={BAND_TONES[getBand(score)]}
        accessibilityLabel={`${label}: ${score}`}
      >
        <Text variant="display" isTabular maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {score}
        </Text>
      </Ring>
      <Stack>
        <Text variant="label" align="center" aria-hidden>
          {label}
        </Text>
        {acwr !== null && (
          <Text variant="detail" align="center" color={isLoadHigh ? 'amber' : undefined}>
            Load ratio {formatNumber(acwr, ACWR_FRACTION_DIGITS)}
            {isLoadHigh && ' · high'}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

export function TomorrowCard({
  simulation,
  hasScore,
}: {
  simulation: Simulation;
  hasScore: boolean;
}): ReactElement {
  const { ifResting, withSession } = simulation;
  const notes = [
    hasScore
      ? 'An estimate, often 15 points out.'
      : 'An estimate from a normal day, as you have no score yet.',
    ...(withSession.acwr === null
      ? [`Your load ratio (ACWR) needs ${MIN_HISTORY_DAYS} days of training.`]
      : []),
  ];
  return (
    <Card>
      <CardHeader caption="Tomorrow’s readiness" />
      <Row align="flex-start">
        <ProjectionRing label="If you rest" projection={ifResting} />
        <ProjectionRing label="With this session" projection={withSession} />
      </Row>
      <Text variant="detail" align="center">
        {notes.join(' ')}
      </Text>
    </Card>
  );
}
