import {
  selectCustomSessionCounts,
  selectRecentExerciseIds,
} from '@/database/exerciseUsageQueries';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';

export interface ExerciseLibrary {
  index: ExerciseIndex;
  /** Most recently logged first. */
  recentIds: string[];
  /** The number of sessions that use each custom exercise, by id. */
  sessionCounts: Map<string, number>;
}

export function loadExerciseLibrary(context: ServiceContext): Promise<ExerciseLibrary> {
  return context.database.read(async (sql) => ({
    index: await readExerciseIndex(sql),
    recentIds: await selectRecentExerciseIds(sql),
    sessionCounts: await selectCustomSessionCounts(sql),
  }));
}
