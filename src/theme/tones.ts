import type { RecoveryStatus } from '@/models/muscle';
import type { Band } from '@/models/readiness';

import type { Tone } from './tokens';

export const BAND_TONES: Record<Band, Tone> = { low: 'red', moderate: 'accent', high: 'green' };

export const RECOVERY_TONES: Record<RecoveryStatus, Tone> = {
  fatigued: 'red',
  recovering: 'amber',
  ready: 'green',
};
