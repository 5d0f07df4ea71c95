import { getRecoveryTone } from '@/components/common/recoveryTone';
import type { MuscleBalance } from '@/domain/muscles/balance';
import { FAMILIARITY_DAYS } from '@/domain/muscles/fatigue';
import { MUSCLES, type Muscle, type MuscleStates } from '@/models/muscle';
import type { MuscleOverview } from '@/services/muscles';
import { muscleColors, type MuscleColorName } from '@/theme/bodyColors';
import type { ColorName } from '@/theme/tokens';
import { findMaxBy, mapToRecord } from '@/utils/collections';
import { formatCount } from '@/utils/format';

import type { MuscleColoring } from './body/bodyTypes';
import { describeTimeUntilReady, formatShare, MUSCLE_COLOR_LABELS } from './muscleText';
import { getRecoveryColor } from './recoveryColor';

export interface MuscleFacts {
  value: string;
  valueColor: ColorName;
  detail: string;
}

/** What the header and the body show in one mode of the Muscles screen. */
interface BodySummary {
  caption: string;
  coloring: MuscleColoring;
  legend: MuscleColorName[];
  /** The subject of the callout while nothing is selected. */
  defaultMuscle: Muscle | null;
  getFacts: (muscle: Muscle) => MuscleFacts;
}

/** Lists the colours for exceptional states only while the body has them. */
function listLegend(scale: MuscleColorName[], coloring: MuscleColoring): MuscleColorName[] {
  const usedColors = Object.values(coloring);
  const exceptions = (['flagged', 'untrained'] as const).filter((name) =>
    usedColors.includes(muscleColors[name]),
  );
  return [...scale, ...exceptions];
}

/** `states` are those `previewHours` after `overview.now`. */
export function summarizeRecovery(
  { now, muscles, flaggedMuscles }: MuscleOverview,
  states: MuscleStates,
  previewHours: number,
): BodySummary {
  const coloring = mapToRecord(MUSCLES, (muscle) => {
    if (flaggedMuscles.includes(muscle)) return muscleColors.flagged;
    if (muscles[muscle].sessionCount28d === 0) return muscleColors.untrained;
    return getRecoveryColor(states[muscle].recoveryPct);
  });
  const readyMuscles = MUSCLES.filter(
    (muscle) => states[muscle].readyAt === null && !flaggedMuscles.includes(muscle),
  );
  const fatiguedMuscles = MUSCLES.filter((muscle) => states[muscle].recoveryPct < 100);
  const previewSuffix = previewHours > 0 ? ` in ${previewHours} h` : '';
  return {
    caption: `${readyMuscles.length} of ${MUSCLES.length} ready${previewSuffix}`,
    coloring,
    legend: listLegend(['ready', 'recovering', 'fatigued'], coloring),
    defaultMuscle: findMaxBy(fatiguedMuscles, (muscle) => states[muscle].fatigue) ?? null,
    getFacts(muscle) {
      const { recoveryPct, readyAt } = states[muscle];
      const readyText =
        previewHours > 0 && readyAt === null
          ? 'Ready by then'
          : describeTimeUntilReady(readyAt, now);
      return {
        value: `${recoveryPct}%`,
        valueColor: getRecoveryTone(recoveryPct),
        detail: flaggedMuscles.includes(muscle) ? MUSCLE_COLOR_LABELS.flagged : readyText,
      };
    },
  };
}

export function summarizeBalance(
  { sets28d }: MuscleOverview,
  { shares }: MuscleBalance,
): BodySummary {
  const sharesByMuscle = new Map(shares.map((share) => [share.muscle, share]));
  const coloring = mapToRecord(
    MUSCLES,
    (muscle) => muscleColors[sharesByMuscle.get(muscle)?.level ?? 'untrained'],
  );
  return {
    caption: `Last ${FAMILIARITY_DAYS} days`,
    coloring,
    legend: listLegend(['high', 'medium', 'low'], coloring),
    defaultMuscle: shares[0]?.muscle ?? null,
    getFacts: (muscle) => ({
      value: formatShare(sharesByMuscle.get(muscle)?.share ?? 0),
      valueColor: 'accent',
      detail: formatCount(sets28d[muscle], 'set'),
    }),
  };
}
