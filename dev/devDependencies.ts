import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { initializeDatabase } from '@/database/database';
import type { AppDependencies } from '@/platform/dependencies';
import { createDeviceDependencies } from '@/platform/deviceDependencies';
import { toLocalDate } from '@/utils/time';

import { createFakeHealthSource } from './fakes/fakeHealthSource';
import { createPrefixedStorage } from './fakes/prefixedStorage';
import { FIXTURES } from './fixtures';
import { readLaunchOptions } from './launchOptions';
import { platformAdapters } from './platformAdapters';

// A development build shares its sandbox with the real app, so the names must differ.
const DATABASE_NAME = 'tonus-dev.db';
const STORAGE_PREFIX = 'dev/';
const SEED_KEY = 'dev-seed';

export function createDevDependencies(): AppDependencies {
  const options = readLaunchOptions();
  const fixture = FIXTURES[options.fixture];
  const device = createDeviceDependencies();
  const fixedNow =
    options.now === undefined ? fixture.getFixedNow?.(Date.now()) : Date.parse(options.now);
  const getNow = fixedNow === undefined ? Date.now : () => fixedNow;

  const dependencies: AppDependencies = {
    ...device,
    ...platformAdapters,
    storage: createPrefixedStorage(device.storage, STORAGE_PREFIX),
    healthSource: createFakeHealthSource(fixture.getHealthOptions(getNow())),
    getNow,

    // Data survives a reload, and is seeded again when the fixture or the date changes.
    async openDatabase() {
      const seedId = `${options.fixture} ${toLocalDate(getNow())}`;
      const storedSeedId = await device.storage.getItem(SEED_KEY);
      if (storedSeedId === seedId) return openDatabaseAsync(DATABASE_NAME);

      if (storedSeedId !== null) await deleteDatabaseAsync(DATABASE_NAME);
      await dependencies.storage.multiRemove(await dependencies.storage.getAllKeys());
      const connection = await openDatabaseAsync(DATABASE_NAME);
      await device.storage.setItem(SEED_KEY, 'incomplete');
      await fixture.seedData({ ...dependencies, database: await initializeDatabase(connection) });
      await device.storage.setItem(SEED_KEY, seedId);
      return connection;
    },
  };
  return dependencies;
}
