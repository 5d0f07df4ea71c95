import { selectRecordSets } from '@/database/recordQueries';
import { findSession } from '@/database/sessionRepository';
import { selectScheduledDays } from '@/database/splitRepository';
import { selectTopSets } from '@/database/topSetRepository';
import type { SessionDetail } from '@/models/history';
import type { ServiceContext } from '@/services/context';
import { readExerciseIndex } from '@/services/exerciseIndex';
import { groupByKey } from '@/utils/collections';

/** Returns null for a deleted session, whose screen can still be in the navigation stack. */
export function loadSessionDetail(
  context: ServiceContext,
  sessionId: string,
): Promise<SessionDetail | null> {
  return context.database.read(async (sql) => {
    const session = await findSession(sql, sessionId);
    if (!session) return null;
    const index = await readExerciseIndex(sql);
    const records = await selectRecordSets(sql, 'sessionId', sessionId);
    const setsByExercise = groupByKey(
      await selectTopSets(sql, [sessionId]),
      (topSet) => topSet.exerciseId,
    );
    const exercises = [...setsByExercise].map(([id, topSets]) => ({
      exercise: index.findById(id) ?? { id, name: topSets[0]?.exercise ?? '', isAssisted: false },
      topSets,
      record: records.find((record) => record.exerciseId === id),
    }));
    return { session, exercises, splitDays: await selectScheduledDays(sql) };
  });
}
