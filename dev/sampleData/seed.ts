import { DEFAULT_SPLIT_PRESET } from '@/data/splitPresets';
import { upsertCheckIns } from '@/database/checkInRepository';
import { buildSession } from '@/domain/training/sessionBuilder';
import type { SessionInput } from '@/models/session';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import type { SplitDay } from '@/models/split';
import type { ServiceContext } from '@/services/context';
import { insertSessions } from '@/services/sessions/insertSessions';
import { createPresetDays, saveSplit } from '@/services/split';
import { storedSettings } from '@/services/storedValues';

import { listSampleDays } from './calendar';
import { generateCheckIns } from './health';
import { generateSessions } from './training';

export const AUTHORIZED_SETTINGS: Settings = { ...DEFAULT_SETTINGS, healthAuthorized: true };

/** Stores what finishing onboarding with the default split stores, and returns that split. */
export async function seedOnboarding(
  context: ServiceContext,
  settings: Partial<Settings> = {},
): Promise<SplitDay[]> {
  const splitDays = createPresetDays(context, DEFAULT_SPLIT_PRESET);
  await saveSplit(context, splitDays);
  await storedSettings.save(context.storage, {
    ...AUTHORIZED_SETTINGS,
    isOnboarded: true,
    ...settings,
  });
  return splitDays;
}

function storeSessions(context: ServiceContext, inputs: readonly SessionInput[]): Promise<void> {
  const entries = inputs.map(({ topSets, ...fields }) => ({
    session: buildSession(fields, {
      id: context.createId(),
      origin: 'form',
      now: fields.start,
      birthYear: null,
    }),
    topSets,
  }));
  return context.database.write((sql) => insertSessions(sql, entries, context.createId));
}

/** Stores `dayCount` days of a weekly routine: sessions and check-ins. */
export async function seedRoutine(
  context: ServiceContext,
  splitDays: readonly SplitDay[],
  dayCount: number,
): Promise<void> {
  const days = listSampleDays(context.getNow(), dayCount);
  await storeSessions(context, generateSessions(days, splitDays));
  await context.database.write((sql) => upsertCheckIns(sql, generateCheckIns(days)));
}

/** Stores one session a day up to yesterday, each with 5 exercises of 3 distinct sets. */
export async function seedDailySessions(
  context: ServiceContext,
  splitDays: readonly SplitDay[],
  sessionCount: number,
): Promise<void> {
  const days = listSampleDays(context.getNow(), sessionCount + 1).slice(0, -1);
  await storeSessions(
    context,
    generateSessions(
      days.map((day) => ({ ...day, activity: 'lift' })),
      splitDays,
      true,
    ),
  );
  await context.database.write((sql) => upsertCheckIns(sql, generateCheckIns(days.slice(-365))));
}
