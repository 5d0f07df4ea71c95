import { selectSessionOverviews } from '@/database/sessionRepository';
import { findDayChoice, selectScheduledDays } from '@/database/splitRepository';
import { calculateMuscleStates } from '@/domain/muscles/muscleStates';
import { getHistoryRanges } from '@/domain/readiness/readinessDays';
import { findLimitingMuscle, isTodaySession, resolvePlan } from '@/domain/training/plan';
import { sumDailyLoads } from '@/domain/training/workload';
import type { TodaySnapshot } from '@/models/today';
import { addDays, getTrailingRange, toLocalDate } from '@/utils/time';

import type { ServiceContext } from './context';
import { readReadinessDays } from './readinessDays';

/** Today and the two dates before it, which coaching needs to recognise a third low day. */
const SCORED_DAY_COUNT = 3;

export function loadToday(context: ServiceContext): Promise<TodaySnapshot> {
  return context.database.read(async (sql) => {
    const now = context.getNow();
    const today = toLocalDate(now);
    const scoredRange = getTrailingRange(today, SCORED_DAY_COUNT);
    // The load lookback also covers the muscle lookback. After westward travel a past session
    // can carry tomorrow's date.
    const sessions = await selectSessionOverviews(sql, {
      from: getHistoryRanges(scoredRange).loads.from,
      to: addDays(today, 1),
    });
    const previousDays = await readReadinessDays(sql, scoredRange, today, sumDailyLoads(sessions));
    const day = previousDays.pop();
    if (!day) throw new Error(`readReadinessDays returned no entry for ${today}`);

    const splitDays = await selectScheduledDays(sql);
    const todaySessions = sessions.filter((session) => isTodaySession(session, today));
    const plan = resolvePlan(splitDays, await findDayChoice(sql, today), todaySessions);
    const muscles = calculateMuscleStates(sessions, now);
    return {
      now,
      day,
      previousDays,
      sessions,
      muscles,
      splitDays,
      plan,
      limitingMuscle: findLimitingMuscle(plan.day, muscles),
    };
  });
}
