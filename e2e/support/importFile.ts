import type { Page } from '@playwright/test';

import { clickControl } from './app';

/** Answers the Import screen's file picker with a CSV of `lines`. */
export async function pickImportFile(
  page: Page,
  name: string,
  lines: readonly string[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickControl(page, /^Choose (a CSV|another) file$/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
