import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidProject';
import { checkAutolinking } from './autolinking';
import { compileBytecode, exportBundle } from './bundle';
import {
  checkAndroidSize,
  checkPolyfillsLoadFirst,
  checkSources,
  checkThreeLoads,
} from './bundleContents';
import { PROJECT_ROOT, type NativePlatform } from './commands';
import { checkHealthKitPatch, checkIosProject } from './iosProject';
import { prebuildProjects } from './prebuild';

const ENTRY_FILE = path.join(PROJECT_ROOT, 'index.ts');
const THREE_PROBE_FILE = path.join(__dirname, 'threeProbe.ts');

async function checkProjects(directory: string): Promise<void> {
  checkHealthKitPatch();
  console.log('ok react-native-health patch');

  prebuildProjects(directory);
  await checkAndroidProject(path.join(directory, 'android'), checkAutolinking('android'));
  console.log('ok android project and autolinking');

  checkAutolinking('ios');
  checkIosProject(path.join(directory, 'ios'));
  console.log('ok ios project and autolinking');
}

function checkBundles(platform: NativePlatform, directory: string): void {
  checkThreeLoads(exportBundle(THREE_PROBE_FILE, platform, path.join(directory, 'three')));
  console.log(`ok ${platform} three loads without Node globals`);

  const bundle = exportBundle(ENTRY_FILE, platform, path.join(directory, 'app'));
  checkSources(bundle, platform);
  console.log(`ok ${platform} bundle has the device adapter and no development code`);

  const bytecodePath = compileBytecode(bundle);
  if (!bytecodePath) {
    console.log(`skipped ${platform} bytecode and size: no Hermes compiler for Arm Linux`);
    return;
  }
  console.log(`ok ${platform} Hermes bytecode`);
  if (platform === 'android') console.log(`ok android ${checkAndroidSize(bundle, bytecodePath)}`);
}

async function checkNative(): Promise<void> {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'tonus-native-'));
  try {
    await checkProjects(path.join(directory, 'project'));
    checkPolyfillsLoadFirst(ENTRY_FILE);
    checkBundles('android', path.join(directory, 'android'));
    checkBundles('ios', path.join(directory, 'ios'));
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
