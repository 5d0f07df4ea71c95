import { scaleLinear } from 'd3-scale';

import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
import { lowRecoveryColors, muscleColors } from '@/theme/bodyColors';

const { recovering, ready } = RECOVERY_THRESHOLDS;

/** Maps a whole percentage to a shade that varies within a status and jumps between statuses. */
export const getRecoveryColor: (recoveryPct: number) => string = scaleLinear(
  [0, recovering - 1, recovering, ready - 1, ready, 100],
  (['fatigued', 'recovering', 'ready'] as const).flatMap((status): string[] => [
    lowRecoveryColors[status],
    muscleColors[status],
  ]),
);
