import type { BrowserContext, Route } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/stack/loopback';
import type { TcpProxy } from '../../dev/stack/tcpProxy';
import { BROWSER_APP_URL } from './browser';

export interface NetworkControls {
  /** Airplane mode: the device reports no network, and requests and sockets fail. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** A dead zone or an outage: requests and sockets fail, but the device reports a network. */
  blockServer(): void;
  unblockServer(): void;
}

export function createNetworkControls(
  context: BrowserContext,
  apiProxy: TcpProxy,
  appPort: number,
): NetworkControls {
  /** An installed app starts without a network, so a page reload must work offline too. */
  async function serveAppFile(route: Route): Promise<void> {
    const { pathname } = new URL(route.request().url());
    const response = await route.fetch({ url: `http://${LOOPBACK_HOST}:${appPort}${pathname}` });
    await route.fulfill({ response });
  }

  return {
    async goOffline() {
      await context.route(`${BROWSER_APP_URL}/**`, serveAppFile);
      // Chromium's offline mode leaves open WebSockets connected.
      apiProxy.blockConnections();
      await context.setOffline(true);
    },
    async goOnline() {
      apiProxy.allowConnections();
      await context.setOffline(false);
    },
    blockServer: apiProxy.blockConnections,
    unblockServer: apiProxy.allowConnections,
  };
}
