import { selectTopSets } from '@/database/topSetRepository';
import { createOptionTemplate } from '@/domain/coaching/optionTemplate';
import { rankUsualExercises, selectOptionExercises } from '@/domain/coaching/usualExercises';
import { isResistanceType } from '@/models/activity';
import type { SessionOption, UsualExercise } from '@/models/coaching';
import type { SessionTemplate } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';
import { loadToday } from './today';

/** Covers three rotations of a five-day split, and follows a change of programme quickly. */
const RECENT_SESSION_COUNT = 15;

export interface GuidanceData {
  snapshot: TodaySnapshot;
  usualExercises: UsualExercise[];
}

export async function loadGuidance(context: ServiceContext): Promise<GuidanceData> {
  const snapshot = await loadToday(context);
  const sessions = snapshot.sessions
    .filter((session) => isResistanceType(session.activityType))
    .slice(-RECENT_SESSION_COUNT);
  const usualExercises = await context.database.read(async (sql) => {
    const topSets = await selectTopSets(
      sql,
      sessions.map((session) => session.id),
    );
    return rankUsualExercises(topSets, sessions, await readExerciseIndex(sql));
  });
  return { snapshot, usualExercises };
}

/** Returns the log form's values for `option`, with the user's usual exercises. */
export async function loadOptionTemplate(
  context: ServiceContext,
  option: SessionOption,
): Promise<SessionTemplate> {
  const { snapshot, usualExercises } = await loadGuidance(context);
  return createOptionTemplate(option, selectOptionExercises(snapshot, option, usualExercises));
}
