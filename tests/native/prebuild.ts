import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { createTemporaryDirectory, runWithCleanup } from '../../scripts/support/cleanup';
import { buildExpoCommand } from '../../scripts/support/expo';
import { captureOutput } from '../../scripts/support/processes';
import { ROOT_DIRECTORY } from '../../scripts/support/project';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Generates both native projects in a temporary directory, and returns their parsed settings. */
export function prebuildNativeProjects() {
  return runWithCleanup(async (cleanup) => {
    const directory = await createTemporaryDirectory(cleanup);
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    await captureOutput(buildExpoCommand(directory, ['prebuild', '--no-install']));

    const readText = (relativePath) => readFile(path.join(directory, relativePath), 'utf8');
    const { manifest } = await readAndroidManifestAsync(
      path.join(directory, 'android/app', MANIFEST_PATH),
    );
    return {
      manifest,
      gradleProperties: await readText('android/gradle.properties'),
      infoPlist: plist.parse(await readText('ios/Curbline/Info.plist')),
      entitlements: plist.parse(await readText('ios/Curbline/Curbline.entitlements')),
    };
  });
}

/** Returns the manifests that Gradle merges into the app's, except those of Maven packages. */
export async function readLibraryManifests() {
  const lockFile = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const manifestPaths = Object.keys(lockFile.packages)
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android', MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.map((document) => document.manifest);
}

/** Applies the manifest merger's rule: every declared permission that no manifest removes. */
export function mergePermissions(manifests) {
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  }
  return [...names].sort();
}
