import { screen } from '@testing-library/react-native';

import { buildAddress, buildLineItem, buildServerOrder } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { getButton, ORDER_ID, renderOrder } from './renderOrder';

function buildLineItems(count) {
  return Array.from({ length: count }, (_, index) => buildLineItem({ name: `Part ${index + 1}` }));
}

describe('details', () => {
  test('shows the stop, its status, its address and the dispatch note', async () => {
    await renderOrder({
      address: buildAddress({ line2: 'Suite 115' }),
      dispatchNotes: 'Gate code 4417',
    });

    expect(screen.getByRole('heading', { name: 'Sam Rivera' })).toBeOnTheScreen();
    expect(screen.getByText('Stop 1 · #1001')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(screen.getByText('120 Main St, Suite 115')).toBeOnTheScreen();
    expect(screen.getByText('Portland, OR 97204')).toBeOnTheScreen();
    expect(screen.getByText('Gate code 4417')).toBeOnTheScreen();
  });

  test('shows the phone number and email address', async () => {
    await renderOrder();

    expect(screen.getByText('(503) 555-0142')).toBeOnTheScreen();
    expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
  });

  test('says which contact details are missing', async () => {
    await renderOrder({ customerPhone: null, dialablePhone: null, customerEmail: null });

    expect(screen.getByText('No phone number')).toBeOnTheScreen();
    expect(screen.getByText('No email address')).toBeOnTheScreen();
  });

  test('Call dials the customer', async () => {
    const { app, pressButton } = await renderOrder();

    await pressButton('Call');

    expect(app.phone.getState().openedUrls).toEqual(['tel:5035550142']);
  });

  test('Call is disabled with its reason for a number that cannot be dialed', async () => {
    const { pressButton } = await renderOrder({ customerPhone: 'ask Pat', dialablePhone: null });

    await pressButton('Call');

    expect(getButton('Call')).toBeDisabled();
    expect(screen.getByText('This customer’s phone number isn’t valid')).toBeOnTheScreen();
  });
});

describe('items and totals', () => {
  test('shows the quantity, unit price and total of a line', async () => {
    await renderOrder({ lineItems: [buildLineItem({ qty: 2.5, lineTotalCents: 2500 })] });

    expect(screen.getByText('2.5×')).toBeOnTheScreen();
    expect(screen.getByText('Cedar mulch')).toBeOnTheScreen();
    expect(screen.getByText(/\$10\.00 each/)).toBeOnTheScreen();
    expect(screen.getByText('$25.00')).toBeOnTheScreen();
  });

  test('shows no Adjustments when subtotal and tax add up to the total', async () => {
    await renderOrder({ subtotal: 2000, tax: 160, total: 2160 });

    expect(screen.getByText('$21.60')).toBeOnTheScreen();
    expect(screen.queryByText('Adjustments')).toBeNull();
  });

  test('shows the rest of the total as Adjustments', async () => {
    await renderOrder({ subtotal: 2000, tax: 160, total: 1660 });

    expect(screen.getByText('Adjustments')).toBeOnTheScreen();
    expect(screen.getByText('-$5.00')).toBeOnTheScreen();
  });

  test("uses the tenant's currency", async () => {
    await renderOrder({ total: 2160 }, { tenant: { currency: 'JPY', currencyFractionDigits: 0 } });

    expect(screen.getByText('¥2,160')).toBeOnTheScreen();
  });

  test('opens a 500-line order with 8 rows', async () => {
    await renderOrder({ lineItems: buildLineItems(500) });

    expect(screen.getAllByText(/^Part \d+$/)).toHaveLength(8);
    expect(getButton('Show 100 of 492 more')).toBeOnTheScreen();
  });

  test('shows the remaining lines on request', async () => {
    const { pressButton } = await renderOrder({ lineItems: buildLineItems(12) });

    await pressButton('Show 4 more');

    expect(screen.getAllByText(/^Part \d+$/)).toHaveLength(12);
  });
});

describe('address', () => {
  test('Navigate hands over the coordinates', async () => {
    const { app, pressButton } = await renderOrder();

    await pressButton('Navigate');

    expect(app.phone.getState().openedUrls).toEqual([expect.stringContaining('45.515,-122.675')]);
  });

  test('Navigate by address hands over the street instead', async () => {
    const { app, pressButton } = await renderOrder();

    await pressButton('More actions');
    await pressButton('Navigate by address');

    expect(app.phone.getState().openedUrls).toEqual([expect.stringContaining('120%20Main%20St')]);
  });

  test('Copy address copies the full address', async () => {
    const { app, pressButton } = await renderOrder();

    await pressButton('More actions');
    await pressButton('Copy address');

    expect(app.phone.getState().clipboardText).toBe('120 Main St, Portland, OR 97204, US');
  });
});

describe('changes by dispatch', () => {
  test('opening a new order clears its New mark', async () => {
    const { app, user } = await renderApp();
    await runInAct(() => app.server.addOrders(buildServerOrder({ id: ORDER_ID })));
    expect(app.getState().marks.changeMarks).toEqual({ [ORDER_ID]: 'New' });

    await user.press(getButton(/^Stop 1, Sam Rivera/));

    expect(app.getState().marks.changeMarks).toEqual({});
  });

  test('an update to the open order shows a banner in place of the Updated mark', async () => {
    const { app } = await renderOrder();

    await runInAct(() => app.server.updateOrder(ORDER_ID, { dispatchNotes: 'Use the dock' }));

    expect(screen.getByText('Dispatch updated this order')).toBeOnTheScreen();
    expect(app.getState().marks.changeMarks).toEqual({});
  });
});

describe('an order that is not on the phone', () => {
  test.each(['/order/1', '/order/1/photo', '/order/1/signature', '/order/constructor'])(
    '%s says so',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('This order isn’t on your phone')).toBeOnTheScreen();
    },
  );

  test('leads back to Route', async () => {
    const { user } = await renderApp({ url: '/order/1' });

    await user.press(getButton('Back to Route'));

    expect(screen).toHavePathname('/');
  });
});
