import { clockIn } from '@/actions/clock';
import { goOnClock } from '@/actions/shift';
import { logOut } from '@/actions/signOut';
import { SECOND_MS } from '@/lib/time';

import { buildServerOrder, DRIVER_ID, OTHER_USER } from '../support/builders';
import { listServerNotes, saveNote } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const order = buildServerOrder();

async function logOutOffline(app) {
  await app.setPhoneState({ isOnline: false });
  await logOut(app.services);
  await flushPromises();
}

async function startLoggedOutWithTwoOps() {
  const app = await startApp({ orders: [order] });
  await app.setPhoneState({ isOnline: false });
  await saveNote(app, order.id, 'First');
  await saveNote(app, order.id, 'Second');
  await logOut(app.services);
  await app.setPhoneState({ isOnline: true });
  return app;
}

test('another driver neither sees nor sends the unsent ops', async () => {
  const app = await startLoggedOutWithTwoOps();

  await app.signIn(OTHER_USER);

  expect(app.getState().ops).toEqual([]);
  expect(app.getState().orders).toEqual({});
  expect(app.server.listRequests('POST /ops')).toEqual([]);
});

test('the unsent ops are sent when their driver signs in after another one', async () => {
  const app = await startLoggedOutWithTwoOps();
  await app.signIn(OTHER_USER);
  await logOut(app.services);

  await app.signIn();

  expect(listServerNotes(app, order.id)).toEqual(['First', 'Second']);
});

test('logging out sends the Out of the order that is clocked in', async () => {
  const app = await startApp({ orders: [order] });
  await clockIn(app.driver, order.id);

  await logOut(app.services);

  expect(app.server.getOrder(order.id).clockEvents).toMatchObject([
    { type: 'In' },
    { type: 'Out' },
  ]);
});

test('logging out waits at most 3 s for a server that does not answer', async () => {
  const app = await startApp({ orders: [order] });
  app.server.setMode('lostRequest');
  await saveNote(app, order.id);

  void logOut(app.services);
  await advanceTime(3 * SECOND_MS);

  expect(app.getSessionState().status).toBe('signedOut');
});

test('a response that arrives after the logout is not stored', async () => {
  const app = await startApp();
  const releaseResponses = app.server.holdResponses('GET /orders');
  app.server.addOrders(order);
  await flushPromises();
  await logOutOffline(app);
  const storedItems = new Map(app.phone.storage.items);

  releaseResponses();
  await flushPromises();

  expect(app.phone.storage.items).toEqual(storedItems);
});

describe('logging out offline', () => {
  test('stops location updates', async () => {
    const app = await startApp();
    await goOnClock(app.driver);

    await logOutOffline(app);

    expect(app.phone.getState().isTrackingLocation).toBe(false);
  });

  test('lasts across a restart', async () => {
    const app = await startApp();
    await logOutOffline(app);

    await app.restart();

    expect(app.getSessionState().status).toBe('signedOut');
  });

  test('ends the shift on the server after a reconnect', async () => {
    const app = await startApp();
    await goOnClock(app.driver);
    await flushPromises();
    await logOutOffline(app);

    await app.setPhoneState({ isOnline: true });

    expect(app.server.getAccount(DRIVER_ID).shift).toEqual({ onClock: false, sharing: false });
  });

  test('sends the logout request before the next sign-in', async () => {
    const app = await startApp();
    await logOutOffline(app);
    app.server.setModeOnce('offline', 'POST /auth/logout');
    await app.setPhoneState({ isOnline: true });
    const requestCount = app.server.listRequests().length;

    await app.signIn();

    const requests = app.server.listRequests().slice(requestCount, requestCount + 2);
    expect(requests.map(({ route }) => route)).toEqual(['POST /auth/logout', 'POST /auth/login']);
  });
});
