import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

// Native settings come from the development build of the real app, which loads this bundle.
const config: ExpoConfig = {
  name: 'Tonus',
  slug: 'tonus',
  scheme: 'tonus',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  web: { favicon: '../assets/branding/favicon.png' },
};

export default config;
