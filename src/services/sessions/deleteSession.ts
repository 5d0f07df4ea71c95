import { deleteSessionRow } from '@/database/sessionRepository';
import { deleteTopSets } from '@/database/topSetRepository';
import type { ServiceContext } from '@/services/context';

import { updateRecordFlags } from './recordFlags';
import { readSession } from './sessionLookup';

/** Deletes a session and returns its records to the next best sets, in one transaction. */
export function deleteSession(context: ServiceContext, sessionId: string): Promise<void> {
  return context.database.write(async (sql) => {
    const { start } = await readSession(sql, sessionId);
    const exerciseIds = await deleteTopSets(sql, sessionId);
    await deleteSessionRow(sql, sessionId);
    await updateRecordFlags(sql, exerciseIds, { start, end: start });
  });
}
