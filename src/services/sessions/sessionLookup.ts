import type { Sql } from '@/database/connection';
import { findSession } from '@/database/sessionRepository';
import { selectTopSets } from '@/database/topSetRepository';
import type { Session, SessionWithSets } from '@/models/session';
import { UserError } from '@/models/userError';
import type { ServiceContext } from '@/services/context';

export async function readSession(sql: Sql, sessionId: string): Promise<Session> {
  const session = await findSession(sql, sessionId);
  if (!session) throw new UserError('This session no longer exists.');
  return session;
}

export function loadSession(context: ServiceContext, sessionId: string): Promise<SessionWithSets> {
  return context.database.read(async (sql) => ({
    ...(await readSession(sql, sessionId)),
    topSets: await selectTopSets(sql, [sessionId]),
  }));
}
