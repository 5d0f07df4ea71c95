import type { HealthWorkout } from '@/models/health';

import type { Sql } from './connection';
import { selectRows, upsertRows, type Table } from './table';

export const HEALTH_WORKOUTS_TABLE: Table<HealthWorkout> = {
  name: 'health_workouts',
  primaryKey: ['id'],
  columns: {
    id: 'plain',
    sport: 'plain',
    start: 'plain',
    end: 'plain',
    source: 'plain',
    utcOffsetMin: 'plain',
    avgHr: 'plain',
    energyKcal: 'plain',
    sessionId: 'plain',
  },
};

/** Returns the workouts that start from `from` to `to`, by ascending start. */
export function selectHealthWorkouts(sql: Sql, from: number, to: number): Promise<HealthWorkout[]> {
  return selectRows(sql, HEALTH_WORKOUTS_TABLE, 'WHERE start BETWEEN ? AND ? ORDER BY start', [
    from,
    to,
  ]);
}

export function upsertHealthWorkouts(sql: Sql, workouts: readonly HealthWorkout[]): Promise<void> {
  return upsertRows(sql, HEALTH_WORKOUTS_TABLE, workouts);
}
