import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export type NativePlatform = 'android' | 'ios';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output; a failure throws an error that includes the standard error. */
export function runCommand(executable: string, args: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(executable, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runExpo(args: string[], cwd?: string): string {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], cwd);
}
