import { screen } from '@testing-library/react-native';

import { DRIVER_ID } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

function renderWithReadFailure() {
  return renderApp({ prepare: ({ phone }) => phone.storage.failReads(/ops$/) });
}

function renderWithCorruptQueue() {
  return renderApp({
    prepare: ({ phone }) => phone.storage.items.set(`curbline.driver.${DRIVER_ID}.ops`, 'AAAA'),
  });
}

test('a read failure does not offer to abandon the queue', async () => {
  await renderWithReadFailure();

  expect(screen.getByText('Can’t open your saved work')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue without it' })).toBeNull();
});

test('Try again reports a failure that persists', async () => {
  const { user } = await renderWithReadFailure();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('It still can’t be read.');
});

test('Try again opens Route once storage is readable', async () => {
  const { app, user } = await renderWithReadFailure();
  app.phone.storage.clearFailures();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});

test('the driver can continue without a corrupt queue after confirming', async () => {
  const { user } = await renderWithCorruptQueue();
  await user.press(screen.getByRole('button', { name: 'Continue without it' }));

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});

test('Log out returns to Sign-in', async () => {
  const { user } = await renderWithCorruptQueue();

  await user.press(screen.getByRole('button', { name: 'Log out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
