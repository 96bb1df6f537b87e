import { signIn } from '@/actions/signIn';
import type { ServerOrder, Tenant, User } from '@/api/types';
import { selectDriver } from '@/store/sessionStore';

import { startAppProcess, type AppProcess } from '../../dev/standIns/appProcess';
import { createFakePhone } from '../../dev/standIns/fakePhone';
import { createFakePushGateway, type FakePushGateway } from '../../dev/standIns/fakePushGateway';
import { createFakeServer, type FakeServer } from '../../dev/standIns/fakeServer';
import { createPhoneHttpAdapter } from '../../dev/standIns/phone/httpAdapter';
import type { PhoneState } from '../../dev/standIns/phone/phoneState';
import { buildTenant, OTHER_USER, PASSWORD, START_TIME, USER } from './builders';

export interface TestAppOptions {
  /** On the server before the app starts. */
  orders?: ServerOrder[];
  /** Who signs in. Null leaves the app signed out. */
  user?: User | null;
  tenant?: Partial<Tenant>;
  phone?: Partial<PhoneState>;
  /** Another app's server, for a test with two phones. */
  server?: FakeServer;
}

export type TestApp = ReturnType<typeof createTestApp>;

const appProcesses: AppProcess[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
});

afterEach(() => {
  appProcesses.splice(0).forEach((appProcess) => appProcess.kill());
});

/** Advances the fake clock, and runs all the work that becomes due. */
export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs all the work that waits for no timer. */
export function flushPromises(): Promise<void> {
  return advanceTime(0);
}

/** Creates a server that has the accounts of USER and OTHER_USER. */
export function createTestServer(tenant?: Partial<Tenant>): FakeServer {
  const server = createFakeServer();
  for (const user of [USER, OTHER_USER]) {
    server.addAccount({ user, tenant: buildTenant(tenant), password: PASSWORD });
  }
  return server;
}

/** Creates the phone and the server, and does not launch the app. */
export function createTestApp(options: Omit<TestAppOptions, 'user'> = {}) {
  const { orders = [], server = createTestServer(options.tenant) } = options;
  const phone = createFakePhone(options.phone);
  const httpAdapter = createPhoneHttpAdapter(phone, server.httpAdapter);
  let appProcess: AppProcess;
  let pushGateway: FakePushGateway;

  function findDriver() {
    return appProcess ? selectDriver(appProcess.services.sessionStore.getState()) : null;
  }

  server.addOrders(...orders);
  server.onPush((driverId, message) => {
    const isRecipient = driverId === findDriver()?.driverId;
    if (isRecipient && phone.getState().isOnline) pushGateway.emitMessage(message);
  });

  const app = {
    phone,
    server,
    get pushGateway() {
      return pushGateway;
    },
    get services() {
      return appProcess.services;
    },
    get driver() {
      const driver = findDriver();
      if (!driver) throw new Error('No driver is signed in');
      return driver;
    },
    getState: () => app.driver.store.getState(),
    getSessionState: () => app.services.sessionStore.getState(),
    launch() {
      pushGateway = createFakePushGateway();
      const apiUrl = 'https://api.example.com';
      appProcess = startAppProcess({ device: phone, apiUrl, httpAdapter, pushGateway });
      appProcesses.push(appProcess);
    },
    kill: () => appProcess.kill(),
    async restart() {
      app.kill();
      app.launch();
      await flushPromises();
    },
    async signIn(user = USER) {
      await signIn(app.services, { usernameOrEmail: user.username, password: PASSWORD });
      await flushPromises();
    },
    async setPhoneState(changes: Partial<PhoneState>) {
      phone.setState(changes);
      await flushPromises();
    },
  };
  return app;
}

/** Launches the app without React, signs in and waits for the first pull. */
export async function startApp({ user = USER, ...options }: TestAppOptions = {}) {
  const app = createTestApp(options);
  app.launch();
  await flushPromises();
  if (user) await app.signIn(user);
  return app;
}
