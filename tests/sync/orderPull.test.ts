import { completeOrder, markOnTruck, removeFromRoute } from '@/actions/outcomes';
import { SECOND_MS } from '@/lib/time';
import { selectSyncStatus } from '@/store/selectors';

import { buildRoute, buildServerOrder, DRIVER_ID, OTHER_DRIVER_ID } from '../support/builders';
import { listStopNumbers, saveNote } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, {});
const [order, otherOrder] = orders;

function countPulls(app) {
  return app.server.listRequests('GET /orders').length;
}

test('a pull asks only for the changes after the stored revision', async () => {
  const app = await startApp({ orders });

  await app.restart();

  expect(app.server.listRequests('GET /orders').at(-1).params).toEqual({ since: 2 });
});

test('an order that a pull does not change keeps its object identity', async () => {
  const app = await startApp({ orders });
  const unchangedOrder = app.getState().orders[otherOrder.id];

  app.server.updateOrder(order.id, { dispatchNotes: 'Ring twice' });
  await flushPromises();

  expect(app.getState().orders[otherOrder.id]).toBe(unchangedOrder);
});

test('a pull does not undo an unsent outcome', async () => {
  const app = await startApp({ orders });
  app.server.setMode('serverError', 'POST /ops');
  await completeOrder(app.driver, order.id);

  app.server.updateOrder(order.id, { dispatchNotes: 'Ring twice' });
  await flushPromises();

  expect(app.getState().orders[order.id]).toMatchObject({
    status: 'Complete',
    dispatchNotes: 'Ring twice',
  });
});

test('a note that is both queued and pulled is shown once', async () => {
  const app = await startApp({ orders });
  app.server.setModeOnce('lostResponse', 'POST /ops');

  await saveNote(app, order.id);

  expect(app.getState().orders[order.id].notes).toHaveLength(1);
});

test('a pull that began before an op was acknowledged does not undo the op', async () => {
  const app = await startApp({ orders });
  const releaseResponses = app.server.holdResponses('GET /orders');
  const stalePull = app.driver.sync.pullOrders();
  await flushPromises();
  await markOnTruck(app.driver, [order.id]);
  await flushPromises();

  app.server.setMode('offline');
  releaseResponses();
  await stalePull;

  expect(app.getState().orders[order.id].status).toBe('OnTruck');
});

test('an acknowledged op leaves the queue once a pull includes it', async () => {
  const app = await startApp({ orders });

  await saveNote(app, order.id);

  expect(app.getState().ops).toEqual([]);
});

test('an order that the driver removed returns when dispatch assigns it again', async () => {
  const app = await startApp({ orders });
  await removeFromRoute(app.driver, order.id);
  await flushPromises();

  app.server.reopenOrder(order.id);
  app.server.assignOrder(order.id, DRIVER_ID);
  await flushPromises();

  expect(listStopNumbers(app)).toEqual(['1001', '1002']);
});

test('an offline removal leaves the order with the driver who has it by then', async () => {
  const app = await startApp({ orders });
  await app.setPhoneState({ isOnline: false });
  await removeFromRoute(app.driver, order.id);

  app.server.assignOrder(order.id, OTHER_DRIVER_ID);
  await app.setPhoneState({ isOnline: true });

  expect(app.server.getOrder(order.id).assignedDriverId).toBe(OTHER_DRIVER_ID);
  expect(selectSyncStatus(app.getState())).toBe('synced');
});

test('several pushes during a pull cause exactly one more', async () => {
  const app = await startApp({ orders });
  const releaseResponses = app.server.holdResponses('GET /orders');
  app.pushGateway.emitMessage({ type: 'routeChanged' });
  await flushPromises();
  const pullCount = countPulls(app);

  app.pushGateway.emitMessage({ type: 'routeChanged' });
  app.pushGateway.emitMessage({ type: 'routeChanged' });
  releaseResponses();
  await flushPromises();

  expect(countPulls(app) - pullCount).toBe(1);
});

test('ops that are sent together cause one pull', async () => {
  const app = await startApp({ orders });
  const pullCount = countPulls(app);

  await markOnTruck(app.driver, [order.id, otherOrder.id]);
  await flushPromises();

  expect(countPulls(app) - pullCount).toBe(1);
});

test('a change by dispatch arrives within 1 s while a slow op is in flight', async () => {
  const app = await startApp({ orders });
  app.server.setMode('slow', 'POST /ops');
  await saveNote(app, order.id);

  app.server.updateOrder(order.id, { sequence: 3 });
  await advanceTime(SECOND_MS);

  expect(listStopNumbers(app)).toEqual(['1002', '1001']);
});

test('a heartbeat causes no pull', async () => {
  const app = await startApp({ orders });

  app.pushGateway.emitMessage({ type: 'heartbeat' });
  await advanceTime(120 * SECOND_MS);

  expect(countPulls(app)).toBe(1);
});

describe('while the socket is down', () => {
  async function startWithMissedAssignment() {
    const app = await startApp();
    app.pushGateway.setReachable(false);
    app.server.addOrders(buildServerOrder());
    return app;
  }

  test('the route is pulled every 60 s', async () => {
    const app = await startWithMissedAssignment();

    await advanceTime(60 * SECOND_MS);

    expect(listStopNumbers(app)).toEqual(['1001']);
  });

  test('entering the foreground pulls the route', async () => {
    const app = await startWithMissedAssignment();

    await app.setPhoneState({ isForeground: false });
    await app.setPhoneState({ isForeground: true });

    expect(listStopNumbers(app)).toEqual(['1001']);
  });

  test('a restored socket pulls the route', async () => {
    const app = await startWithMissedAssignment();

    app.pushGateway.setReachable(true);
    await flushPromises();

    expect(listStopNumbers(app)).toEqual(['1001']);
  });
});

test('a failed pull is retried after 2 s', async () => {
  const app = await startApp();
  app.server.setModeOnce('serverError', 'GET /orders');

  app.server.addOrders(order);
  await advanceTime(2 * SECOND_MS);

  expect(listStopNumbers(app)).toEqual(['1001']);
});

test('the page of a captive portal does not empty the route', async () => {
  const app = await startApp({ orders });
  app.server.setMode('captivePortal');

  await app.restart();

  expect(listStopNumbers(app)).toEqual(['1001', '1002']);
});
