/** `npm run dev`: the real server, and the dev entry point in a browser. */
import path from 'node:path';

import getPort from 'get-port';

import { buildExpoCommand } from '../../scripts/support/expo';
import { ROOT_DIRECTORY } from '../../scripts/support/project';
import { runScript } from '../../scripts/support/script';
import { LOOPBACK_HOST } from '../stack/loopback';
import { PREFERRED_METRO_PORT, runDevServers } from './devServers';

runScript(async () => {
  const port = await getPort({ port: PREFERRED_METRO_PORT });
  const appUrl = `http://localhost:${port}`;
  const args = ['start', '--web', '--localhost', `--port=${port}`];

  await runDevServers({
    appUrl,
    corsOrigins: [appUrl, `http://${LOOPBACK_HOST}:${port}`],
    buildMetroCommand: (apiUrl) =>
      buildExpoCommand(path.join(ROOT_DIRECTORY, 'dev'), args, { EXPO_PUBLIC_API_URL: apiUrl }),
  });
});
