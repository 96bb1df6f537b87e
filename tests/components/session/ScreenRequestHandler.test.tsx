import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { goOnClock } from '@/actions/shift';

import { buildRoute } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { renderWithOfflineNote } from '../syncQueue/queuedNotes';

const orders = buildRoute({}, {});
const [firstOrder, secondOrder] = orders;

test('a notification tap that launches the app opens its order', async () => {
  await renderApp({
    orders,
    prepare(app) {
      app.kill();
      app.phone.notifications.pressNotification(secondOrder.id);
    },
  });

  expect(screen).toHavePathname(`/order/${secondOrder.id}`);
});

test('a notification tap opens its order above the current one', async () => {
  const { app } = await renderApp({ url: `/order/${firstOrder.id}`, orders });

  await runInAct(() => app.phone.notifications.pressNotification(secondOrder.id));
  expect(screen).toHavePathname(`/order/${secondOrder.id}`);

  await runInAct(() => router.back());
  expect(screen).toHavePathname(`/order/${firstOrder.id}`);
});

test('a notification tap for the current order does not open it twice', async () => {
  const { app } = await renderApp({ url: `/order/${firstOrder.id}`, orders });
  await runInAct(() => app.phone.notifications.pressNotification(firstOrder.id));

  await runInAct(() => router.back());

  expect(screen).toHavePathname('/');
});

test('Log out on the sharing notification logs out after the unsent work warning', async () => {
  const { app, user } = await renderWithOfflineNote('/');
  await runInAct(() => goOnClock(app.driver));
  const [notification] = app.phone.getState().notifications;

  await runInAct(() => app.phone.notifications.pressNotification(notification!.id, 'logOut'));
  expect(screen.getByText('Log out with 1 item not sent?')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Log out' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
