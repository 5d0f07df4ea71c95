import { chromium, type FullConfig } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Opens the app once, so that Metro's cold build counts against no test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COLD_BUILD_TIMEOUT_MS);
    const response = page.waitForResponse(/\.bundle/);
    await page.goto(`${baseURL}/?fixture=empty`);
    if (!(await response).ok()) {
      throw new Error(`Metro failed to build: ${await (await response).text()}`);
    }
    await page
      .getByRole('heading')
      .first()
      .waitFor({ timeout: COLD_BUILD_TIMEOUT_MS / 5 });
  } finally {
    await browser.close();
  }
}
