import * as fc from 'fast-check';

import { clockIn, clockOut } from '@/actions/clock';
import { sendCustomerMessage } from '@/actions/customerContact';
import { completeOrder, markOnTruck, markUndeliverable, removeFromRoute } from '@/actions/outcomes';
import { RuleError } from '@/lib/errors';
import { isRejectedOp } from '@/lib/ops';
import { hasOpenStatus } from '@/lib/orders';
import { MINUTE_MS } from '@/lib/time';

import { buildRoute, DRIVER_ID, OTHER_DRIVER_ID, START_TIME } from '../support/builders';
import { listStopNumbers, saveNote, savePhoto, signForOrder } from '../support/driverWork';
import { advanceTime, startApp } from '../support/testApp';

const PARAMETERS = { seed: 1, numRuns: 60 };
/** Longer than the longest backoff. */
const RECOVERY_TIME_MS = 6 * MINUTE_MS;

const orders = buildRoute({}, {}, {}, {});

async function waitForMicrotasks(count) {
  for (let index = 0; index < count; index += 1) await Promise.resolve();
}

const STEPS = {
  note: (app, orderId) => saveNote(app, orderId),
  photo: savePhoto,
  signature: (app, orderId) => signForOrder(app, orderId),
  clockIn: (app, orderId) => clockIn(app.driver, orderId),
  clockOut: (app, orderId) => clockOut(app.driver, orderId),
  markOnTruck: (app, orderId) => markOnTruck(app.driver, [orderId]),
  email: (app, orderId) => sendCustomerMessage(app.driver, orderId, 'Email'),
  complete: (app, orderId) => completeOrder(app.driver, orderId),
  undeliverable: (app, orderId) => markUndeliverable(app.driver, orderId, 'Refused', ''),
  remove: (app, orderId) => removeFromRoute(app.driver, orderId),

  assign: (app, orderId) => app.server.assignOrder(orderId, DRIVER_ID),
  reassign: (app, orderId) => app.server.assignOrder(orderId, OTHER_DRIVER_ID),
  reopen(app, orderId) {
    app.server.reopenOrder(orderId);
    app.server.assignOrder(orderId, DRIVER_ID);
  },

  loseOpRequest: (app) => app.server.setModeOnce('lostRequest', 'POST /ops'),
  loseOpResponse: (app) => app.server.setModeOnce('lostResponse', 'POST /ops'),
  loseUploadResponse: (app) => app.server.setModeOnce('lostResponse', 'POST /media'),
  delayOpResponse: (app) => app.server.setModeOnce('slow', 'POST /ops'),
  delayPullResponse: (app) => app.server.setModeOnce('slow', 'GET /orders'),
  expireToken: (app) => app.server.expireAccessTokens(),
  toggleNetwork: (app) => app.phone.setState(({ isOnline }) => ({ isOnline: !isOnline })),
  wait: (_app, _orderId, amount) => advanceTime(amount * 100),
  async restart(app, _orderId, amount) {
    // This varies the point at which the unfinished requests and writes are interrupted.
    await waitForMicrotasks(amount);
    await app.restart();
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    orderIndex: fc.nat(orders.length - 1),
    amount: fc.nat(100),
  }),
  { maxLength: 60, size: 'max' },
);

/** Runs `steps`, lets the app recover, and returns the id of every op that it showed as saved. */
async function runSteps(steps) {
  jest.setSystemTime(new Date(START_TIME));
  const app = await startApp({ orders });
  const savedOpIds = new Set();
  const recordOps = ({ ops }) => ops.forEach((op) => savedOpIds.add(op.id));

  for (const { name, orderIndex, amount } of steps) {
    app.driver.store.subscribe(recordOps);
    try {
      await STEPS[name](app, orders[orderIndex].id, amount);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
    }
  }
  app.server.setMode('online');
  await app.setPhoneState({ isOnline: true });
  await advanceTime(RECOVERY_TIME_MS);
  app.kill();
  return { app, savedOpIds };
}

test('each saved op is applied exactly once or is shown as rejected', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { app, savedOpIds } = await runSteps(steps);

    const settledOps = [...app.server.appliedOps, ...app.getState().ops.filter(isRejectedOp)];
    const settledIds = settledOps.map((op) => op.id).filter((id) => savedOpIds.has(id));
    expect(settledIds.sort()).toEqual([...savedOpIds].sort());
  });

  await fc.assert(property, PARAMETERS);
});

test('the route ends up equal to the server’s', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { app } = await runSteps(steps);

    const serverStops = orders
      .map(({ id }) => app.server.getOrder(id))
      .filter((order) => order.assignedDriverId === DRIVER_ID && hasOpenStatus(order));
    expect(listStopNumbers(app)).toEqual(serverStops.map((order) => order.orderNumber));
  });

  await fc.assert(property, PARAMETERS);
});
