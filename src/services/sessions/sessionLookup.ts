import type { Sql } from '@/database/connection';
import { findSession } from '@/database/sessionRepository';
import type { Session } from '@/models/session';
import { UserError } from '@/models/userError';

export async function readSession(sql: Sql, sessionId: string): Promise<Session> {
  const session = await findSession(sql, sessionId);
  if (!session) throw new UserError('This session no longer exists.');
  return session;
}
