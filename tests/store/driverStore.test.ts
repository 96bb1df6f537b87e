import { clockIn } from '@/actions/clock';
import { addNote } from '@/actions/notes';
import { completeOrder, markOnTruck } from '@/actions/outcomes';
import { SECOND_MS } from '@/lib/time';

import { buildLineItem, buildRoute, buildServerOrder, DRIVER_ID } from '../support/builders';
import { listServerNotes, listStopNumbers, saveNote, signForOrder } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const OPS_KEY = `curbline.driver.${DRIVER_ID}.ops`;
const order = buildServerOrder();

async function startOffline(orders = [order]) {
  const app = await startApp({ orders });
  await app.setPhoneState({ isOnline: false });
  return app;
}

function getLargestRowBytes({ phone }) {
  return Math.max(...[...phone.storage.items.values()].map((value) => value.length));
}

describe('saving', () => {
  test.each([
    ['Clock in', (driver) => clockIn(driver, order.id)],
    ['Complete', (driver) => completeOrder(driver, order.id)],
    ['Mark on truck', (driver) => markOnTruck(driver, [order.id])],
    ['Save note', (driver) => addNote(driver, { id: 'note-1', orderId: order.id, text: 'Gate' })],
  ])('a double tap on %s adds one op', async (_, runAction) => {
    const app = await startOffline();

    await Promise.allSettled([runAction(app.driver), runAction(app.driver)]);

    expect(app.getState().ops).toHaveLength(1);
  });

  test('a signature and its Out are one write, to the queue alone', async () => {
    const app = await startOffline();
    await clockIn(app.driver, order.id);
    const setItem = jest.spyOn(app.phone.storage, 'setItem');

    await signForOrder(app, order.id);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([OPS_KEY]);
  });

  test('a failed write rejects and shows nothing as saved', async () => {
    const app = await startOffline();
    app.phone.storage.failWrites();

    await expect(completeOrder(app.driver, order.id)).rejects.toThrow('Storage write failed');

    expect(listStopNumbers(app)).toEqual(['1001']);
  });

  test('an op whose acknowledgement cannot be stored is applied once', async () => {
    const app = await startOffline();
    await saveNote(app, order.id, 'Side gate');
    app.phone.storage.failWrites();
    await app.setPhoneState({ isOnline: true });

    app.phone.storage.clearFailures();
    await advanceTime(10 * SECOND_MS);

    expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
    expect(app.getState().ops).toEqual([]);
  });

  test('no stored record holds plaintext', async () => {
    const app = await startOffline();
    await saveNote(app, order.id, 'Side gate');

    const values = [...app.phone.storage.items.values()];
    const decodedValues = values.map((value) => Buffer.from(value, 'base64').toString());

    expect([...values, ...decodedValues].join()).not.toMatch(/Sam Rivera|Side gate/);
  });
});

describe('Android’s row limit', () => {
  test('holds a route of 500 stops with 40 items each', async () => {
    const lineItems = Array.from({ length: 40 }, () => buildLineItem());
    const app = await startOffline(buildRoute(...Array(500).fill({ lineItems })));

    await app.restart();

    expect(app.getState().openOrders).toHaveLength(500);
    expect(getLargestRowBytes(app)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  test('makes a full queue refuse more work', async () => {
    const app = await startOffline();
    async function fillQueue() {
      while (getLargestRowBytes(app) < ANDROID_ROW_LIMIT_BYTES) {
        await saveNote(app, order.id, '📦'.repeat(1000));
      }
    }

    await expect(fillQueue()).rejects.toThrow('This phone is holding too much unsent work');
  });
});

describe('unreadable storage', () => {
  test.each([
    ['SecureStore', ({ secureStorage }) => secureStorage.failReads()],
    ['the encryption key', ({ secureStorage }) => secureStorage.failReads(/encryptionKey/)],
    ['AsyncStorage', ({ storage }) => storage.failReads()],
    ['the queue', ({ storage }) => storage.failReads(/ops$/)],
  ])('the queue and its key survive a failed read of %s', async (_, failReads) => {
    const app = await startOffline();
    await saveNote(app, order.id, 'Side gate');
    failReads(app.phone);
    await app.restart();

    app.phone.secureStorage.clearFailures();
    app.phone.storage.clearFailures();
    await app.restart();
    await app.setPhoneState({ isOnline: true });

    expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
  });

  test('a corrupt queue is reported and left unchanged', async () => {
    const app = await startApp({ orders: [order] });
    app.phone.storage.items.set(OPS_KEY, 'corrupt');

    await app.restart();

    expect(app.getSessionState()).toEqual({ status: 'storageError', isQueueCorrupt: true });
    expect(app.phone.storage.items.get(OPS_KEY)).toBe('corrupt');
  });

  test('a corrupt route is fetched again in full', async () => {
    const app = await startApp({ orders: [order] });
    app.phone.storage.items.set(`curbline.driver.${DRIVER_ID}.route.orders.0`, 'corrupt');

    await app.restart();

    expect(listStopNumbers(app)).toEqual(['1001']);
  });

  test('a pull that could not be stored is repeated after a restart', async () => {
    const app = await startApp();
    app.phone.storage.failWrites(/route\.orders/);
    app.server.addOrders(order);
    await flushPromises();

    app.phone.storage.clearFailures();
    await app.restart();

    expect(listStopNumbers(app)).toEqual(['1001']);
  });
});
