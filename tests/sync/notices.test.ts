import { completeOrder, removeFromRoute } from '@/actions/outcomes';
import { markOrderOpened } from '@/actions/routeMarks';

import { buildAddress, buildLineItem, buildRoute, buildServerOrder } from '../support/builders';
import { flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, { customerName: 'Priya Nair' });
const [order, otherOrder] = orders;

async function listNoticeTitles(app) {
  await flushPromises();
  return app.getState().notices.map((notice) => notice.title);
}

test('the first pull after sign-in notifies nothing', async () => {
  const app = await startApp({ orders });

  expect(await listNoticeTitles(app)).toEqual([]);
});

test('an assignment in the background is a notification with the order id', async () => {
  const app = await startApp();
  await app.setPhoneState({ isForeground: false });

  app.server.addOrders(order);
  await flushPromises();

  expect(app.phone.getState().notifications).toMatchObject([
    {
      id: order.id,
      title: 'New order assigned',
      body: '#1001 · Sam Rivera, 120 Main St, Portland',
    },
  ]);
});

test('an assignment whose push was missed still notifies', async () => {
  const app = await startApp();
  app.kill();
  app.server.addOrders(order);

  await app.restart();

  expect(await listNoticeTitles(app)).toEqual(['New order assigned']);
});

test('a push for an order that is already on the route notifies nothing', async () => {
  const app = await startApp({ orders });

  app.pushGateway.emitMessage({ type: 'assigned', orderId: order.id });

  expect(await listNoticeTitles(app)).toEqual([]);
});

test('a removal by dispatch notifies', async () => {
  const app = await startApp({ orders });

  app.server.unassignOrder(order.id);

  expect(await listNoticeTitles(app)).toEqual(['Removed from your queue']);
});

test('a removal notifies when the order has an unsent outcome', async () => {
  const app = await startApp({ orders });
  app.server.setMode('serverError', 'POST /ops');
  await completeOrder(app.driver, order.id);

  app.server.unassignOrder(order.id);

  expect(await listNoticeTitles(app)).toEqual(['Removed from your queue']);
});

test.each([
  ['removal', removeFromRoute],
  ['completion', completeOrder],
])('the driver’s own %s notifies nothing', async (_, closeOrder) => {
  const app = await startApp({ orders });

  await closeOrder(app.driver, order.id);

  expect(await listNoticeTitles(app)).toEqual([]);
});

test('more than three changes in one pull become one summary', async () => {
  const app = await startApp({ orders });

  app.server.addOrders(...[3, 4, 5].map((sequence) => buildServerOrder({ sequence })));
  app.server.unassignOrder(order.id);
  await flushPromises();

  expect(app.getState().notices).toMatchObject([
    { title: 'Your route changed', body: '3 orders assigned, 1 order removed from your queue' },
  ]);
});

test('a change in relative order notifies once', async () => {
  const app = await startApp({ orders });

  app.server.updateOrder(order.id, { sequence: 2 });
  app.server.updateOrder(otherOrder.id, { sequence: 1 });

  expect(await listNoticeTitles(app)).toEqual(['Route order changed']);
});

test('new sequence numbers in the same relative order notify nothing', async () => {
  const app = await startApp({ orders });

  app.server.updateOrder(otherOrder.id, { sequence: 9 });

  expect(await listNoticeTitles(app)).toEqual([]);
});

describe('change marks', () => {
  test.each([
    [{ address: buildAddress({ line1: '9 Oak St' }) }, 'Updated'],
    [{ lineItems: [buildLineItem({ qty: 3 })] }, 'Updated'],
    [{ dispatchNotes: 'Ring twice' }, 'Updated'],
    [{ status: 'OnTruck' }, undefined],
  ])('the change %j gives the mark %s', async (changes, expectedMark) => {
    const app = await startApp({ orders });

    app.server.updateOrder(order.id, changes);
    await flushPromises();

    expect(app.getState().marks.changeMarks[order.id]).toBe(expectedMark);
  });

  test('New survives a restart', async () => {
    const app = await startApp();
    app.server.addOrders(order);
    await flushPromises();

    await app.restart();

    expect(app.getState().marks.changeMarks).toEqual({ [order.id]: 'New' });
  });

  test('opening the order clears its mark', async () => {
    const app = await startApp();
    app.server.addOrders(order);
    await flushPromises();

    await markOrderOpened(app.driver, order.id);

    expect(app.getState().marks.changeMarks).toEqual({});
  });
});
