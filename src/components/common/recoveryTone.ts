import { getRecoveryStatus } from '@/domain/muscles/fatigue';
import type { Tone } from '@/theme/tokens';
import { RECOVERY_TONES } from '@/theme/tones';

export function getRecoveryTone(recoveryPct: number): Tone {
  return RECOVERY_TONES[getRecoveryStatus(recoveryPct)];
}
