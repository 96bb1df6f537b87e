import { clockIn } from '@/actions/clock';
import { completeOrder } from '@/actions/outcomes';
import { discardOp } from '@/actions/syncQueue';
import { MINUTE_MS } from '@/lib/time';
import { selectClockedInOrder, selectFailedOpCount } from '@/store/selectors';

import { buildRoute } from '../support/builders';
import { saveNote, savePhoto } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, {});
const [order, otherOrder] = orders;

describe('when dispatch removes the order that is clocked in', () => {
  async function startAndRemoveOrder({ rejectionCount = 0 } = {}) {
    const app = await startApp({ orders });
    await clockIn(app.driver, order.id);
    await saveNote(app, order.id, 'Side gate');
    for (let index = 0; index < rejectionCount; index += 1) {
      app.server.setModeOnce('refusing', 'POST /ops');
    }
    app.server.unassignOrder(order.id);
    await flushPromises();
    return app;
  }

  test('the server gets one Out, also after a restart', async () => {
    const app = await startAndRemoveOrder();

    await app.restart();
    await advanceTime(2 * MINUTE_MS);

    const { clockEvents } = app.server.getOrder(order.id);
    expect(clockEvents.map((event) => event.type)).toEqual(['In', 'Out']);
  });

  test('its notes stay visible', async () => {
    const app = await startAndRemoveOrder();

    expect(app.getState().orders[order.id].notes).toMatchObject([{ text: 'Side gate' }]);
  });

  test('another order can be clocked in', async () => {
    const app = await startAndRemoveOrder();

    await clockIn(app.driver, otherOrder.id);

    expect(selectClockedInOrder(app.getState()).id).toBe(otherOrder.id);
  });

  test('an Out that the server rejects is not queued again', async () => {
    const app = await startAndRemoveOrder({ rejectionCount: 5 });

    await advanceTime(2 * MINUTE_MS);

    expect(selectFailedOpCount(app.getState())).toBe(1);
  });

  test('an Out that the driver discards is not queued again', async () => {
    const app = await startAndRemoveOrder({ rejectionCount: 5 });

    await discardOp(app.driver, app.getState().ops.at(-1).id);
    await advanceTime(2 * MINUTE_MS);

    expect(selectFailedOpCount(app.getState())).toBe(0);
  });
});

describe('a finished order', () => {
  async function completeOrderAndRestartAt(timestamp, { isOnline = true } = {}) {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline });
    await savePhoto(app, order.id);
    await completeOrder(app.driver, order.id);
    await flushPromises();
    jest.setSystemTime(new Date(timestamp));
    await app.restart();
    return app;
  }

  test('stays until midnight', async () => {
    const app = await completeOrderAndRestartAt('2026-03-10T23:59:00Z');

    expect(app.getState().closedOrders).toMatchObject([{ id: order.id }]);
  });

  test('is deleted with its files after midnight', async () => {
    const app = await completeOrderAndRestartAt('2026-03-11T00:01:00Z');

    expect(Object.keys(app.getState().orders)).toEqual([otherOrder.id]);
    expect(app.phone.mediaFiles.storedFiles.size).toBe(0);
  });

  test('stays after midnight until its work is sent', async () => {
    const app = await completeOrderAndRestartAt('2026-03-13T08:00:00Z', { isOnline: false });

    await app.setPhoneState({ isOnline: true });

    expect(app.server.appliedOps.map((op) => op.kind)).toEqual(['photo', 'outcome']);
  });
});
