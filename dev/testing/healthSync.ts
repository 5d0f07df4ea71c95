import { DAILY_SIGNALS_TABLE } from '@/database/dailySignalsRepository';
import { HEALTH_WORKOUTS_TABLE } from '@/database/healthWorkoutRepository';
import { SAMPLES_TABLE } from '@/database/sampleRepository';
import { SESSIONS_TABLE } from '@/database/sessionRepository';
import { selectRows } from '@/database/table';
import type { DailySignals, SourceSample, SourceWorkout } from '@/models/health';
import type { SyncRecord } from '@/models/healthSync';
import type { Session } from '@/models/session';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { MINUTE_MS } from '@/utils/time';
import type { FakeHealthSource } from '@dev/fakes/fakeHealthSource';
import type { NodeContext } from '@dev/node/nodeContext';
import { AUTHORIZED_SETTINGS } from '@dev/sampleData/seed';

import { parseLocalTime } from './builders';

/** Applies `changes` to the fake health store, then syncs. */
export function syncStoreState(
  context: NodeContext,
  changes: Partial<FakeHealthSource['state']> = {},
): Promise<SyncRecord> {
  Object.assign(context.healthSource.state, changes);
  return syncHealth(context, AUTHORIZED_SETTINGS);
}

/** Returns every row that a sync can write, in chronological order. */
export function loadSyncedRows(context: NodeContext) {
  return context.database.read(async (sql) => ({
    samples: await selectRows(sql, SAMPLES_TABLE, 'ORDER BY start, kind, id'),
    signals: await selectRows(sql, DAILY_SIGNALS_TABLE, 'ORDER BY date'),
    workouts: await selectRows(sql, HEALTH_WORKOUTS_TABLE, 'ORDER BY start, id'),
    sessions: await selectRows(sql, SESSIONS_TABLE, 'ORDER BY start'),
  }));
}

export async function loadSessionRows(context: NodeContext): Promise<Session[]> {
  return (await loadSyncedRows(context)).sessions;
}

/** Syncs from a store that holds `workouts`, and returns every session. */
export async function syncWorkouts(
  context: NodeContext,
  ...workouts: SourceWorkout[]
): Promise<Session[]> {
  await syncStoreState(context, { workouts });
  return loadSessionRows(context);
}

/** Syncs from a store that holds `samples`, and returns the daily signals. */
export async function syncSamples(
  context: NodeContext,
  ...samples: SourceSample[]
): Promise<DailySignals[]> {
  await syncStoreState(context, { samples });
  return (await loadSyncedRows(context)).signals;
}

/** By default a run without heart rate, energy or zone. */
export function buildWorkout(
  dateTime: string,
  durationMin: number,
  fields: Partial<SourceWorkout> = {},
): SourceWorkout {
  const start = parseLocalTime(dateTime);
  return {
    id: `${fields.source ?? 'watch'}-${dateTime}`,
    sport: 'running',
    start,
    end: start + durationMin * MINUTE_MS,
    source: 'watch',
    utcOffsetMin: null,
    avgHr: null,
    energyKcal: null,
    ...fields,
  };
}
