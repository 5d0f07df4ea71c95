import { createDeviceHealthSource } from '@/platform/health/deviceHealthSource.android';
import type { HealthSource } from '@/platform/health/healthSource';

import { FROM, TO } from './builders';
import { healthConnect, RECORD_TYPES, resetHealthConnect } from './healthConnectModule';
import { Linking } from './reactNativeMock';

jest.mock('react-native', () => jest.requireActual('./reactNativeMock'));

let source: HealthSource;

beforeEach(() => {
  resetHealthConnect();
  jest.clearAllMocks();
  source = createDeviceHealthSource();
});

describe('permissions', () => {
  it('requests read access to six types and to history', async () => {
    await source.requestAccess();
    const recordTypes = [...Object.values(RECORD_TYPES), 'ReadHealthDataHistory'];
    expect(healthConnect.permissionRequests).toEqual([
      recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
    ]);
  });

  it('reports the kinds of a partial grant', async () => {
    healthConnect.grantedTypes = [];
    healthConnect.typesGrantedByPrompt = ['SleepSession', 'HeartRate'];
    expect(await source.requestAccess()).toEqual({ status: 'granted', kinds: ['sleep', 'hr'] });
  });

  it('reports a revocation as denied, without a prompt', async () => {
    await source.getAccess();
    healthConnect.grantedTypes = [];
    expect(await source.getAccess()).toEqual({ status: 'denied' });
    expect(healthConnect.permissionRequests).toEqual([]);
  });

  it('shows one prompt for concurrent requests', async () => {
    await Promise.all([source.requestAccess(), source.requestAccess()]);
    expect(healthConnect.permissionRequests).toHaveLength(1);
  });

  it('prompts again after a request has finished', async () => {
    await source.requestAccess();
    await source.requestAccess();
    expect(healthConnect.permissionRequests).toHaveLength(2);
  });

  it('initializes the client once', async () => {
    await source.getAccess();
    await source.readSamples('hrv', FROM, TO);
    expect(healthConnect.initializeCount).toBe(1);
  });

  it('opens the Health Connect settings', async () => {
    await source.openSettings();
    expect(healthConnect.settingsOpenCount).toBe(1);
  });
});

describe('Health Connect missing or outdated', () => {
  beforeEach(() => {
    healthConnect.sdkStatus = 2;
  });

  it('asks for an update instead of prompting', async () => {
    expect(await source.requestAccess()).toEqual({
      status: 'unavailable',
      reason: 'updateRequired',
    });
    expect(healthConnect.permissionRequests).toEqual([]);
  });

  it('rejects reads', async () => {
    await expect(source.readWorkouts(FROM, TO)).rejects.toMatchObject({ failure: 'permission' });
  });

  it('connects after an installation without a restart', async () => {
    await source.getAccess();
    healthConnect.sdkStatus = 3;
    expect(await source.getAccess()).toMatchObject({ status: 'granted' });
  });

  it('opens its Play Store page', async () => {
    await source.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('market://details?id=com.google.android.apps.healthdata'),
    );
  });

  it('falls back to the web page without the Play Store', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await source.openSettings();
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\/play\./));
  });
});

it("opens the app's settings on a phone that cannot run Health Connect", async () => {
  healthConnect.sdkStatus = 1;
  await source.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
