import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { markOnTruck } from '@/actions/outcomes';

import { buildRoute, buildServerOrder, USER } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { buildThreeStops, getButton, listStopNames, queryButton } from './routeScreen';

function pullToRefresh() {
  return runInAct(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

describe('the first load', () => {
  test('shows skeletons until the route arrives', async () => {
    const { app } = await renderApp({ user: null, orders: buildRoute({}) });
    const releaseResponses = app.server.holdResponses('GET /orders');

    await runInAct(() => app.signIn(USER));
    expect(screen.getByRole('progressbar', { name: 'Loading your route' })).toBeOnTheScreen();

    await runInAct(releaseResponses);
    expect(listStopNames()).toEqual(['Sam Rivera']);
  });

  test('says when no orders are assigned', async () => {
    await renderApp();

    expect(screen.getByText('No orders assigned')).toBeOnTheScreen();
  });

  test('offers Retry when it fails', async () => {
    const { app, user } = await renderApp({ user: null, orders: buildRoute({}) });
    app.server.setMode('serverError', 'GET /orders');
    await runInAct(() => app.signIn(USER));
    expect(screen.getByText('Couldn’t load your route')).toBeOnTheScreen();

    app.server.setMode('online', 'GET /orders');
    await user.press(getButton('Retry'));

    expect(listStopNames()).toEqual(['Sam Rivera']);
  });
});

describe('pull to refresh', () => {
  test('brings a change whose push was missed', async () => {
    const { app } = await renderApp();
    app.pushGateway.setReachable(false);
    await runInAct(() => app.server.addOrders(buildServerOrder()));
    expect(listStopNames()).toEqual([]);

    await pullToRefresh();

    expect(listStopNames()).toEqual(['Sam Rivera']);
  });

  test('keeps the route and says so when offline', async () => {
    await renderApp({
      orders: buildRoute({}),
      prepare: (app) => app.setPhoneState({ isOnline: false }),
    });

    await pullToRefresh();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(listStopNames()).toEqual(['Sam Rivera']);
  });
});

describe('the sync indicator', () => {
  test('opens the Sync queue', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Synced'));

    expect(screen).toHavePathname('/sync-queue');
  });

  test('reads Syncing while an op is in flight', async () => {
    const [order] = buildRoute({});
    const { app } = await renderApp({ orders: [order] });
    app.server.holdResponses('POST /ops');

    await runInAct(() => markOnTruck(app.driver, [order.id]));

    expect(getButton('Syncing')).toBeOnTheScreen();
  });

  test('counts the pending ops when offline', async () => {
    const orders = buildThreeStops();
    const { app } = await renderApp({
      orders,
      prepare: (app) => app.setPhoneState({ isOnline: false }),
    });

    await runInAct(() => markOnTruck(app.driver, [orders[1].id, orders[2].id]));

    expect(getButton('Offline · 2 pending')).toBeOnTheScreen();
  });

  test('gives way to the failed chip when only failed ops remain', async () => {
    const [order] = buildRoute({});
    const { app } = await renderApp({ orders: [order] });
    app.server.setMode('refusing', 'POST /ops');

    await runInAct(() => markOnTruck(app.driver, [order.id]));

    expect(getButton('1 failed')).toBeOnTheScreen();
    expect(queryButton('Synced')).toBeNull();
  });
});
