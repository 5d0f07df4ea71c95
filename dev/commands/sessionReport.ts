import { SESSIONS_TABLE } from '@/database/sessionRepository';
import { selectRows } from '@/database/table';
import { selectTopSets } from '@/database/topSetRepository';
import { roundE1rm } from '@/domain/training/records';
import type { ServiceContext } from '@/services/context';
import { groupByKey } from '@/utils/collections';

/** Returns every stored session by ascending start, as the developer commands print it. */
export function reportSessions(context: ServiceContext): Promise<object[]> {
  return context.database.read(async (sql) => {
    const sessions = await selectRows(sql, SESSIONS_TABLE, 'ORDER BY start, rowid');
    const setsBySession = groupByKey(
      await selectTopSets(
        sql,
        sessions.map((session) => session.id),
      ),
      (topSet) => topSet.sessionId,
    );
    return sessions.map(
      ({
        id,
        start,
        localDate,
        name,
        activityType,
        durationMin,
        rpe,
        load,
        loadMethod,
        muscles,
      }) => ({
        start: new Date(start).toISOString(),
        localDate,
        name,
        activityType,
        durationMin,
        rpe,
        load,
        loadMethod,
        muscles,
        topSets: (setsBySession.get(id) ?? []).map(
          ({ exercise, weightKg, reps, setCount, e1rm, isPR }) => ({
            exercise,
            weightKg,
            reps,
            setCount,
            e1rm: e1rm === null ? null : roundE1rm(e1rm),
            isPR,
          }),
        ),
      }),
    );
  });
}
