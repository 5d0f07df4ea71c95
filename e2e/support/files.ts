import type { Page } from '@playwright/test';

import { clickControl } from './app';

/** Clicks the control named `name` and returns the path of the file that it shares. */
export async function downloadFile(page: Page, name: string | RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, name)]);
  return download.path();
}

/** Clicks the control named `name` and answers its document picker with `buffer`. */
export async function chooseFile(page: Page, name: string | RegExp, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(page, name)]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
