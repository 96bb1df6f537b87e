import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildServerOrder } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';

test('a stored session opens the stored route while the server does not answer', async () => {
  await renderApp({
    orders: [buildServerOrder()],
    prepare: (app) => app.server.setMode('lostRequest'),
  });

  expect(screen.getByText('Sam Rivera')).toBeOnTheScreen();
});

test.each(['/', '/settings', '/order/1', '/unknown/link'])(
  'without a session, %s leads to Sign-in',
  async (url) => {
    await renderApp({ url, user: null });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

test.each(['/sign-in', '/unknown/link'])('with a session, %s leads to Route', async (url) => {
  await renderApp({ url });

  expect(screen.getByText('No orders assigned')).toBeOnTheScreen();
});

test('an unknown link in a running app returns to the existing Route', async () => {
  await renderApp({ url: '/settings' });

  await runInAct(() => router.navigate('/unknown/link'));

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});
