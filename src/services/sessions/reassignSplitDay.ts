import { upsertSessions } from '@/database/sessionRepository';
import { findDayChoice, selectScheduledDays } from '@/database/splitRepository';
import { resolvePlan } from '@/domain/training/plan';
import type { SplitDay } from '@/models/split';
import { UserError } from '@/models/userError';
import type { ServiceContext } from '@/services/context';
import { toLocalDate } from '@/utils/time';

import { readSession } from './sessionLookup';

/**
 * Assigns a session to `splitDayId`, or to no day, and returns the day that is then planned. The
 * assignment dates from now, so it moves the plan however old the session is.
 */
export function reassignSplitDay(
  context: ServiceContext,
  sessionId: string,
  splitDayId: string | null,
): Promise<SplitDay | null> {
  const now = context.getNow();
  return context.database.write(async (sql) => {
    const session = await readSession(sql, sessionId);
    const days = await selectScheduledDays(sql);
    if (splitDayId !== null && !days.some((day) => day.id === splitDayId)) {
      throw new UserError('That day is no longer in your split.');
    }
    // Strictly later than every other assignment, even if the clock was set back.
    const assignedAt = Math.max(now, ...days.map((day) => (day.lastAssignedAt ?? 0) + 1));
    const splitAssignedAt = splitDayId === null ? null : assignedAt;
    await upsertSessions(sql, [{ ...session, splitDayId, splitAssignedAt, updatedAt: now }]);

    const todayChoice = await findDayChoice(sql, toLocalDate(now));
    return resolvePlan(await selectScheduledDays(sql), todayChoice, []).day;
  });
}
