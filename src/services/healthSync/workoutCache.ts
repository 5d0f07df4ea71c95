import type { Sql } from '@/database/connection';
import {
  selectSessionsForSync,
  selectWorkoutsForSync,
  updateTopSetStarts,
} from '@/database/healthSyncQueries';
import { upsertHealthWorkouts } from '@/database/healthWorkoutRepository';
import { upsertSessions } from '@/database/sessionRepository';
import { planWorkoutImport } from '@/domain/training/workoutImport';
import type { SourceWorkout } from '@/models/health';
import type { ServiceContext } from '@/services/context';
import { updateRecordFlags } from '@/services/sessions/recordFlags';
import { DAY_MS } from '@/utils/time';

/** Stores `returned`, which must not be empty, and creates or updates the session of each. */
export async function storeWorkouts(
  sql: Sql,
  context: ServiceContext,
  returned: readonly SourceWorkout[],
  birthYear: number | null,
): Promise<void> {
  const now = context.getNow();
  const earliestStart = returned.reduce((earliest, { start }) => Math.min(earliest, start), now);
  const range = { start: earliestStart - DAY_MS, end: now + DAY_MS };
  const workouts = await selectWorkoutsForSync(
    sql,
    range,
    returned.map(({ id }) => id),
  );
  const sessions = await selectSessionsForSync(
    sql,
    range,
    workouts.flatMap(({ sessionId }) => sessionId ?? []),
  );

  const changes = planWorkoutImport(
    returned,
    { workouts, sessions },
    { now, birthYear, createId: context.createId },
  );
  await upsertSessions(sql, changes.sessions);
  await upsertHealthWorkouts(sql, changes.workouts);

  // A session without a time takes its workout's start, and records are ordered by start.
  const storedStarts = new Map(sessions.map(({ id, start }) => [id, start]));
  const movedIds = changes.sessions
    .filter(({ id, start }) => storedStarts.has(id) && storedStarts.get(id) !== start)
    .map(({ id }) => id);
  await updateRecordFlags(sql, await updateTopSetStarts(sql, movedIds));
}
