import { screen, within, type UserEventInstance } from '@testing-library/react-native';

import { completeOrder } from '@/actions/outcomes';

import { buildRoute, buildServerOrder } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { buildThreeStops, getButton, getFilterTab, getStop, listStopNames } from './routeScreen';

async function searchStops(user: UserEventInstance, query: string) {
  await user.press(getButton('Search'));
  await user.paste(screen.getByLabelText('Search stops'), query);
}

describe('the filter', () => {
  test('counts the stops in each segment', async () => {
    await renderApp({ orders: buildThreeStops() });

    expect(getFilterTab('All')).toHaveAccessibleName('All, 3');
    expect(getFilterTab('Ready')).toHaveAccessibleName('Ready, 2');
    expect(getFilterTab('On Truck')).toHaveAccessibleName('On Truck, 1');
  });

  test.each([
    ['Ready', ['Priya Nair', 'Tomás Ferreira']],
    ['On Truck', ['Sam Rivera']],
  ])('%s lists only its stops', async (label, expectedNames) => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getFilterTab(label));

    expect(listStopNames()).toEqual(expectedNames);
  });

  test('does not label a later stop Next stop', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getFilterTab('Ready'));

    expect(within(getStop('Priya Nair')).getByText('Next ready')).toBeOnTheScreen();
  });

  test('offers Show all when it is empty', async () => {
    const { user } = await renderApp({ orders: buildRoute({}) });
    await user.press(getFilterTab('On Truck'));
    expect(screen.getByText('No orders in this filter')).toBeOnTheScreen();

    await user.press(getButton('Show all'));

    expect(listStopNames()).toEqual(['Sam Rivera']);
  });

  test('returns to All when the driver finishes its last stop', async () => {
    const orders = buildThreeStops();
    const { app, user } = await renderApp({ orders });
    await user.press(getFilterTab('On Truck'));

    await runInAct(() => completeOrder(app.driver, orders[0].id));

    expect(getFilterTab('All')).toBeSelected();
  });
});

describe('Mark all on truck', () => {
  async function openConfirmation() {
    const { app, user } = await renderApp({ orders: buildThreeStops() });
    await user.press(getFilterTab('Ready'));
    await user.press(getButton('Mark all on truck'));
    return { app, user };
  }

  test('marks every Ready stop', async () => {
    const { user } = await openConfirmation();

    await user.press(getButton('Mark on truck'));

    expect(getFilterTab('On Truck')).toHaveAccessibleName('On Truck, 3');
  });

  test('leaves out an order assigned during the confirmation', async () => {
    const { app, user } = await openConfirmation();
    await runInAct(() => app.server.addOrders(buildServerOrder({ sequence: 4 })));

    await user.press(getButton('Mark on truck'));

    expect(getFilterTab('Ready')).toHaveAccessibleName('Ready, 1');
  });
});

describe('search', () => {
  test.each(['TOMAS', 'depot sq', '#1003'])('finds a stop by "%s"', async (query) => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await searchStops(user, query);

    expect(listStopNames()).toEqual(['Tomás Ferreira']);
  });

  test('does not label its first result as next', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await searchStops(user, 'priya');

    expect(screen.queryByText(/^Next/)).toBeNull();
  });

  test('says when nothing matches', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });

    await searchStops(user, 'zebra');

    expect(screen.getByText('No stops match')).toBeOnTheScreen();
  });

  test('finds a finished order', async () => {
    const orders = buildThreeStops();
    const { user } = await renderApp({
      orders,
      prepare: (app) => completeOrder(app.driver, orders[0].id),
    });

    await searchStops(user, 'rivera');

    expect(getButton(/^Sam Rivera, order 1001/)).toBeOnTheScreen();
  });

  test('restores the route when it is closed', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });
    await searchStops(user, 'priya');

    await user.press(getButton('Close search'));

    expect(listStopNames()).toEqual(['Sam Rivera', 'Priya Nair', 'Tomás Ferreira']);
  });

  test('closes after an outcome, so that the next stop is in view', async () => {
    const orders = buildThreeStops();
    const { app, user } = await renderApp({ orders });
    await searchStops(user, 'priya');

    await runInAct(() => completeOrder(app.driver, orders[1].id));

    expect(listStopNames()).toEqual(['Sam Rivera', 'Tomás Ferreira']);
  });

  test('stays open when dispatch removes a stop', async () => {
    const orders = buildThreeStops();
    const { app, user } = await renderApp({ orders });
    await searchStops(user, 'priya');

    await runInAct(() => app.server.unassignOrder(orders[0].id));

    expect(listStopNames()).toEqual(['Priya Nair']);
  });
});
