import { getSessionInterval } from '@/domain/training/sessionLoad';
import { createTimeIndex } from '@/domain/training/timeIndex';
import { attachWorkout, findMatchingWorkout } from '@/domain/training/workoutMatching';
import { ACTIVITY_LABELS, type ActivityType } from '@/models/activity';
import type { HealthWorkout } from '@/models/health';
import type { Session } from '@/models/session';
import type { Sport } from '@/models/sport';

import type { ImportedSession } from './sessionNormalizer';

export interface StoredSessions {
  /** The sessions near the file's dates, except those that the file already matched by key. */
  sessions: readonly Session[];
  idsWithSets: ReadonlySet<string>;
}

interface MergeResult {
  /** New and merged sessions. */
  sessionsToWrite: ImportedSession[];
  mergedSessionCount: number;
}

/** Workout matching takes the activity type from a sport. */
const SPORTS_BY_TYPE: Record<ActivityType, Sport> = {
  strength: 'strength',
  functional: 'functional',
  core: 'core',
  cardio: 'mixed_cardio',
  hybrid: 'other',
  mobility: 'stretching',
  cooldown: 'cooldown',
};

type Candidate = Omit<HealthWorkout, 'sessionId'> & { stored: Session };

function toCandidate(stored: Session): Candidate {
  const { id, utcOffsetMin, avgHr, energyKcal, activityType, origin } = stored;
  return {
    ...getSessionInterval(stored),
    id,
    sport: SPORTS_BY_TYPE[activityType],
    source: origin,
    utcOffsetMin,
    avgHr,
    energyKcal,
    stored,
  };
}

function mergeSessions(imported: Session, candidate: Candidate, birthYear: number | null): Session {
  const { stored } = candidate;
  const { importKey, updatedAt } = imported;
  if (stored.isUserEdited) return { ...stored, importKey, updatedAt };
  const hasTitle = imported.name !== ACTIVITY_LABELS[imported.activityType];
  return {
    ...attachWorkout(imported, candidate, birthYear),
    id: stored.id,
    name: hasTitle ? imported.name : stored.name,
    sport: stored.sport,
    muscles: { ...stored.muscles, ...imported.muscles },
    healthWorkoutId: stored.healthWorkoutId,
    splitDayId: stored.splitDayId,
    splitAssignedAt: stored.splitAssignedAt,
    createdAt: stored.createdAt,
  };
}

/** An earlier import or the user's own sets stay as they are; an edited session only gains sets. */
function canComplete(
  stored: Session,
  imported: ImportedSession,
  { idsWithSets }: StoredSessions,
): boolean {
  if (stored.importKey !== null || idsWithSets.has(stored.id)) return false;
  return !stored.isUserEdited || imported.topSets.length > 0;
}

/**
 * Pairs each imported session with at most one stored record of the same workout. It is merged
 * into a record that it can complete, and otherwise left out as a duplicate.
 */
export function mergeWithStoredSessions(
  importedSessions: readonly ImportedSession[],
  stored: StoredSessions,
  birthYear: number | null,
): MergeResult {
  // An estimated start of 12:00 says nothing about overlap.
  const timedSessions = stored.sessions.filter((session) => !session.isStartEstimated);
  const candidates = createTimeIndex(timedSessions.map(toCandidate));
  const pairedIds = new Set<string>();
  const result: MergeResult = { sessionsToWrite: [], mergedSessionCount: 0 };

  for (const imported of importedSessions) {
    const { session } = imported;
    const available = candidates
      .listNear(session.start)
      .filter(({ id }) => !pairedIds.has(id))
      .filter(
        (candidate) => !session.isStartEstimated || candidate.stored.healthWorkoutId !== null,
      );
    const match = findMatchingWorkout(session, available);
    if (!match) {
      result.sessionsToWrite.push(imported);
      continue;
    }
    pairedIds.add(match.id);
    if (!canComplete(match.stored, imported, stored)) continue;
    result.sessionsToWrite.push({ ...imported, session: mergeSessions(session, match, birthYear) });
    result.mergedSessionCount++;
  }
  return result;
}
