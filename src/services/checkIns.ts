import { upsertCheckIns } from '@/database/checkInRepository';
import { NORMAL_SCORE } from '@/domain/readiness/score';
import { checkInInputSchema, type CheckInInput } from '@/models/checkIn';
import type { LocalDate } from '@/models/time';
import { toLocalDate } from '@/utils/time';
import { parseUserInput } from '@/utils/validation';

import type { ServiceContext } from './context';
import { readReadinessDay } from './readinessDays';

interface ScoreChange {
  scoreBefore: number;
  scoreAfter: number;
}

/** Creates or replaces the check-in of `date`. A date without a score starts from 50. */
export async function saveCheckIn(
  context: ServiceContext,
  date: LocalDate,
  input: CheckInInput,
): Promise<ScoreChange> {
  const fields = parseUserInput(checkInInputSchema, input);
  const now = context.getNow();
  const today = toLocalDate(now);
  return context.database.write(async (sql) => {
    const dayBefore = await readReadinessDay(sql, date, today);
    await upsertCheckIns(sql, [
      { ...fields, date, createdAt: dayBefore?.checkIn?.createdAt ?? now },
    ]);
    const dayAfter = await readReadinessDay(sql, date, today);
    return {
      scoreBefore: dayBefore?.readiness?.score ?? NORMAL_SCORE,
      scoreAfter: dayAfter?.readiness?.score ?? NORMAL_SCORE,
    };
  });
}
