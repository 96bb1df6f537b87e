/** Builds the Android and iOS release bundles, and fails if either holds a development module. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory, runWithCleanup, type CleanupStack } from './support/cleanup';
import { buildExpoCommand } from './support/expo';
import { runCommand } from './support/processes';
import { ROOT_DIRECTORY } from './support/project';
import { runScript, ScriptError } from './support/script';

const PLATFORMS = ['android', 'ios'];
const ENTRY_MODULE = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(bench|dev|e2e|tests)\//;

async function exportBundles(cleanup: CleanupStack): Promise<string> {
  const outputDirectory = await createTemporaryDirectory(cleanup);
  const args = ['export', '--source-maps', `--output-dir=${outputDirectory}`];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runCommand(
    buildExpoCommand(ROOT_DIRECTORY, args, { EXPO_PUBLIC_API_URL: 'https://curbline.example.com' }),
  );
  return outputDirectory;
}

async function listBundledModules(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new ScriptError(`The ${platform} bundle has no source map.`);
  return JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8')).sources;
}

function checkModules(platform: string, modules: string[]): void {
  // If Metro changed its path format, the pattern would match nothing and the check would pass.
  if (!modules.includes(ENTRY_MODULE)) {
    throw new ScriptError(`The ${platform} source map does not list ${ENTRY_MODULE}.`);
  }
  const developmentModules = modules.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
  if (developmentModules.length > 0) {
    throw new ScriptError(`The ${platform} bundle contains ${developmentModules.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${modules.length} modules and no development module.`);
}

runScript(() =>
  runWithCleanup(async (cleanup) => {
    const outputDirectory = await exportBundles(cleanup);
    for (const platform of PLATFORMS) {
      checkModules(platform, await listBundledModules(outputDirectory, platform));
    }
  }),
);
