import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE_COLOR = '#12181D';

const config: ExpoConfig = {
  name: 'Tonus',
  slug: 'tonus',
  description: 'Strength Recovery Coach',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
};

export default config;
