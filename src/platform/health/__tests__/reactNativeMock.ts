import { healthConnectModule } from './healthConnectModule';
import { healthKitModule } from './healthKitModule';

// Replaces `react-native`, so the adapters and the Health Connect package's JavaScript run as is.

export const NativeModules = {
  AppleHealthKit: healthKitModule,
  HealthConnect: healthConnectModule,
};

export const Platform = { select: (options: { android?: unknown }) => options.android };

export const Linking = {
  openURL: jest.fn(async (_url: string) => undefined),
  openSettings: jest.fn(async () => undefined),
};
