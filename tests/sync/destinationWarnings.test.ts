import { clockIn } from '@/actions/clock';
import { navigateToStops } from '@/actions/navigation';

import { buildAddress, buildRoute, buildServerOrder } from '../support/builders';
import { flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, { customerName: 'Priya Nair' });
const [order, nextOrder] = orders;
const NEW_ADDRESS = buildAddress({ line1: '9 Oak St', lat: 45.6, lng: -122.7 });

async function startNavigating(orderIds = [order.id]) {
  const app = await startApp({ orders, phone: { os: 'android', installedApps: ['googleMaps'] } });
  await navigateToStops(app.driver, orderIds);
  await app.setPhoneState({ isForeground: false });
  return app;
}

async function listNotifications(app) {
  await flushPromises();
  return app.phone.getState().notifications;
}

test('a removal of the destination names the next stop', async () => {
  const app = await startNavigating();

  app.server.unassignOrder(order.id);

  expect(await listNotifications(app)).toMatchObject([
    {
      title: 'The stop you’re driving to was removed',
      body: 'Dispatch removed Sam Rivera (#1001). Next stop: Priya Nair, 120 Main St, Portland.',
    },
  ]);
});

test('a change of the destination names the new address', async () => {
  const app = await startNavigating();

  app.server.updateOrder(order.id, { address: NEW_ADDRESS });

  expect(await listNotifications(app)).toMatchObject([
    {
      title: 'The address you’re driving to changed',
      body: 'Sam Rivera (#1001) is now at 9 Oak St, Portland.',
    },
  ]);
});

test('the notification’s button navigates to the new address', async () => {
  const app = await startNavigating();
  app.server.updateOrder(order.id, { address: NEW_ADDRESS });
  const [{ id }] = await listNotifications(app);

  app.phone.notifications.pressNotification(id, 'navigate');
  await flushPromises();

  expect(app.phone.getState().openedUrls.at(-1)).toBe('google.navigation:q=45.6,-122.7&mode=d');
});

test('a warning is not folded into a summary', async () => {
  const app = await startNavigating();

  app.server.unassignOrder(order.id);
  app.server.addOrders(...[3, 4, 5, 6].map((sequence) => buildServerOrder({ sequence })));

  expect(await listNotifications(app)).toMatchObject([
    { title: 'The stop you’re driving to was removed' },
    { title: 'Your route changed' },
  ]);
});

describe('a change to a later stop of the same hand-off', () => {
  async function startAndChangeSecondStop() {
    const app = await startNavigating([order.id, nextOrder.id]);
    app.server.updateOrder(nextOrder.id, { address: NEW_ADDRESS });
    const [notification] = await listNotifications(app);
    return { app, notification };
  }

  test('is not called the destination', async () => {
    const { notification } = await startAndChangeSecondStop();

    expect(notification).toMatchObject({
      title: 'A stop in your directions changed',
      body: 'Priya Nair (#1002) is now at 9 Oak St, Portland.',
    });
  });

  test('offers directions that keep the earlier stop', async () => {
    const { app, notification } = await startAndChangeSecondStop();

    app.phone.notifications.pressNotification(notification.id, 'navigate');
    await flushPromises();

    const url = app.phone.getState().openedUrls.at(-1);
    expect(url).toMatch(/destination=45.6,-122.7&.*&waypoints=45.515,-122.675$/);
  });
});

test('a change while the navigation app is opening warns', async () => {
  const app = await startApp({ orders });
  jest.spyOn(app.phone.links, 'openUrl').mockImplementation(async () => {
    app.server.updateOrder(order.id, { address: NEW_ADDRESS });
    await flushPromises();
    return true;
  });

  await navigateToStops(app.driver, [order.id]);

  expect(app.getState().marks.destinationWarnings).toMatchObject([{ type: 'addressChanged' }]);
});

test('the destination is remembered across a restart', async () => {
  const app = await startNavigating();
  app.kill();
  app.server.unassignOrder(order.id);

  await app.restart();

  expect(app.getState().marks.destinationWarnings).toMatchObject([{ type: 'removed' }]);
});

test('a stop that the driver has reached does not warn', async () => {
  const app = await startNavigating();
  await clockIn(app.driver, order.id);
  await flushPromises();

  app.server.updateOrder(order.id, { address: NEW_ADDRESS });

  expect(await listNotifications(app)).toEqual([]);
});

test('Clock in is not offered at the destination’s old address', async () => {
  const app = await startNavigating();

  app.server.updateOrder(order.id, { address: NEW_ADDRESS });
  await flushPromises();

  expect(app.getState().marks.arrivalOrderId).toBeNull();
});
