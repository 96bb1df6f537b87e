import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRoute } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';

const [firstOrder, secondOrder] = buildRoute({}, { customerName: 'Priya Shah' });

test('an assignment shows in the app when notifications are denied', async () => {
  const { app } = await renderApp({ phone: { notificationPermission: 'denied' } });

  await runInAct(() => app.server.addOrders(firstOrder));

  expect(screen.getByRole('alert')).toHaveTextContent(/^New order assigned#1001 · Sam Rivera/);
});

test('Open on an assignment leads to the order', async () => {
  const { app, user } = await renderApp();
  await runInAct(() => app.server.addOrders(firstOrder));

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen).toHavePathname(`/order/${firstOrder.id}`);
  expect(screen.queryByText('New order assigned')).toBeNull();
});

test('Open on a removal leads to Route', async () => {
  const { app, user } = await renderApp({ url: '/settings', orders: [firstOrder] });
  await runInAct(() => app.server.unassignOrder(firstOrder.id));

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen).toHavePathname('/');
});

test('notices show one after another', async () => {
  const { app } = await renderApp();
  await runInAct(() => app.server.addOrders(firstOrder, secondOrder));
  expect(screen.getByRole('alert')).toHaveTextContent(/Sam Rivera/);

  await runInAct(() => advanceTime(6000));

  expect(screen.getByRole('alert')).toHaveTextContent(/Priya Shah/);
});

test('a notice waits until the signature pad closes', async () => {
  const { app } = await renderApp({
    url: `/order/${firstOrder.id}/signature`,
    orders: [firstOrder],
  });
  await runInAct(() => app.server.addOrders(secondOrder));
  expect(screen.queryByText('New order assigned')).toBeNull();
  await runInAct(() => advanceTime(30_000));

  await runInAct(() => router.back());

  expect(screen.getByText('New order assigned')).toBeOnTheScreen();
});
