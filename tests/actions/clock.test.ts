import { clockIn, clockOut } from '@/actions/clock';
import { completeOrder, markUndeliverable, removeFromRoute } from '@/actions/outcomes';
import { goOffClock } from '@/actions/shift';

import { buildRoute } from '../support/builders';
import { signForOrder } from '../support/driverWork';
import { flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, {});
const [order, otherOrder] = orders;

test.each([
  ['Clock out', 'Manual', (app) => clockOut(app.driver, order.id)],
  ['clocking into another order', 'Manual', (app) => clockIn(app.driver, otherOrder.id)],
  ['a signature', 'Signature', (app) => signForOrder(app, order.id)],
  ['Complete', 'Manual', (app) => completeOrder(app.driver, order.id)],
  ['Unable to deliver', 'Manual', (app) => markUndeliverable(app.driver, order.id, 'Refused', '')],
  ['Remove from route', 'Manual', (app) => removeFromRoute(app.driver, order.id)],
  ['going off the clock', 'Manual', (app) => goOffClock(app.driver)],
])('%s writes one Out with source %s', async (_, source, runAction) => {
  const app = await startApp({ orders });
  await clockIn(app.driver, order.id);

  await runAction(app);
  await flushPromises();

  const [clockInEvent, ...laterEvents] = app.server.getOrder(order.id).clockEvents;
  expect(laterEvents).toMatchObject([{ type: 'Out', source, clockInId: clockInEvent.id }]);
});

test('Clock out requires an open In', async () => {
  const app = await startApp({ orders });

  await expect(clockOut(app.driver, order.id)).rejects.toThrow('You’re not clocked in');
});
