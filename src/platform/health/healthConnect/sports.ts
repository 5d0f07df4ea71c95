import { ExerciseType } from 'react-native-health-connect';

import type { Sport } from '@/models/sport';

const SPORTS_BY_EXERCISE_TYPE: Record<number, Sport> = {
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.CALISTHENICS]: 'calisthenics',
  [ExerciseType.BOOT_CAMP]: 'boot_camp',
  [ExerciseType.PILATES]: 'pilates',
  [ExerciseType.RUNNING]: 'running',
  [ExerciseType.RUNNING_TREADMILL]: 'running',
  [ExerciseType.WALKING]: 'walking',
  [ExerciseType.HIKING]: 'hiking',
  [ExerciseType.BIKING]: 'cycling',
  [ExerciseType.BIKING_STATIONARY]: 'cycling',
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swimming',
  [ExerciseType.SWIMMING_POOL]: 'swimming',
  [ExerciseType.ROWING]: 'rowing',
  [ExerciseType.ROWING_MACHINE]: 'rowing',
  [ExerciseType.ELLIPTICAL]: 'elliptical',
  [ExerciseType.STAIR_CLIMBING]: 'stairs',
  [ExerciseType.STAIR_CLIMBING_MACHINE]: 'stairs',
  [ExerciseType.JUMP_ROPE]: 'jump_rope',
  [ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING]: 'hiit',
  [ExerciseType.BOXING]: 'boxing',
  [ExerciseType.MARTIAL_ARTS]: 'martial_arts',
  [ExerciseType.ROCK_CLIMBING]: 'climbing',
  [ExerciseType.SOCCER]: 'soccer',
  [ExerciseType.BASKETBALL]: 'basketball',
  [ExerciseType.TENNIS]: 'tennis',
  [ExerciseType.YOGA]: 'yoga',
  [ExerciseType.STRETCHING]: 'stretching',
  [ExerciseType.GUIDED_BREATHING]: 'breathing',
};

export function getHealthConnectSport(exerciseType: number): Sport {
  return SPORTS_BY_EXERCISE_TYPE[exerciseType] ?? 'other';
}
