import { ACTIVITY_LABELS } from '@/models/activity';
import type { Session } from '@/models/session';
import type { SplitDay } from '@/models/split';
import { SPORT_DEFINITIONS } from '@/models/sport';

/** Returns the name that a session gets when the user types none. */
export function getDefaultSessionName(
  { activityType, sport, splitDayId }: Pick<Session, 'activityType' | 'sport' | 'splitDayId'>,
  splitDays: readonly SplitDay[],
): string {
  const dayName = splitDays.find(({ id }) => id === splitDayId)?.name;
  return dayName ?? (sport ? SPORT_DEFINITIONS[sport].label : ACTIVITY_LABELS[activityType]);
}

/** A default name becomes empty, so that it follows a change of day, sport or type. */
export function getCustomName(session: Session, splitDays: readonly SplitDay[]): string {
  return session.name === getDefaultSessionName(session, splitDays) ? '' : session.name;
}
