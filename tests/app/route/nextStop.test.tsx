import { screen, within } from '@testing-library/react-native';

import { completeOrder } from '@/actions/outcomes';
import { setStopSkipped } from '@/actions/routeMarks';
import { goOnClock } from '@/actions/shift';
import { handleLocationFixes } from '@/tasks/locationFixes';

import { buildAddress, buildPing, buildRoute } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import { buildThreeStops, getButton, getStop, listStopNames } from './routeScreen';

describe('the Next stop card', () => {
  test('shows the full address, item count and dispatch note', async () => {
    await renderApp({
      orders: buildRoute({
        address: buildAddress({ line2: 'Suite 115' }),
        dispatchNotes: 'Gate code 4417',
      }),
    });

    const card = within(getStop('Sam Rivera'));
    expect(card.getByText('120 Main St, Suite 115')).toBeOnTheScreen();
    expect(card.getByText('Portland, OR 97204')).toBeOnTheScreen();
    expect(card.getByText('#1001 · 2 items')).toBeOnTheScreen();
    expect(card.getByText('Gate code 4417')).toBeOnTheScreen();
  });

  test('shows the distance while the last fix is recent', async () => {
    const { app } = await renderApp({
      orders: buildRoute({}),
      prepare: (app) => goOnClock(app.driver),
    });

    await runInAct(() => handleLocationFixes(app.services, [buildPing({ lat: 45.4975 })]));
    expect(screen.getByText('Next stop · 1.2 mi')).toBeOnTheScreen();

    await runInAct(() => advanceTime(150_000));
    expect(screen.getByText('Next stop')).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    const { app, user } = await renderApp({ orders: buildRoute({}) });

    await user.press(getButton('Call Sam Rivera'));

    expect(app.phone.getState().openedUrls).toEqual(['tel:5035550142']);
  });

  test('says why a customer without a phone number cannot be called', async () => {
    const { user } = await renderApp({
      orders: buildRoute({ customerPhone: null, dialablePhone: null }),
    });

    await user.press(getButton('Call Sam Rivera'));

    expect(screen.getByText('This customer has no phone number')).toBeOnTheScreen();
  });

  test('texts the customer after a confirmation', async () => {
    const [order] = buildRoute({});
    const { app, user } = await renderApp({ orders: [order] });

    await user.press(getButton('Text Sam Rivera'));
    await user.press(getButton('Send text'));

    expect(app.server.getOrder(order.id).messages).toMatchObject([{ channel: 'Sms' }]);
  });

  test('moves to the following stop after an outcome', async () => {
    const orders = buildThreeStops();
    const { app } = await renderApp({ orders });

    await runInAct(() => completeOrder(app.driver, orders[0].id));

    expect(within(getStop('Priya Nair')).getByText('Next stop')).toBeOnTheScreen();
  });
});

describe('Skip for now', () => {
  test('makes the following stop the next one', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getButton('Skip for now'));

    expect(within(getStop('Priya Nair')).getByText('Next stop')).toBeOnTheScreen();
  });

  test('skips one stop on a double tap', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getButton('Skip for now'));
    await user.press(getButton('Skip for now'));

    expect(screen.getAllByText('Skipped')).toHaveLength(1);
  });

  test('keeps the row in its position, marked Skipped', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getButton('Skip for now'));

    expect(listStopNames()).toEqual(['Sam Rivera', 'Priya Nair', 'Tomás Ferreira']);
    expect(getStop('Sam Rivera')).toHaveAccessibleName(/Skipped/);
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  test('can be undone after a restart', async () => {
    const orders = buildThreeStops();
    const { user } = await renderApp({
      orders,
      prepare: (app) => setStopSkipped(app.driver, orders[0].id, true),
    });

    await user.press(getButton('Undo skip for Sam Rivera'));

    expect(within(getStop('Sam Rivera')).getByText('Next stop')).toBeOnTheScreen();
  });
});
