import { getHealthStatus } from '@/domain/signals/healthStatus';
import {
  EMPTY_SYNC_RECORD,
  SYNC_KINDS,
  type HealthReadFailure,
  type SyncKind,
} from '@/models/healthSync';
import { HealthReadError } from '@/platform/health/healthSource';
import { storedSyncRecord } from '@/services/storedValues';
import { addDays } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildNight, createTestContext, TODAY } from '@dev/testing/builders';
import { buildWorkout, loadSyncedRows, syncStoreState } from '@dev/testing/healthSync';

const FIRST_SYNC_PAGE_COUNT = 7;

let context: NodeContext;

/** Returns a night and a run on every `stepDays`th day of the last 200. */
function buildHistory(stepDays: number) {
  const dates = Array.from({ length: 200 / stepDays }, (_, index) =>
    addDays(TODAY, -1 - index * stepDays),
  );
  return {
    samples: dates.flatMap((date) => buildNight(date)),
    workouts: dates.map((date) => buildWorkout(`${date}T18:00`, 40)),
  };
}

async function loadKindRows(kind: SyncKind): Promise<object[]> {
  const { samples, sessions } = await loadSyncedRows(context);
  return kind === 'workout' ? sessions : samples.filter((sample) => sample.kind === kind);
}

function failPage(
  failingKind: SyncKind,
  failingPageIndex: number,
  failure: HealthReadFailure = 'unknown',
): void {
  const source = context.healthSource;
  let pageIndex = 0;
  function checkRead(kind: SyncKind): void {
    if (kind === failingKind && pageIndex++ === failingPageIndex) {
      throw new HealthReadError(failure, `Page ${failingPageIndex} of ${kind} failed`);
    }
  }
  context.healthSource = {
    ...source,
    async readSamples(kind, from, to) {
      checkRead(kind);
      return source.readSamples(kind, from, to);
    },
    async readWorkouts(from, to) {
      checkRead('workout');
      return source.readWorkouts(from, to);
    },
  };
}

// The cache holds 10 days, as after a restore, and the store holds those and 10 more.
beforeEach(async () => {
  context = await createTestContext();
  await syncStoreState(context, buildHistory(20));
  await storedSyncRecord.save(context.storage, EMPTY_SYNC_RECORD);
  Object.assign(context.healthSource.state, buildHistory(10));
});

describe.each(SYNC_KINDS)('a failed %s read', (kind) => {
  it.each([...Array(FIRST_SYNC_PAGE_COUNT).keys()])(
    'on page %i leaves its cache intact and is reported',
    async (pageIndex) => {
      const cached = await loadKindRows(kind);
      failPage(kind, pageIndex);

      const record = await syncStoreState(context);

      expect(await loadKindRows(kind)).toEqual(cached);
      expect(record.failures).toEqual({ [kind]: 'unknown' });
      expect(getHealthStatus(record, true)).toBe('failed');
    },
  );

  it('does not stop the other kinds', async () => {
    await syncStoreState(context, { failures: { [kind]: 'timeout' } });
    for (const otherKind of SYNC_KINDS.filter((other) => other !== kind)) {
      expect(await loadKindRows(otherKind)).toHaveLength(20);
    }
  });

  it('is made up in full by the next sync', async () => {
    await syncStoreState(context, { failures: { [kind]: 'permission' } });
    const record = await syncStoreState(context, { failures: {} });

    expect(await loadKindRows(kind)).toHaveLength(20);
    expect(getHealthStatus(record, true)).toBe('connected');
  });
});

it('stops reading at a quota error and reports the kinds that it skipped', async () => {
  const readWorkouts = jest.spyOn(context.healthSource, 'readWorkouts');
  const { failures } = await syncStoreState(context, { failures: { hrv: 'quota' } });

  expect(failures).toEqual({ hrv: 'quota', rhr: 'quota', workout: 'quota' });
  expect(readWorkouts).not.toHaveBeenCalled();
});

it('stores no samples of a kind whose later page exceeds the quota', async () => {
  const cached = await loadKindRows('hrv');
  failPage('hrv', 3, 'quota');
  await syncStoreState(context);
  expect(await loadKindRows('hrv')).toEqual(cached);
});

describe('a workout history that exceeds the quota', () => {
  /** Syncs with a quota of `pageCount` workout reads. */
  async function syncWithQuota(pageCount: number) {
    const source = context.healthSource;
    failPage('workout', pageCount, 'quota');
    const record = await syncStoreState(context);
    context.healthSource = source;
    return record;
  }

  it('keeps the windows that were read', async () => {
    await syncWithQuota(2);
    // Three of the six workouts in the newest 60 days were not cached.
    expect(await loadKindRows('workout')).toHaveLength(13);
  });

  it('is reported while a part is unread', async () => {
    expect((await syncWithQuota(2)).failures).toEqual({ workout: 'quota' });
  });

  it('is imported completely over several syncs', async () => {
    await syncWithQuota(3);
    await syncWithQuota(3);
    const { failures } = await syncWithQuota(3);

    expect(failures).toEqual({});
    expect(await loadKindRows('workout')).toHaveLength(20);
  });

  it('resumes at the same window after a sync that read nothing', async () => {
    const { workoutBackfillEnd } = await syncWithQuota(3);
    expect(await syncWithQuota(0)).toMatchObject({ workoutBackfillEnd });
  });

  it('is not read again once it is complete', async () => {
    await syncWithQuota(3);
    await syncStoreState(context);
    const readWorkouts = jest.spyOn(context.healthSource, 'readWorkouts');

    await syncStoreState(context);

    expect(readWorkouts).toHaveBeenCalledTimes(1);
  });
});

it('rolls samples back when their daily values cannot be written', async () => {
  const cached = await loadSyncedRows(context);
  await context.connection.execAsync(
    "CREATE TRIGGER refuse BEFORE INSERT ON daily_signals BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(syncStoreState(context)).rejects.toMatchObject({ message: 'disk full' });
  expect(await loadSyncedRows(context)).toEqual(cached);
});
