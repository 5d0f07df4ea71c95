import type { z } from 'zod';

import { syncRecordSchema, type SyncRecord } from '@/models/healthSync';
import { sessionDraftsSchema, type SessionDrafts } from '@/models/sessionDraft';
import { settingsSchema, type Settings } from '@/models/settings';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

const KEY_PREFIX = 'tonus.';
export const SETTINGS_KEY = 'tonus.settings';

/** A JSON object under one storage key. Its schema supplies the defaults of missing fields. */
interface StoredValue<Value> {
  load(storage: KeyValueStorage): Promise<Value>;
  save(storage: KeyValueStorage, value: Value): Promise<void>;
}

function defineStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return {
    load: async (storage) => schema.parse(JSON.parse((await storage.getItem(key)) ?? '{}')),
    save: (storage, value) => storage.setItem(key, JSON.stringify(schema.parse(value))),
  };
}

export const storedSettings: StoredValue<Settings> = defineStoredValue(
  SETTINGS_KEY,
  settingsSchema,
);
export const storedSyncRecord: StoredValue<SyncRecord> = defineStoredValue(
  'tonus.syncRecord',
  syncRecordSchema,
);

/** Removes every key of the app except `retainedKey`. */
export async function removeStoredValues(
  storage: KeyValueStorage,
  retainedKey: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== retainedKey),
  );
}
export const storedSessionDrafts: StoredValue<SessionDrafts> = defineStoredValue(
  'tonus.sessionDraft',
  sessionDraftsSchema,
);
