import { useMemo, useState, type ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { Card, CardHeader, Text } from '@/components/ui';
import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
import type { MuscleDetail } from '@/services/muscles';
import { capitalizeText, formatDate, formatRelativeDateTime } from '@/utils/format';
import { toLocalDate } from '@/utils/time';

const READY_PCT = RECOVERY_THRESHOLDS.ready;

export function RecoveryCurveCard({ detail }: { detail: MuscleDetail }): ReactElement {
  const { now, state, curve } = detail;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = useMemo(
    () => curve.map(({ instant, recoveryPct }) => ({ x: instant, y: recoveryPct })),
    [curve],
  );
  const from = points[0]?.x ?? now;
  const to = points.at(-1)?.x ?? now;

  function describePoint(index: number): string {
    const point = points[index];
    return point
      ? `${capitalizeText(formatRelativeDateTime(point.x, now))} · ${Math.round(point.y)}%`
      : '';
  }

  return (
    <Card gap="sm">
      <CardHeader caption="Recovery" />
      <Text variant="detail" color={selectedIndex === null ? undefined : 'text'}>
        {selectedIndex === null ? 'Past week, and ahead if you rest' : describePoint(selectedIndex)}
      </Text>
      <LineChart
        points={points}
        marker={{ x: now, y: state.recoveryPct }}
        hasMarkerRule
        bands={[[from, to].map((x) => ({ x, low: READY_PCT, high: 100 }))]}
        bandTone="green"
        yDomain={[0, 100]}
        yTicks={[0, RECOVERY_THRESHOLDS.recovering, READY_PCT, 100]}
        xTicks={[from, now, to]}
        formatX={(x) => (x === now ? 'Today' : formatDate(toLocalDate(x), 'dayMonth'))}
        formatY={(y) => `${y}%`}
        scrubbing={{ selectedIndex, onSelect: setSelectedIndex, describePoint }}
        accessibilityLabel={`Recovery curve: ${state.recoveryPct}% now, ready from ${READY_PCT}%`}
      />
    </Card>
  );
}
