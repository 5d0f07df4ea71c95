import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PORT = 8082;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: {
      width: Number(process.env.VIEWPORT_WIDTH ?? 390),
      height: Number(process.env.VIEWPORT_HEIGHT ?? 844),
    },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'timings', testDir: 'e2e/timings', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --no-dev --port ${PORT}`,
    port: PORT,
    timeout: 120_000,
    reuseExistingServer: !process.env.CI,
  },
});
