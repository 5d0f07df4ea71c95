import type { DailySignals, HealthWorkout, SignalKind } from '@/models/health';
import type { LocalDate } from '@/models/time';

import type { Sql } from './connection';
import { DAILY_SIGNALS_TABLE } from './dailySignalsRepository';
import { HEALTH_WORKOUTS_TABLE } from './healthWorkoutRepository';
import { selectRows } from './table';

/** Returns the latest day on which `column` has a value. */
export async function findLatestSignals(
  sql: Sql,
  column: keyof DailySignals,
): Promise<DailySignals | undefined> {
  const clauses = `WHERE "${column}" IS NOT NULL ORDER BY date DESC LIMIT 1`;
  const [signals] = await selectRows(sql, DAILY_SIGNALS_TABLE, clauses);
  return signals;
}

/** Returns the latest workout in which `column` has a value. */
export async function findLatestWorkout(
  sql: Sql,
  column: keyof HealthWorkout,
): Promise<HealthWorkout | undefined> {
  const clauses = `WHERE "${column}" IS NOT NULL ORDER BY start DESC LIMIT 1`;
  const [workout] = await selectRows(sql, HEALTH_WORKOUTS_TABLE, clauses);
  return workout;
}

export async function findLatestSampleDate(
  sql: Sql,
  kind: SignalKind,
): Promise<LocalDate | undefined> {
  const [sample] = await sql.getAllAsync<{ localDate: LocalDate }>(
    'SELECT localDate FROM samples WHERE kind = ? ORDER BY start DESC LIMIT 1',
    [kind],
  );
  return sample?.localDate;
}
