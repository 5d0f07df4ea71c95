import type { MuscleColorName } from '@/theme/bodyColors';
import { formatDuration } from '@/utils/format';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

export const MUSCLE_COLOR_LABELS: Record<MuscleColorName, string> = {
  ready: 'Ready',
  recovering: 'Recovering',
  fatigued: 'Fatigued',
  flagged: 'Sore or injured',
  untrained: 'Not trained',
  high: 'High volume',
  medium: 'Medium',
  low: 'Low',
};

/** Returns, for example, "Ready in 31 h", and minutes within the last hour. */
export function describeTimeUntilReady(readyAt: number | null, now: number): string {
  if (readyAt === null) return 'Ready to train';
  const remainingMs = readyAt - now;
  const roundedMs =
    remainingMs < HOUR_MS ? remainingMs : Math.round(remainingMs / HOUR_MS) * HOUR_MS;
  return `Ready in ${formatDuration(roundedMs / MINUTE_MS)}`;
}

/** Never rounds a share above 0 down to "0%". */
export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0 ? '<1%' : `${percent}%`;
}
