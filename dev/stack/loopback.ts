import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

import type { CleanupStack } from '../../scripts/support/cleanup';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `server` to a free loopback port, and returns the port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Serves `handleRequest` on a free loopback port, and returns the port. */
export async function startHttpServer(
  cleanup: CleanupStack,
  handleRequest: RequestListener,
): Promise<number> {
  const server = createServer(handleRequest);
  const port = await listenOnFreePort(server);
  cleanup.add(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
  return port;
}
