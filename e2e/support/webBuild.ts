import path from 'node:path';

import serveDirectory from 'sirv';

import { startHttpServer } from '../../dev/stack/loopback';
import { createTemporaryDirectory, type CleanupStack } from '../../scripts/support/cleanup';
import { buildExpoCommand } from '../../scripts/support/expo';
import { captureOutput } from '../../scripts/support/processes';
import { ROOT_DIRECTORY } from '../../scripts/support/project';
import { BROWSER_API_URL } from './browser';

/** Exports the dev entry point as a production web build, serves it, and returns the port. */
export async function serveWebBuild(cleanup: CleanupStack): Promise<number> {
  const outputDirectory = await createTemporaryDirectory(cleanup);
  await captureOutput(
    buildExpoCommand(
      path.join(ROOT_DIRECTORY, 'dev'),
      ['export', '--platform=web', '--no-minify', `--output-dir=${outputDirectory}`],
      { EXPO_PUBLIC_API_URL: BROWSER_API_URL },
    ),
  );
  return startHttpServer(cleanup, serveDirectory(outputDirectory, { single: true }));
}
