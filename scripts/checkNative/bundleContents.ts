import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import type { Bundle } from './bundle';
import { PROJECT_ROOT, type NativePlatform } from './commands';

const MEGABYTE = 1_000_000;
const MAX_ANDROID_SIZE_MB = 11;

/** Returns the bundled files relative to the project root. */
function listSources({ sourceMapPath }: Bundle): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, ''));
}

export function checkSources(bundle: Bundle, platform: NativePlatform): void {
  const sources = listSources(bundle);
  const adapter = `src/platform/health/deviceHealthSource.${platform}.ts`;
  assert.ok(sources.includes(adapter), `${adapter} is not bundled`);
  assert.deepEqual(
    sources.filter((source) => /^(dev|e2e)\/|^src\/.*__tests__/.test(source)),
    [],
    'Development code is bundled',
  );
}

/** Asserts the budget for Android bytecode plus assets, and returns a summary of their sizes. */
export function checkAndroidSize({ assetDirectory }: Bundle, bytecodePath: string): string {
  const bytecodeMb = statSync(bytecodePath).size / MEGABYTE;
  const assetMb =
    readdirSync(assetDirectory, { recursive: true, encoding: 'utf8' })
      .map((file) => statSync(path.join(assetDirectory, file)))
      .filter((stats) => stats.isFile())
      .reduce((sum, { size }) => sum + size, 0) / MEGABYTE;
  const summary = `${bytecodeMb.toFixed(2)} MB bytecode + ${assetMb.toFixed(2)} MB assets`;
  assert.ok(
    bytecodeMb + assetMb < MAX_ANDROID_SIZE_MB,
    `${summary} exceeds ${MAX_ANDROID_SIZE_MB} MB`,
  );
  return summary;
}

export function checkPolyfillsLoadFirst(entryFile: string): void {
  const firstImport = readFileSync(entryFile, 'utf8').match(/^import .*/m)?.[0] ?? '';
  assert.match(firstImport, /\/platform\/polyfills'/, `${entryFile} must import polyfills first`);
}

/** Evaluates the bundle of threeProbe.ts in a context that has only the ECMAScript globals. */
export function checkThreeLoads(probeBundle: Bundle): void {
  const context: { threeProbeResult?: number } = {};
  runInNewContext(readFileSync(probeBundle.scriptPath, 'utf8'), context);
  assert.equal(context.threeProbeResult, 5);
}
