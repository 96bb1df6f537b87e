import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import type { CleanupStack } from '../../scripts/support/cleanup';
import { listenOnFreePort, LOOPBACK_HOST } from './loopback';

/** A connection to a local server that a test can break. */
export interface TcpProxy {
  port: number;
  /** Closes every open connection, WebSockets included, and then each new one. */
  blockConnections(): void;
  allowConnections(): void;
}

export async function startTcpProxy(cleanup: CleanupStack, targetPort: number): Promise<TcpProxy> {
  const clientSockets = new Set<Socket>();
  let isBlocked = false;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isBlocked) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  const proxy: TcpProxy = {
    port: await listenOnFreePort(server),
    blockConnections() {
      isBlocked = true;
      for (const clientSocket of clientSockets) clientSocket.destroy();
    },
    allowConnections() {
      isBlocked = false;
    },
  };
  cleanup.add(() => {
    proxy.blockConnections();
    return once(server.close(), 'close');
  });
  return proxy;
}
