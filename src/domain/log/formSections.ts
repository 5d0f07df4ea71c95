import { isResistanceType, type ActivityType } from '@/models/activity';
import type { SessionWithSets } from '@/models/session';
import { SPORT_DEFINITIONS, SPORTS, type Sport } from '@/models/sport';

/** The parts of the log form that depend on the activity type. */
export interface FormSections {
  /** Top sets, movement patterns and equipment. */
  hasExercises: boolean;
  hasSplitDay: boolean;
  /** Average heart rate and energy. */
  hasHeartRate: boolean;
  /** `first` where the sport defines the session; `none` where the type has only one. */
  sportPosition: 'first' | 'details' | 'none';
}

/** Editing also shows whatever `storedSession` holds beyond its type, so a save drops nothing. */
export function getFormSections(
  activityType: ActivityType,
  storedSession: SessionWithSets | null,
): FormSections {
  const isResistance = isResistanceType(activityType);
  const isHybrid = activityType === 'hybrid';
  const stored = storedSession?.activityType === activityType ? storedSession : undefined;
  const hasStoredExercises = Boolean(
    stored?.topSets.length || stored?.patterns.length || stored?.equipment.length,
  );
  const resistanceSportPosition = listSports(activityType).length > 1 ? 'details' : 'none';
  return {
    hasExercises: isResistance || isHybrid || hasStoredExercises,
    hasSplitDay: isResistance || isHybrid || Boolean(stored?.splitDayId),
    hasHeartRate:
      activityType === 'cardio' ||
      isHybrid ||
      Boolean(storedSession?.avgHr ?? storedSession?.energyKcal),
    sportPosition: isResistance ? resistanceSportPosition : 'first',
  };
}

export function listSports(activityType: ActivityType): Sport[] {
  return SPORTS.filter((sport) => SPORT_DEFINITIONS[sport].activityType === activityType);
}
