import type { NodeContext } from '@dev/node/nodeContext';
import { buildNight, createTestContext, TODAY } from '@dev/testing/builders';
import { loadSyncedRows } from '@dev/testing/healthSync';

import { hydrateStores } from '../hydrateStores';
import { useSettingsStore } from '../settingsStore';
import { runWithoutHealthSync, startHealthSync, useSyncStore } from '../syncStore';

let context: NodeContext;
let getAccess: jest.SpyInstance;

beforeEach(async () => {
  context = await createTestContext();
  context.healthSource.state.samples = buildNight(TODAY);
  getAccess = jest.spyOn(context.healthSource, 'getAccess');
  await hydrateStores(context);
});

/** Starts a sync that has read the current access and waits; the result lets it continue. */
async function startPausedSync(): Promise<() => void> {
  const { access } = context.healthSource.state;
  return new Promise((resolveStarted) => {
    getAccess.mockImplementationOnce(
      () => new Promise((resolveAccess) => resolveStarted(() => resolveAccess(access))),
    );
    void startHealthSync(context);
  });
}

async function countSamples(): Promise<number> {
  return (await loadSyncedRows(context)).samples.length;
}

test('a sync requested after a grant reads, although one from before it is running', async () => {
  context.healthSource.state.access = { status: 'denied' };
  const resumeSync = await startPausedSync();
  context.healthSource.state.access = { status: 'granted', kinds: ['hrv'] };

  const syncAfterGrant = startHealthSync(context);
  resumeSync();
  await syncAfterGrant;

  expect(await countSamples()).toBe(1);
});

test('requests during a sync wait for it and share one more', async () => {
  const resumeSync = await startPausedSync();
  const requests = [startHealthSync(context), startHealthSync(context), startHealthSync(context)];
  await countSamples();
  expect(getAccess).toHaveBeenCalledTimes(1);

  resumeSync();
  await Promise.all(requests);
  expect(getAccess).toHaveBeenCalledTimes(2);
});

test('a deletion outlasts the running sync, a queued one and one requested meanwhile', async () => {
  const resumeSync = await startPausedSync();
  void startHealthSync(context);

  const deletion = runWithoutHealthSync(async () => {
    await context.database.write((sql) => sql.runAsync('DELETE FROM samples', []));
    await startHealthSync(context);
  });
  resumeSync();
  await deletion;

  expect(await countSamples()).toBe(0);
});

test('syncing resumes after a deletion that failed', async () => {
  const deletion = runWithoutHealthSync(() => Promise.reject(new Error('disk full')));
  await expect(deletion).rejects.toThrow('disk full');

  await startHealthSync(context);
  expect(await countSamples()).toBe(3);
});

test('a sync that rejects shows its cause until one succeeds', async () => {
  getAccess.mockRejectedValueOnce(new Error('service died'));
  await startHealthSync(context);
  expect(useSyncStore.getState()).toMatchObject({
    progress: null,
    errorMessage: expect.stringContaining('service died'),
  });

  await startHealthSync(context);
  expect(useSyncStore.getState().errorMessage).toBeNull();
});

test('access granted in the system settings ends manual mode', async () => {
  await startHealthSync(context);
  expect(useSettingsStore.getState().healthAuthorized).toBe(true);
});
