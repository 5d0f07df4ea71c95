import type { IconName } from '@/components/ui';
import type { HealthKind } from '@/models/health';

export const HEALTH_KIND_ICONS: Record<HealthKind, IconName> = {
  hrv: 'heart-pulse',
  sleep: 'weather-night',
  rhr: 'heart-outline',
  workout: 'run',
  hr: 'pulse',
  energy: 'fire',
};
