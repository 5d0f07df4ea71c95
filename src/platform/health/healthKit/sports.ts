import type { Sport } from '@/models/sport';

/** Keyed by the raw value of `HKWorkoutActivityType`. */
const SPORTS_BY_ACTIVITY_ID: Record<number, Sport> = {
  50: 'strength', // traditionalStrengthTraining
  20: 'functional', // functionalStrengthTraining
  11: 'cross_training',
  59: 'core',
  66: 'pilates',
  58: 'pilates', // barre
  37: 'running',
  52: 'walking',
  24: 'hiking',
  13: 'cycling',
  46: 'swimming',
  35: 'rowing',
  16: 'elliptical',
  44: 'stairs', // stairClimbing
  68: 'stairs',
  64: 'jump_rope',
  73: 'mixed_cardio',
  30: 'mixed_cardio', // mixedMetabolicCardioTraining
  63: 'hiit',
  8: 'boxing',
  28: 'martial_arts',
  65: 'martial_arts', // kickboxing
  9: 'climbing',
  41: 'soccer',
  6: 'basketball',
  48: 'tennis',
  82: 'multisport', // swimBikeRun
  57: 'yoga',
  62: 'stretching', // flexibility
  72: 'tai_chi',
  29: 'mind_body',
  80: 'cooldown',
  33: 'cooldown', // preparationAndRecovery
};

export function getHealthKitSport(activityId: number): Sport {
  return SPORTS_BY_ACTIVITY_ID[activityId] ?? 'other';
}
