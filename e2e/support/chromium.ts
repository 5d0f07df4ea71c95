import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH`, or the `chromium` executable on `PATH`. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('No "chromium" on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}
