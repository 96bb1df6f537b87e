import { AppState, Platform } from 'react-native';

import { goOnClock, startSharing, stopSharing } from '@/actions/shift';
import { restoreSession, signIn } from '@/actions/signIn';

import { buildServerOrder, DRIVER_ID, PASSWORD, USER } from '../support/builders';
import { advanceTime, createTestServer, flushPromises } from '../support/testApp';
import { buildLocation } from './nativeMocks/location';
import { buildResponse, emitResponse, notificationState } from './nativeMocks/notifications';
import { keychainState } from './nativeMocks/secureStore';
import { runTask, taskState } from './nativeMocks/taskManager';
import { killRuntime, launchRuntime } from './productionEntry';

async function launchSignedIn() {
  const server = createTestServer();
  const services = launchRuntime(server, 'active');
  await signIn(services, { usernameOrEmail: USER.username, password: PASSWORD });
  await flushPromises();
  const driver = (await restoreSession(services))!;
  return { account: server.getAccount(DRIVER_ID), driver, server, services };
}

async function launchSharing() {
  const app = await launchSignedIn();
  await goOnClock(app.driver);
  await flushPromises();
  const [notificationId] = notificationState.requests.keys();
  return { ...app, notificationId };
}

/** Android sends a button press to the task and to the listener. iOS has only the listener. */
async function pressButton(notificationId, action) {
  const response = buildResponse(notificationId, action);
  const task = runTask('curbline.notificationResponse', response);
  emitResponse(response);
  await task;
  await flushPromises();
}

async function emitFixAfter30Seconds() {
  await advanceTime(30_000);
  await runTask('curbline.location', { locations: [buildLocation()] });
}

function relaunchHeadlessWhileLocked(server) {
  killRuntime();
  keychainState.isLocked = true;
  launchRuntime(server, 'background');
}

describe('acceptance check 10: Stop sharing from another app', () => {
  test('stops the pings and leaves the driver on the clock', async () => {
    const { account, notificationId } = await launchSharing();
    AppState.currentState = 'background';
    await emitFixAfter30Seconds();

    await pressButton(notificationId, 'stopSharing');
    await emitFixAfter30Seconds();

    expect(account.pings).toMatchObject([{ at: '2026-03-10T10:00:30.000Z' }]);
    expect(account.shift).toEqual({ onClock: true, sharing: false });
    expect([...taskState.registrations.keys()]).toEqual(['curbline.sync']);
    expect(notificationState.requests.size).toBe(0);
  });

  test('ignores a fix that the OS had already queued', async () => {
    const { account, driver, notificationId } = await launchSharing();
    await pressButton(notificationId, 'stopSharing');

    const executeTask = taskState.definitions.get('curbline.location');
    await executeTask({ data: { locations: [buildLocation()] } });

    expect(account.pings).toEqual([]);
    expect(driver.store.getState().shift.pings).toEqual([]);
  });

  test('sends one shift change for a duplicate action', async () => {
    const { notificationId, server } = await launchSharing();
    const requestCount = server.listRequests('PUT /shift').length;

    emitResponse(buildResponse(notificationId, 'stopSharing'));
    await pressButton(notificationId, 'stopSharing');

    expect(server.listRequests('PUT /shift').slice(requestCount)).toMatchObject([
      { body: { onClock: true, sharing: false } },
    ]);
  });

  test.each(['stopSharing', 'logOut'])('ignores a stale %s action', async (action) => {
    const { account, driver, notificationId } = await launchSharing();
    await stopSharing(driver);
    await startSharing(driver);

    await pressButton(notificationId, action);
    await emitFixAfter30Seconds();

    expect(account.shift).toEqual({ onClock: true, sharing: true });
    expect(account.pings).toHaveLength(1);
  });

  test('stops location updates offline, and tells the server later', async () => {
    const { account, notificationId, server } = await launchSharing();
    server.setMode('offline');

    await pressButton(notificationId, 'stopSharing');
    expect(taskState.registrations.has('curbline.location')).toBe(false);

    server.setMode('online');
    await runTask('curbline.sync');
    expect(account.shift).toEqual({ onClock: true, sharing: false });
  });

  test('works when the press launches a killed app', async () => {
    const { account, notificationId, server } = await launchSharing();
    const response = buildResponse(notificationId, 'stopSharing');
    killRuntime();

    // iOS keeps the response for the launch. Android starts the runtime to run the task.
    if (Platform.OS === 'ios') emitResponse(response);
    launchRuntime(server, 'background');
    await runTask('curbline.notificationResponse', response);
    await flushPromises();

    expect(account.shift).toEqual({ onClock: true, sharing: false });
  });
});

test('Log out from the notification signs out and leaves no task registered', async () => {
  const { account, notificationId, services } = await launchSharing();

  await pressButton(notificationId, 'logOut');

  expect(services.sessionStore.getState().status).toBe('signedOut');
  expect(account.shift).toEqual({ onClock: false, sharing: false });
  expect(taskState.registrations.size).toBe(0);
});

test('a fix that starts a killed app on a locked phone reaches the server', async () => {
  const { account, server } = await launchSharing();
  relaunchHeadlessWhileLocked(server);

  await runTask('curbline.location', { locations: [buildLocation()] });

  expect(account.pings).toEqual([
    { lat: 45.5, lng: -122.6, accuracyM: 5, at: '2026-03-10T10:00:00.000Z' },
  ]);
});

test('the sync task of a killed app notifies a new assignment', async () => {
  const { server } = await launchSignedIn();
  server.addOrders(buildServerOrder({ id: 'order-1' }));
  relaunchHeadlessWhileLocked(server);

  await runTask('curbline.sync');

  expect([...notificationState.requests.keys()]).toEqual(['order-1']);
});
