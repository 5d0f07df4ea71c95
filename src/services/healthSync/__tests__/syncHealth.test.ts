import { getHealthStatus } from '@/domain/signals/healthStatus';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { AUTHORIZED_SETTINGS } from '@dev/sampleData/seed';
import { buildNight, buildReading, createTestContext, NOW, TODAY } from '@dev/testing/builders';
import { loadSyncedRows, syncStoreState } from '@dev/testing/healthSync';

import { syncHealth } from '../syncHealth';

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});

/** Syncs, and returns the range of each HRV read in days before `NOW`. */
async function listHrvReads(): Promise<number[][]> {
  const readSamples = jest.spyOn(context.healthSource, 'readSamples');
  await syncStoreState(context);
  return readSamples.mock.calls
    .filter(([kind]) => kind === 'hrv')
    .map(([, from, to]) => [(NOW - from) / DAY_MS, (NOW - to) / DAY_MS]);
}

describe('the first sync', () => {
  it('reads 208 days without a gap, newest first', async () => {
    expect(await listHrvReads()).toEqual([
      [30, 0],
      [60, 30],
      [90, 60],
      [120, 90],
      [150, 120],
      [180, 150],
      [208, 180],
    ]);
  });

  it('reports progress that rises to 1', async () => {
    const shares: number[] = [];
    await syncHealth(context, AUTHORIZED_SETTINGS, (share) => shares.push(share));
    expect(shares).toEqual([...new Set(shares)].sort((left, right) => left - right));
    expect(shares.at(-1)).toBe(1);
  });
});

describe('a later sync', () => {
  it('reads from 7 days before the last success', async () => {
    await syncStoreState(context, { samples: buildNight(TODAY) });
    context.clock.now += 20 * DAY_MS;
    await syncStoreState(context, { failures: { hrv: 'timeout' } });
    context.healthSource.state.failures = {};

    expect(await listHrvReads()).toEqual([[7, -20]]);
  });

  it('reads the whole history of a kind that has never returned data', async () => {
    await syncStoreState(context);
    expect(await listHrvReads()).toEqual([[208, 0]]);
  });
});

describe('replacing cached samples', () => {
  const oldReading = buildReading('rhr', '2027-01-09T07:00', 50);
  const newReading = buildReading('rhr', '2027-01-12T07:00', 52);

  async function listCachedValues(): Promise<number[]> {
    return (await loadSyncedRows(context)).samples.map(({ value }) => value);
  }

  it('keeps everything after an empty read', async () => {
    await syncStoreState(context, { samples: [oldReading, newReading] });
    await syncStoreState(context, { samples: [] });
    expect(await listCachedValues()).toEqual([50, 52]);
  });

  it("keeps what precedes a source's earliest returned sample", async () => {
    await syncStoreState(context, { samples: [oldReading, newReading] });
    await syncStoreState(context, { samples: [newReading] });
    expect(await listCachedValues()).toEqual([50, 52]);
  });

  it('keeps a source that returned nothing', async () => {
    await syncStoreState(context, { samples: [oldReading, { ...newReading, source: 'ring' }] });
    await syncStoreState(context, { samples: [oldReading] });
    expect(await listCachedValues()).toEqual([50, 52]);
  });

  it('removes a sample that its source deleted, and its date', async () => {
    await syncStoreState(context, { samples: [oldReading, newReading] });
    await syncStoreState(context, { samples: [oldReading] });
    expect((await loadSyncedRows(context)).signals).toMatchObject([{ date: '2027-01-09' }]);
  });
});

describe('access', () => {
  it('limits reads to the granted kinds, without a failure', async () => {
    const { failures } = await syncStoreState(context, {
      samples: buildNight(TODAY),
      access: { status: 'granted', kinds: ['sleep'] },
    });
    expect(failures).toEqual({});
    expect((await loadSyncedRows(context)).samples).toMatchObject([{ kind: 'sleep' }]);
  });

  it('to heart rate alone counts as no data', async () => {
    const record = await syncStoreState(context, { access: { status: 'granted', kinds: ['hr'] } });
    expect(getHealthStatus(record, true)).toBe('noData');
  });

  it('that is unknown is not used before the prompt', async () => {
    Object.assign(context.healthSource.state, {
      samples: buildNight(TODAY),
      access: { status: 'unknown' },
    });
    await syncHealth(context, DEFAULT_SETTINGS);
    expect((await loadSyncedRows(context)).samples).toEqual([]);
  });

  it.each([
    ['revoked', { status: 'denied' }],
    ['unavailable', { status: 'unavailable', reason: 'updateRequired' }],
    ['noData', { status: 'unknown' }],
  ] as const)('that is lost keeps the cache and reports %s at once', async (status, access) => {
    await syncStoreState(context, { samples: buildNight(TODAY) });
    const cached = await loadSyncedRows(context);

    const record = await syncStoreState(context, { access, samples: [] });

    expect(getHealthStatus(record, true)).toBe(status);
    expect(await loadSyncedRows(context)).toEqual(cached);
  });
});
