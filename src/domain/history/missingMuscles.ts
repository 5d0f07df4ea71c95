import { isResistanceType } from '@/models/activity';
import { hasMuscles } from '@/models/muscle';
import type { Session } from '@/models/session';

/** Only an imported workout can be in this state; it adds load but no muscle fatigue. */
export function isMissingMuscles(session: Pick<Session, 'activityType' | 'muscles'>): boolean {
  return isResistanceType(session.activityType) && !hasMuscles(session.muscles);
}
