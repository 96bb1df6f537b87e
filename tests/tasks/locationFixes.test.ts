import { navigateToStops } from '@/actions/navigation';
import { goOnClock, stopSharing } from '@/actions/shift';
import { SECOND_MS } from '@/lib/time';
import { selectPendingOpCount } from '@/store/selectors';
import { handleLocationFixes } from '@/tasks/locationFixes';

import { buildAddress, buildPing, buildServerOrder, DRIVER_ID } from '../support/builders';
import { savePhoto } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const order = buildServerOrder();

async function startSharing() {
  const app = await startApp({ orders: [order] });
  await goOnClock(app.driver);
  await flushPromises();
  return app;
}

async function emitFix(app, overrides = {}) {
  await handleLocationFixes(app.services, [buildPing(overrides)]);
}

describe('behind the navigation app, with no timers and no socket, a fix', () => {
  async function suspendApp(app) {
    await app.setPhoneState({ isForeground: false });
    app.pushGateway.setReachable(false);
    jest.clearAllTimers();
    // While a phone sleeps, `Date.now` advances and `performance.now` does not.
    jest.setSystemTime(Date.now() + 30 * SECOND_MS);
  }

  test('uploads a queued photo', async () => {
    const app = await startSharing();
    app.server.setModeOnce('offline', 'POST /media');
    await savePhoto(app, order.id);
    await suspendApp(app);
    expect(app.server.getOrder(order.id).photos).toHaveLength(0);

    await emitFix(app);

    expect(app.server.getOrder(order.id).photos).toHaveLength(1);
  });

  test('notifies an assignment', async () => {
    const app = await startSharing();
    await suspendApp(app);
    app.server.addOrders(buildServerOrder({ sequence: 2 }));

    await emitFix(app);

    expect(app.phone.getState().notifications.at(-1).title).toBe('New order assigned');
  });

  test('notifies a changed destination', async () => {
    const app = await startSharing();
    await navigateToStops(app.driver, [order.id]);
    await suspendApp(app);
    app.server.updateOrder(order.id, { address: buildAddress({ line1: '9 Oak St' }) });

    await emitFix(app);

    const { title } = app.phone.getState().notifications.at(-1);
    expect(title).toBe('The address you’re driving to changed');
  });

  test('restores a sharing notification that was dismissed', async () => {
    const app = await startSharing();
    await suspendApp(app);
    app.phone.setState({ notifications: [] });

    await emitFix(app);

    expect(app.phone.getState().notifications).toMatchObject([{ category: 'sharing' }]);
  });
});

test('pings upload at most every 10 s', async () => {
  const app = await startSharing();

  for (const lat of [45.5, 45.6, 45.7]) {
    await emitFix(app, { lat });
    await advanceTime(4 * SECOND_MS);
  }

  const requests = app.server.listRequests('POST /location');
  expect(requests.map(({ body }) => body.pings.length)).toEqual([1, 2]);
});

test('a buffered ping is not counted as pending', async () => {
  const app = await startSharing();
  await app.setPhoneState({ isOnline: false });

  await emitFix(app);

  expect(selectPendingOpCount(app.getState())).toBe(0);
});

test('a buffered ping uploads after sharing stops and the app restarts', async () => {
  const app = await startSharing();
  await app.setPhoneState({ isOnline: false });
  await emitFix(app);
  await stopSharing(app.driver);
  await app.restart();

  await app.setPhoneState({ isOnline: true });
  await advanceTime(SECOND_MS);

  expect(app.server.getAccount(DRIVER_ID).pings).toHaveLength(1);
});
