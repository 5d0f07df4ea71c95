import type { Page } from '@playwright/test';

import { clickControl } from './app';

/** Clicks the control named `name` and returns the path of the file that it shares. */
export async function downloadFile(page: Page, name: string | RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, name)]);
  return download.path();
}

/** Clicks the control named `name` and answers its document picker with `buffer`. */
export async function chooseFile(
  page: Page,
  name: string | RegExp,
  buffer: Buffer,
  fileName = 'backup.json',
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(page, name)]);
  await chooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
}

/** Answers the Import screen's document picker with a CSV of `lines`. */
export function pickImportFile(
  page: Page,
  fileName: string,
  lines: readonly string[],
): Promise<void> {
  return chooseFile(
    page,
    /^Choose (a CSV|another) file$/,
    Buffer.from(lines.join('\r\n')),
    fileName,
  );
}
