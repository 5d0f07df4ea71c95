import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runExpo, type NativePlatform } from './commands';

export interface Bundle {
  scriptPath: string;
  sourceMapPath: string;
  assetDirectory: string;
}

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles `entryFile` with the command and flags that the Gradle and Xcode release builds use. */
export function exportBundle(
  entryFile: string,
  platform: NativePlatform,
  outputDirectory: string,
): Bundle {
  const bundle = {
    scriptPath: path.join(outputDirectory, 'index.js'),
    sourceMapPath: path.join(outputDirectory, 'index.js.map'),
    assetDirectory: path.join(outputDirectory, 'assets'),
  };
  mkdirSync(bundle.assetDirectory, { recursive: true });
  runExpo([
    'export:embed',
    ...['--entry-file', entryFile],
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--max-workers', '2'],
    ...['--bundle-output', bundle.scriptPath],
    ...['--sourcemap-output', bundle.sourceMapPath],
    '--sourcemap-use-absolute-path',
    ...['--assets-dest', bundle.assetDirectory],
  ]);
  return bundle;
}

/** Returns the bytecode's path, or null on Arm Linux, for which no compiler is published. */
export function compileBytecode({ scriptPath }: Bundle): string | null {
  if (process.platform === 'linux' && process.arch.startsWith('arm')) return null;

  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`No Hermes compiler for platform ${process.platform}`);
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const bytecodePath = `${scriptPath}.hbc`;
  // -output-source-map moves debug information out of the bytecode, as in a release build.
  runCommand(path.join(packageDirectory, 'hermesc', compiler), [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, scriptPath],
  ]);
  return bytecodePath;
}
