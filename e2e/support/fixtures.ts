import { test as baseTest, expect } from '@playwright/test';

import { createDispatchClient, type DispatchClient } from '../../dev/stack/dispatchClient';
import type { TenantFields } from '../../dev/stack/serverCli';
import { startTcpProxy, type TcpProxy } from '../../dev/stack/tcpProxy';
import { runWithCleanup } from '../../scripts/support/cleanup';
import { createTestDriver, createTestTenant, type TestDriver, type TestTenant } from './accounts';
import { buildLaunchOptions } from './browser';
import type { TestEnvironment } from './globalSetup';
import { createCustomerInbox, type CustomerInbox } from './inbox';
import { createNetworkControls, type NetworkControls } from './network';

interface WorkerFixtures {
  environment: TestEnvironment;
  apiProxy: TcpProxy;
}

/** Each test has its own tenant, so tests run in parallel on one database. */
interface TestFixtures {
  /** Set it with `test.use`. */
  tenantOverrides: Partial<TenantFields>;
  tenant: TestTenant;
  dispatch: DispatchClient;
  driver: TestDriver;
  inbox: CustomerInbox;
  network: NetworkControls;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  environment: [({}, use) => use(JSON.parse(process.env.E2E_ENVIRONMENT!)), { scope: 'worker' }],
  apiProxy: [
    ({ environment }, use) =>
      runWithCleanup(async (cleanup) =>
        use(await startTcpProxy(cleanup, environment.driverApiPort)),
      ),
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ environment, apiProxy }, use) => use(buildLaunchOptions(environment.appPort, apiProxy.port)),
    { scope: 'worker' },
  ],

  tenantOverrides: [{}, { option: true }],
  tenant: async ({ environment, tenantOverrides }, use) => {
    await use(await createTestTenant(environment.databaseUrl, tenantOverrides));
  },
  dispatch: async ({ environment, tenant }, use) => {
    await use(createDispatchClient(environment.dispatchApiUrl, tenant.apiKey));
  },
  driver: async ({ dispatch }, use) => {
    await use(await createTestDriver(dispatch));
  },
  inbox: async ({ environment, tenant, dispatch }, use) => {
    await use(createCustomerInbox(environment.inboxUrl, tenant.email, dispatch));
  },
  network: async ({ context, apiProxy, environment }, use) => {
    await use(createNetworkControls(context, apiProxy, environment.appPort));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    apiProxy.allowConnections();
  },
  page: async ({ page }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
