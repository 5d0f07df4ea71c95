import { SESSIONS_TABLE } from '@/database/sessionRepository';
import { selectRows } from '@/database/table';
import { selectTopSets } from '@/database/topSetRepository';
import { joinTopSets } from '@/domain/training/sessionSets';
import type { SessionWithSets } from '@/models/session';
import type { ServiceContext } from '@/services/context';
import { readSession } from '@/services/sessions/sessionLookup';

/** Returns every stored session by ascending start, then in insertion order. */
export function loadAllSessions(context: ServiceContext): Promise<SessionWithSets[]> {
  return context.database.read(async (sql) => {
    const sessions = await selectRows(sql, SESSIONS_TABLE, 'ORDER BY start, rowid');
    const sessionIds = sessions.map(({ id }) => id);
    return joinTopSets(sessions, await selectTopSets(sql, sessionIds));
  });
}

export function loadSession(context: ServiceContext, sessionId: string): Promise<SessionWithSets> {
  return context.database.read(async (sql) => ({
    ...(await readSession(sql, sessionId)),
    topSets: await selectTopSets(sql, [sessionId]),
  }));
}
