import { sendCustomerMessage } from '@/actions/customerContact';
import { completeOrder } from '@/actions/outcomes';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

import { buildServerOrder } from '../support/builders';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const order = buildServerOrder();

async function startWithQueuedMessage(channel) {
  const app = await startApp({ orders: [order] });
  await app.setPhoneState({ isOnline: false });
  await sendCustomerMessage(app.driver, order.id, channel);
  return app;
}

test('a second text is blocked with the time remaining, offline and after a restart', async () => {
  const app = await startWithQueuedMessage('Sms');
  await advanceTime(5 * MINUTE_MS);
  await app.restart();

  const secondText = sendCustomerMessage(app.driver, order.id, 'Sms');

  await expect(secondText).rejects.toThrow('You can text again in 10 min');
});

test('the time remaining is at most 15 minutes when the server’s clock is ahead', async () => {
  const app = await startApp({ orders: [{ ...order, smsAvailableAt: '2026-03-10T10:15:02Z' }] });

  const text = sendCustomerMessage(app.driver, order.id, 'Sms');

  await expect(text).rejects.toThrow('You can text again in 15 min');
});

test('a text that is unsent for 15 minutes is cancelled', async () => {
  const app = await startWithQueuedMessage('Sms');

  await advanceTime(15 * MINUTE_MS);
  await app.setPhoneState({ isOnline: true });

  expect(app.server.appliedOps).toEqual([]);
  expect(app.getState().orders[order.id].messages).toMatchObject([{ error: 'expired' }]);
});

test('a text is not sent after its order is complete', async () => {
  const app = await startWithQueuedMessage('Sms');

  await completeOrder(app.driver, order.id);
  await app.setPhoneState({ isOnline: true });

  expect(app.server.appliedOps.map((op) => op.kind)).toEqual(['outcome']);
});

test('a cancelled text shows the server’s status if the server had received it', async () => {
  const app = await startApp({ orders: [order] });
  app.server.setMode('lostResponse');
  await sendCustomerMessage(app.driver, order.id, 'Sms');
  await advanceTime(15 * MINUTE_MS);

  app.server.setMode('online');
  await app.driver.sync.pullOrders();

  expect(app.getState().orders[order.id].messages).toMatchObject([{ status: 'Queued' }]);
});

test('an email is still sent hours later', async () => {
  const app = await startWithQueuedMessage('Email');
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);

  await app.setPhoneState({ isOnline: true });
  await flushPromises();

  expect(app.server.getOrder(order.id).messages).toMatchObject([{ channel: 'Email' }]);
});
