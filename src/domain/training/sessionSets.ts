import type { Session, SessionWithSets, TopSet } from '@/models/session';
import { groupByKey } from '@/utils/collections';

/** Gives each of `sessions` its own `topSets`, keeping the order of both. */
export function joinTopSets(
  sessions: readonly Session[],
  topSets: readonly TopSet[],
): SessionWithSets[] {
  const setsBySessionId = groupByKey(topSets, (topSet) => topSet.sessionId);
  return sessions.map((session) => ({
    ...session,
    topSets: setsBySessionId.get(session.id) ?? [],
  }));
}
