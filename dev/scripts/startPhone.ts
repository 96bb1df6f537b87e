/** `npm run dev:phone`: the real server, and the production entry point for a development build. */
import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { buildExpoCommand } from '../../scripts/support/expo';
import { ROOT_DIRECTORY } from '../../scripts/support/project';
import { runScript, ScriptError } from '../../scripts/support/script';
import { PREFERRED_METRO_PORT, runDevServers } from './devServers';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new ScriptError(
      "No network interface has an IPv4 address. Join the phone's network, or set LAN_ADDRESS.",
    );
  }
  return lanInterface.address;
}

runScript(async () => {
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  const port = await getPort({ port: PREFERRED_METRO_PORT });

  await runDevServers({
    appUrl: `http://${lanAddress}:${port}`,
    lanAddress,
    buildMetroCommand: (apiUrl) =>
      buildExpoCommand(ROOT_DIRECTORY, ['start', '--dev-client', `--port=${port}`], {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      }),
  });
});
