import type { HealthWorkout } from '@/models/health';

import type { Sql } from './connection';
import { upsertRows, type Table } from './table';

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

export function upsertHealthWorkouts(sql: Sql, workouts: readonly HealthWorkout[]): Promise<void> {
  return upsertRows(sql, HEALTH_WORKOUTS_TABLE, workouts);
}
