import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/stack/loopback';
import { ScriptError } from '../../scripts/support/script';

// Metro caches the API address in the code that it compiles. So every run builds with the same
// two addresses, and Chromium maps them to the ports of that run.
const APP_HOST = 'app.localhost';
const API_HOST = 'api.localhost';
export const BROWSER_APP_URL = `http://${APP_HOST}`;
export const BROWSER_API_URL = `http://${API_HOST}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: BROWSER_APP_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-US',
  timezoneId: 'America/New_York',
  // A page that was reloaded offline counts as public, so calling the API needs the last one.
  permissions: ['camera', 'clipboard-read', 'clipboard-write', 'local-network-access'],
} satisfies BrowserContextOptions;

function listChromiumPaths(): string[] {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const commandPaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return [...commandPaths, ...MACOS_CHROMIUM_PATHS];
}

export function findChromium(): string {
  const executablePath = listChromiumPaths().find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new ScriptError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH in .env to its executable.',
    );
  }
  return executablePath;
}

export function buildLaunchOptions(appPort: number, apiPort: number): LaunchOptions {
  const hostRules = [
    `MAP ${APP_HOST} ${LOOPBACK_HOST}:${appPort}`,
    `MAP ${API_HOST} ${LOOPBACK_HOST}:${apiPort}`,
    // A test that opens a map link must not reach the real site.
    'MAP * ~NOTFOUND',
    `EXCLUDE ${LOOPBACK_HOST}`,
  ];
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${hostRules.join(',')}`,
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
