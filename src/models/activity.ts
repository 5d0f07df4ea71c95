import { z } from 'zod';

export const ACTIVITY_TYPES = [
  'strength',
  'functional',
  'core',
  'cardio',
  'hybrid',
  'mobility',
  'cooldown',
] as const;
export const activityTypeSchema = z.enum(ACTIVITY_TYPES);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const ACTIVITY_LABELS: Record<ActivityType, string> = {
  strength: 'Strength',
  functional: 'Functional',
  core: 'Core',
  cardio: 'Cardio',
  hybrid: 'Hybrid',
  mobility: 'Mobility',
  cooldown: 'Cooldown',
};

export function isResistanceType(activityType: ActivityType): boolean {
  return activityType === 'strength' || activityType === 'functional' || activityType === 'core';
}

export function isRestorativeType(activityType: ActivityType): boolean {
  return activityType === 'mobility' || activityType === 'cooldown';
}
