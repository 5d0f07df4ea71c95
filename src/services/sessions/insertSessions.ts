import type { Sql } from '@/database/connection';
import { upsertCustomExercises } from '@/database/exerciseRepository';
import { upsertSessions } from '@/database/sessionRepository';
import { insertTopSets } from '@/database/topSetRepository';
import { buildTopSets } from '@/domain/training/sessionBuilder';
import type { Session, TopSetInput } from '@/models/session';
import { readExerciseIndex } from '@/services/exerciseIndex';
import { memoizeByKey } from '@/utils/memoize';

import { createExerciseResolver } from './exerciseResolver';
import { updateRecordFlags } from './recordFlags';

interface SessionEntry {
  session: Session;
  topSets: readonly TopSetInput[];
}

/** Writes many sessions that have no stored sets yet, with their exercises and PR flags. */
export async function insertSessions(
  sql: Sql,
  entries: readonly SessionEntry[],
  createId: () => string,
): Promise<void> {
  const resolver = createExerciseResolver(await readExerciseIndex(sql), createId);
  const resolveExercise = memoizeByKey(resolver.resolveExercise);
  const topSets = entries.flatMap((entry) =>
    buildTopSets(entry.session, entry.topSets, resolveExercise),
  );
  await upsertCustomExercises(sql, resolver.listCreatedExercises());
  await upsertSessions(
    sql,
    entries.map((entry) => entry.session),
  );
  await insertTopSets(sql, topSets);
  const changed = {
    start: entries.reduce((earliest, { session }) => Math.min(earliest, session.start), Infinity),
    end: entries.reduce((latest, { session }) => Math.max(latest, session.start), -Infinity),
  };
  await updateRecordFlags(
    sql,
    topSets.map((topSet) => topSet.exerciseId),
    changed,
  );
}
