import { screen } from '@testing-library/react-native';

import { clockIn } from '@/actions/clock';

import { renderApp, runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import { buildThreeStops, getButton, queryButton } from './routeScreen';

describe('after navigating', () => {
  test('the banner clocks in to that stop', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });
    await user.press(getButton('Navigate to Priya Nair'));

    await user.press(getButton('Clock in'));

    expect(getButton('On site · 0:00, Priya Nair')).toBeOnTheScreen();
  });

  test('the banner can be dismissed', async () => {
    const { user } = await renderApp({ orders: buildThreeStops() });
    await user.press(getButton('Navigate to Priya Nair'));

    await user.press(getButton('Dismiss arrival prompt'));

    expect(queryButton('Clock in')).toBeNull();
  });
});

describe('while clocked in', () => {
  async function renderClockedIn() {
    const orders = buildThreeStops();
    return {
      orders,
      ...(await renderApp({ orders, prepare: (app) => clockIn(app.driver, orders[0].id) })),
    };
  }

  test('the banner shows the running time on site', async () => {
    await renderClockedIn();

    await runInAct(() => advanceTime(120_000));

    expect(screen.getByText('On site · 0:02')).toBeOnTheScreen();
  });

  test('the banner opens the order', async () => {
    const { orders, user } = await renderClockedIn();

    await user.press(getButton('On site · 0:00, Sam Rivera'));

    expect(screen).toHavePathname(`/order/${orders[0].id}`);
  });

  test('the banner clocks out', async () => {
    const { app, orders, user } = await renderClockedIn();

    await user.press(getButton('Clock out'));

    expect(app.server.getOrder(orders[0].id).clockEvents).toMatchObject([
      { type: 'In' },
      { type: 'Out' },
    ]);
  });

  test('clocking in at another stop asks first', async () => {
    const { app, orders, user } = await renderClockedIn();
    await user.press(getButton('Navigate to Priya Nair'));

    await user.press(getButton('Clock in'));

    expect(screen.getByRole('heading', { name: /^Clock out of/ })).toBeOnTheScreen();
    expect(app.server.getOrder(orders[1].id).clockEvents).toEqual([]);
  });
});
