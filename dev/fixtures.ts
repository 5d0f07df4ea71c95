import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import type { HealthAccess } from '@/models/health';
import { saveCheckIn } from '@/services/checkIns';
import type { ServiceContext } from '@/services/context';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { storedSettings } from '@/services/storedValues';
import { DAY_MS, toInstant, toLocalDate } from '@/utils/time';

import { createFakeHealthSource } from './fakes/fakeHealthSource';
import { listSampleDays } from './sampleData/calendar';
import { generateRuns, generateSamples } from './sampleData/health';
import { seedDailySessions, seedOnboarding, seedRoutine } from './sampleData/seed';

export const FIXTURE_NAMES = [
  'established',
  'fresh',
  'denied',
  'empty',
  'delayed',
  'failing',
  'revoked',
  'skipped',
  'silent',
  'outdated',
  'unsupported',
  'rate-limited',
  'partial-access',
  'calibrating',
  'no-hrv',
  'sick',
  'late-evening',
  'large',
] as const;
export type FixtureName = (typeof FIXTURE_NAMES)[number];

type HealthOptions = NonNullable<Parameters<typeof createFakeHealthSource>[0]>;

interface Fixture {
  /** The state of the fake health store while the app runs. */
  getHealthOptions(now: number): HealthOptions;
  /** Fills an empty database and storage before the app starts. */
  seedData(context: ServiceContext): Promise<unknown>;
  getFixedNow?(now: number): number;
}

const HISTORY_DAYS = 200;
const CALIBRATING_DAYS = 5;
const LARGE_SESSION_COUNT = 10_000;
const READ_DELAY_MS = 700;

function getWatchData(now: number, dayCount = HISTORY_DAYS): HealthOptions {
  const days = listSampleDays(now, dayCount);
  return { samples: generateSamples(days), workouts: generateRuns(days) };
}

function getSickWatchData(now: number): HealthOptions {
  const days = listSampleDays(now, HISTORY_DAYS).map((day) =>
    day.daysAgo === 0 ? { ...day, isBadWeek: true } : day,
  );
  return { samples: generateSamples(days), workouts: generateRuns(days) };
}

/** Fills the cache as a sync at `syncedAt` would have, before the store became what it is now. */
async function seedHealthCache(
  context: ServiceContext,
  health: HealthOptions,
  syncedAt: number,
): Promise<void> {
  const settings = await storedSettings.load(context.storage);
  await syncHealth(
    { ...context, healthSource: createFakeHealthSource(health), getNow: () => syncedAt },
    settings,
  );
}

async function seedHistory(
  context: ServiceContext,
  health: HealthOptions,
  dayCount = HISTORY_DAYS,
  syncedAt = context.getNow(),
): Promise<void> {
  const splitDays = await seedOnboarding(context, { lastBackupAt: context.getNow() - 9 * DAY_MS });
  await seedRoutine(context, splitDays, dayCount);
  await seedHealthCache(context, health, syncedAt);
}

function createWatchFixture(
  getHealthOptions: Fixture['getHealthOptions'],
  dayCount?: number,
): Fixture {
  return {
    getHealthOptions,
    seedData: (context) => seedHistory(context, getHealthOptions(context.getNow()), dayCount),
  };
}

/** The cache ends yesterday morning, and the store is now in the state `changes`. */
function createOutageFixture(changes: HealthOptions): Fixture {
  return {
    getHealthOptions: (now) => ({ ...getWatchData(now), ...changes }),
    seedData: (context) =>
      seedHistory(
        context,
        getWatchData(context.getNow()),
        HISTORY_DAYS,
        toInstant(toLocalDate(context.getNow() - DAY_MS), 12 * 60),
      ),
  };
}

/** Onboarded without health access, with nothing logged. */
function createManualFixture(access: HealthAccess): Fixture {
  return {
    getHealthOptions: () => ({ access }),
    seedData: (context) => seedOnboarding(context, { healthAuthorized: false }),
  };
}

const established = createWatchFixture(getWatchData);

export const FIXTURES: Record<FixtureName, Fixture> = {
  established,
  fresh: { getHealthOptions: getWatchData, seedData: () => Promise.resolve() },
  denied: {
    getHealthOptions: () => ({ access: { status: 'denied' } }),
    seedData: (context) =>
      seedOnboarding(context, { healthAuthorized: false, isHealthAccessDeclined: true }),
  },
  empty: { getHealthOptions: () => ({}), seedData: seedOnboarding },
  delayed: {
    getHealthOptions: (now) => ({ ...getWatchData(now), delayMs: READ_DELAY_MS }),
    seedData: seedOnboarding,
  },
  failing: createOutageFixture({ failures: { hrv: 'unknown', sleep: 'timeout' } }),
  revoked: createOutageFixture({ access: { status: 'denied' } }),
  skipped: createManualFixture({ status: 'unknown' }),
  silent: { getHealthOptions: () => ({ access: { status: 'unknown' } }), seedData: seedOnboarding },
  outdated: createManualFixture({ status: 'unavailable', reason: 'updateRequired' }),
  unsupported: createManualFixture({ status: 'unavailable', reason: 'unsupported' }),
  'rate-limited': createOutageFixture({ failures: { workout: 'quota' } }),
  'partial-access': createWatchFixture((now) => ({
    ...getWatchData(now),
    access: { status: 'granted', kinds: ['sleep', 'rhr', 'workout'] },
  })),
  calibrating: createWatchFixture((now) => getWatchData(now, CALIBRATING_DAYS), CALIBRATING_DAYS),
  'no-hrv': createWatchFixture((now) => {
    const watchData = getWatchData(now);
    return { ...watchData, samples: watchData.samples?.filter((sample) => sample.kind !== 'hrv') };
  }),
  sick: {
    getHealthOptions: getSickWatchData,
    async seedData(context) {
      await seedHistory(context, getSickWatchData(context.getNow()));
      await saveCheckIn(context, toLocalDate(context.getNow()), {
        ...NEUTRAL_CHECK_IN,
        feel: 1,
        soreness: 4,
        isSick: true,
        flaggedMuscles: ['lower_back'],
      });
    },
  },
  'late-evening': {
    ...established,
    getFixedNow: (now) => toInstant(toLocalDate(now), 21 * 60 + 30),
  },
  large: {
    getHealthOptions: getWatchData,
    async seedData(context) {
      await seedDailySessions(context, await seedOnboarding(context), LARGE_SESSION_COUNT);
      await seedHealthCache(context, getWatchData(context.getNow()), context.getNow());
    },
  },
};
