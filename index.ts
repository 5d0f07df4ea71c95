import '@/platform/polyfills';

import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';

import { App } from '@/App';
import { DeviceDateTimePicker } from '@/components/dateTimePicker/DeviceDateTimePicker';
import type { AppDependencies } from '@/platform/dependencies';
import { createDeviceDependencies } from '@/platform/deviceDependencies';
import { deviceFileAccess } from '@/platform/deviceFileAccess';
import { createDeviceHealthSource } from '@/platform/health/deviceHealthSource';

const dependencies: AppDependencies = {
  ...createDeviceDependencies(),
  openDatabase: () => openDatabaseAsync('tonus.db'),
  healthSource: createDeviceHealthSource(),
  files: deviceFileAccess,
  DateTimePicker: DeviceDateTimePicker,
};

registerRootComponent(() => createElement(App, { dependencies }));
