import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HEALTH_KINDS, type HealthAccess } from '@/models/health';
import type { Settings } from '@/models/settings';
import type { FakeHealthSource } from '@dev/fakes/fakeHealthSource';
import type { NodeContext } from '@dev/node/nodeContext';
import { seedOnboarding } from '@dev/sampleData/seed';
import {
  buildNight,
  buildReading,
  buildSleep,
  createTestContext,
  TODAY,
} from '@dev/testing/builders';
import { buildWorkout, syncStoreState } from '@dev/testing/healthSync';
import { flushEffects, pressControl, renderApp } from '@dev/testing/renderApp';

const GRANTED: HealthAccess = { status: 'granted', kinds: [...HEALTH_KINDS] };
const DENIED: HealthAccess = { status: 'denied' };
const SLEEP_CONTRIBUTOR = /^7 h 30/;
const SKIPPED = { healthAuthorized: false };

type StoreState = Partial<FakeHealthSource['state']>;

/** By default the user has connected a store that holds last night. */
async function createContext(state: StoreState = {}, settings: Partial<Settings> = {}) {
  const context = await createTestContext();
  await seedOnboarding(context, settings);
  Object.assign(context.healthSource.state, { samples: buildNight(TODAY) }, state);
  return context;
}

async function renderToday(state?: StoreState, settings?: Partial<Settings>): Promise<NodeContext> {
  const context = await createContext(state, settings);
  await renderApp(context);
  return context;
}

async function openHealthData(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/Health data/);
  await screen.findByText('For your readiness');
}

describe('the banner on Today', () => {
  test.each<HealthAccess>([DENIED, { status: 'unknown' }])(
    'asks for skipped access (%j), then syncs and disappears',
    async (access) => {
      const { healthSource } = await renderToday({ access }, SKIPPED);
      expect(screen.getByText('Manual mode')).toBeVisible();
      healthSource.state.access = access.status === 'denied' ? GRANTED : access;

      await pressControl('Connect, Health');

      expect(await screen.findByText(SLEEP_CONTRIBUTOR)).toBeVisible();
      expect(screen.queryByText('Manual mode')).toBeNull();
    },
  );

  test('opens the system settings once the prompt was denied', async () => {
    const { healthSource } = await renderToday({ access: DENIED }, SKIPPED);
    await pressControl('Connect, Health');
    await pressControl('Settings, Health');
    expect(healthSource.state.settingsOpenCount).toBe(1);
  });

  test.each<[string, StoreState, RegExp, string]>([
    ['revoked access', { access: DENIED }, /Access was turned off/, 'Settings, Health'],
    [
      'an outdated store',
      { access: { status: 'unavailable', reason: 'updateRequired' } },
      /Install or update Health/,
      'Get it, Health',
    ],
    [
      'a denial that iOS hides',
      { access: { status: 'unknown' }, samples: [] },
      /tap your picture, then Apps, Tonus/,
      'Settings, Health',
    ],
  ])(
    'explains %s, keeps the cache and opens the system screen',
    async (_case, state, message, action) => {
      const context = await createContext();
      await syncStoreState(context);
      Object.assign(context.healthSource.state, state);
      await renderApp(context);
      expect(screen.getByText(message)).toBeVisible();
      expect(screen.getByText(SLEEP_CONTRIBUTOR)).toBeVisible();

      await pressControl(action);

      expect(context.healthSource.state.settingsOpenCount).toBe(1);
    },
  );

  test('offers no action on a phone without a health store', async () => {
    await renderToday({ access: { status: 'unavailable', reason: 'unsupported' } });
    expect(screen.getByText(/isn’t available on this phone/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /, Health$/ })).toBeNull();
  });

  test('names a failed read and marks the score partial until a retry succeeds', async () => {
    const { healthSource } = await renderToday({ failures: { workout: 'timeout' } });
    expect(screen.getByText(/didn’t send your workouts/)).toBeVisible();
    expect(screen.getByText('Partial')).toBeVisible();
    healthSource.state.failures = {};

    await pressControl('Retry');

    expect(screen.queryByText('Sync didn’t finish')).toBeNull();
    expect(screen.queryByText('Partial')).toBeNull();
  });

  test("shows the first sync's progress until it finishes", async () => {
    const context = await createContext({ delayMs: 1 });
    let finishRead = (): void => undefined;
    jest
      .spyOn(context.healthSource, 'readWorkouts')
      .mockReturnValue(new Promise((resolve) => (finishRead = () => resolve([]))));
    await renderApp(context);
    expect(await screen.findByText('75%')).toBeVisible();

    finishRead();
    await flushEffects();

    expect(screen.queryByRole('progressbar', { name: 'First health sync' })).toBeNull();
  });
});

describe('Health data', () => {
  test('shows the last sync and the latest readings', async () => {
    await renderToday({ workouts: [buildWorkout('2027-01-13T18:00', 45, { avgHr: 151 })] });
    await openHealthData();

    for (const text of [
      'Last sync today, 08:00',
      '60 ms',
      '7 h 30 min',
      '52 bpm',
      '45 min',
      '151 bpm',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('says why each reading is missing', async () => {
    await renderToday({
      access: { status: 'granted', kinds: ['hrv', 'sleep', 'rhr', 'workout', 'hr'] },
      samples: [
        buildSleep('2027-01-13T23:00', `${TODAY}T07:00`, 'inBed'),
        buildReading('hrv', '2027-01-10T03:00', 60),
      ],
      failures: { rhr: 'unknown' },
    });
    await openHealthData();

    expect(screen.getByText(/Nothing newer yet/)).toBeVisible();
    expect(screen.getByText(/Only time in bed or a nap/)).toBeVisible();
    expect(screen.getByText(/The last read failed/)).toBeVisible();
    expect(screen.getByText(/Nothing received. Record one on your watch/)).toBeVisible();
    expect(screen.getByText(/Not shared with Tonus/)).toBeVisible();
  });

  test('on iOS allows for a denial that it cannot detect', async () => {
    const samples = buildNight(TODAY).filter(({ kind }) => kind !== 'hrv');
    await renderToday({ access: { status: 'unknown' }, samples });
    await openHealthData();
    expect(screen.getByText(/check it’s on for Tonus.*never share HRV/)).toBeVisible();
  });

  test('"Sync now" brings in a new reading', async () => {
    const { healthSource } = await renderToday();
    await openHealthData();
    healthSource.state.samples = buildNight(TODAY, { hrvMs: 71 });

    await pressControl('Sync now');

    expect(await screen.findByText('71 ms')).toBeVisible();
  });

  test('"Manage access" opens the system screen', async () => {
    const { healthSource } = await renderToday();
    await openHealthData();
    await pressControl(/Manage access/);
    expect(healthSource.state.settingsOpenCount).toBe(1);
  });
});

describe('the privacy link', () => {
  const POLICY_HEADING = { name: 'What Tonus reads, and why' };

  beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

  function sendUrl(url: string): void {
    const { calls } = jest.mocked(Linking.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener({ url })));
  }

  test.each([true, false])('opens Privacy at launch (onboarded: %s)', async (isOnboarded) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tonus://privacy');
    await renderToday({}, { isOnboarded });
    expect(screen.getByRole('heading', POLICY_HEADING)).toBeVisible();

    await pressControl('Back');
    expect(screen.queryByRole('heading', POLICY_HEADING)).toBeNull();
  });

  test.each([true, false])('opens Privacy while running (onboarded: %s)', async (isOnboarded) => {
    await renderToday({}, { isOnboarded });
    sendUrl('tonus://privacy');
    expect(await screen.findByRole('heading', POLICY_HEADING)).toBeVisible();
  });

  test('ignores other links', async () => {
    await renderToday();
    sendUrl('tonus://other');
    expect(screen.queryByRole('heading', POLICY_HEADING)).toBeNull();
  });
});
