import { screen, within } from '@testing-library/react-native';

import { clockIn } from '@/actions/clock';
import { completeOrder, markOnTruck, removeFromRoute } from '@/actions/outcomes';
import * as stopLabel from '@/components/route/stopLabel';

import { buildRoute, buildServerOrder } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { buildThreeStops, getButton, getStop, listStopNames, queryButton } from './routeScreen';

describe('rows', () => {
  test('are in sequence order', async () => {
    await renderApp({
      orders: [
        buildServerOrder({ sequence: 10, customerName: 'Tenth' }),
        buildServerOrder({ sequence: 1, customerName: 'First' }),
        buildServerOrder({ sequence: 2, customerName: 'Second' }),
      ],
    });

    expect(listStopNames()).toEqual(['First', 'Second', 'Tenth']);
  });

  test('show the sequence, short address, status and order number', async () => {
    await renderApp({ orders: buildThreeStops() });

    const row = within(getStop('Priya Nair'));
    expect(row.getByText('2')).toBeOnTheScreen();
    expect(row.getByText('77 Mill Road, Portland')).toBeOnTheScreen();
    expect(row.getByText('Ready')).toBeOnTheScreen();
    expect(row.getByText('#1002')).toBeOnTheScreen();
  });

  test('tell a screen reader everything that they show', async () => {
    await renderApp({
      orders: buildRoute({}, { customerName: 'Priya Nair', dispatchNotes: 'Ring twice' }),
    });

    expect(getStop('Priya Nair')).toHaveAccessibleName(
      'Stop 2, Priya Nair, order 1002, 120 Main St, Portland, Ready, Dispatch note',
    );
  });

  test('open Order detail', async () => {
    const orders = buildThreeStops();
    const { user } = await renderApp({ orders });

    await user.press(getStop('Priya Nair'));

    expect(screen).toHavePathname(`/order/${orders[1].id}`);
  });

  test('show a clock badge while clocked in', async () => {
    const orders = buildThreeStops();
    await renderApp({ orders, prepare: (app) => clockIn(app.driver, orders[1].id) });

    expect(within(getStop('Priya Nair')).getByText('Clocked in')).toBeOnTheScreen();
  });

  test('show the pending dot until the upload is done', async () => {
    const orders = buildThreeStops();
    const { app } = await renderApp({
      orders,
      prepare: (app) => app.setPhoneState({ isOnline: false }),
    });

    await runInAct(() => markOnTruck(app.driver, [orders[1].id]));
    expect(within(getStop('Priya Nair')).getByLabelText('Waiting to upload')).toBeOnTheScreen();

    await runInAct(() => app.setPhoneState({ isOnline: true }));
    expect(screen.queryByLabelText('Waiting to upload')).toBeNull();
  });
});

describe('a change by dispatch', () => {
  test('marks an added stop New', async () => {
    const { app } = await renderApp({ orders: buildThreeStops() });

    await runInAct(() =>
      app.server.addOrders(buildServerOrder({ sequence: 4, customerName: 'Ada Boone' })),
    );

    expect(within(getStop('Ada Boone')).getByText('New')).toBeOnTheScreen();
  });

  test('marks a stop with a new dispatch note Updated', async () => {
    const orders = buildThreeStops();
    const { app } = await renderApp({ orders });

    await runInAct(() => app.server.updateOrder(orders[1].id, { dispatchNotes: 'Ring twice' }));

    expect(within(getStop('Priya Nair')).getByText('Updated')).toBeOnTheScreen();
  });

  test('to one order re-renders only its row', async () => {
    const orders = buildThreeStops();
    const { app } = await renderApp({ orders });
    // Every row builds its label once in each render.
    const buildLabel = jest.spyOn(stopLabel, 'buildStopLabel');

    await runInAct(() => app.server.updateOrder(orders[1].id, { dispatchNotes: 'Ring twice' }));

    expect(new Set(buildLabel.mock.calls.map(([order]) => order.customerName))).toEqual(
      new Set(['Priya Nair']),
    );
  });
});

describe('Finished today', () => {
  async function renderWithCompletedStop() {
    const orders = buildThreeStops();
    return {
      orders,
      ...(await renderApp({ orders, prepare: (app) => completeOrder(app.driver, orders[0].id) })),
    };
  }

  test('starts collapsed', async () => {
    await renderWithCompletedStop();

    expect(getButton('Finished today, 1')).toBeCollapsed();
    expect(screen.queryByText('Sam Rivera')).toBeNull();
  });

  test('opens a finished order', async () => {
    const { orders, user } = await renderWithCompletedStop();

    await user.press(getButton('Finished today, 1'));
    await user.press(getButton(/^Sam Rivera, order 1001, .*Complete/));

    expect(screen).toHavePathname(`/order/${orders[0].id}`);
  });

  test('is absent until an order is closed', async () => {
    await renderApp({ orders: buildThreeStops() });

    expect(queryButton(/^Finished today/)).toBeNull();
  });

  test('is counted in the header', async () => {
    await renderWithCompletedStop();

    expect(screen.getByText('2 stops left · 1 done')).toBeOnTheScreen();
  });

  test('does not count a removed order as done', async () => {
    const { app, orders } = await renderWithCompletedStop();

    await runInAct(() => removeFromRoute(app.driver, orders[1].id));

    expect(screen.getByText('1 stop left · 1 done')).toBeOnTheScreen();
  });
});
