import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './commands';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'plugins',
  'assets/branding',
  'src/theme/palette.ts',
];

/** Generates `android/` and `ios/` in `outputDirectory`; prebuild writes beside the app config. */
export function prebuildProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], outputDirectory);
}
