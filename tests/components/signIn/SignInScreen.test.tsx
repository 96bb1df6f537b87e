import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { DRIVER_ID, PASSWORD } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';

async function submitCredentials(user, usernameOrEmail, password) {
  await user.paste(screen.getByLabelText('Email or username'), usernameOrEmail);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('valid credentials open Route', async () => {
  const { user } = await renderApp({ user: null });

  await submitCredentials(user, ' Dana@Example.com ', PASSWORD);

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});

test('the return key in the username field focuses the password field', async () => {
  const { user } = await renderApp({ user: null });

  await user.type(screen.getByLabelText('Email or username'), 'dana', { submitEditing: true });

  expect(jest.mocked(TextInput.prototype.focus).mock.contexts).toMatchObject([
    { props: { 'aria-label': 'Password' } },
  ]);
});

test('the return key in the password field signs in', async () => {
  const { user } = await renderApp({ user: null });
  await user.paste(screen.getByLabelText('Email or username'), 'dana');

  await user.type(screen.getByLabelText('Password'), PASSWORD, { submitEditing: true });

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});

test('blank fields each show an error and send no request', async () => {
  const { app, user } = await renderApp({ user: null });

  await submitCredentials(user, '  ', '');

  expect(screen.getByText('Enter your email or username')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /auth/login')).toEqual([]);
});

test('a wrong password shows an error and keeps the typed text', async () => {
  const { user } = await renderApp({ user: null });

  await submitCredentials(user, 'dana', 'wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email, username or password isn’t right.',
  );
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
});

test('editing a field clears the sign-in error', async () => {
  const { user } = await renderApp({ user: null });
  await submitCredentials(user, 'dana', 'wrong');
  await screen.findByRole('alert');

  await user.type(screen.getByLabelText('Password'), '1');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an inactive account shows its own error', async () => {
  const { app, user } = await renderApp({ user: null });
  app.server.getAccount(DRIVER_ID).isActive = false;

  await submitCredentials(user, 'dana', PASSWORD);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This account is inactive. Ask your manager to turn it back on.',
  );
});

test('without a network it asks the driver to connect', async () => {
  const { user } = await renderApp({ user: null, phone: { isOnline: false } });

  await submitCredentials(user, 'dana', PASSWORD);

  expect(await screen.findByRole('alert')).toHaveTextContent('Connect to sign in');
});

test('Show reveals the password', async () => {
  const { user } = await renderApp({ user: null });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a revoked session returns to Sign-in with an explanation', async () => {
  const { app } = await renderApp({ url: '/settings' });
  app.server.revokeSessions();

  await runInAct(() => app.pushGateway.emitMessage({ type: 'routeChanged' }));

  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  expect(screen).toHavePathname('/sign-in');
});
