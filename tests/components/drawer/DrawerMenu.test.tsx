import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { renderWithOfflineNote, renderWithRejectedNote } from '../syncQueue/queuedNotes';

async function pressMenuItem(user, name) {
  await user.press(screen.getByRole('button', { name: 'Open menu' }));
  await user.press(screen.getByRole('button', { name }));
}

test('the closed drawer is hidden from screen readers', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'Log out' })).toBeNull();
});

test('the open drawer names the driver and the company', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Open menu' }));

  expect(screen.getByText('Dana Ortiz')).toBeOnTheScreen();
  expect(screen.getByText('Alder Supply')).toBeOnTheScreen();
});

test.each([
  ['Settings', '/settings'],
  ['Sync queue', '/sync-queue'],
])('%s opens %s', async (name, pathname) => {
  const { user } = await renderApp();

  await pressMenuItem(user, name);

  expect(screen).toHavePathname(pathname);
});

test('Sync queue shows the number of unsent ops', async () => {
  const { user } = await renderWithOfflineNote('/');

  await user.press(screen.getByRole('button', { name: 'Open menu' }));

  expect(screen.getByRole('button', { name: 'Sync queue, 1 not sent' })).toBeOnTheScreen();
});

describe('Log out', () => {
  test('needs no confirmation online with an empty queue', async () => {
    const { user } = await renderApp();

    await pressMenuItem(user, 'Log out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('warns about unsent ops', async () => {
    const { user } = await renderWithRejectedNote('/');

    await pressMenuItem(user, 'Log out');

    expect(screen.getByText('Log out with 1 item not sent?')).toBeOnTheScreen();
  });

  test('warns offline that signing in needs a connection', async () => {
    const { user } = await renderApp({ prepare: (app) => app.setPhoneState({ isOnline: false }) });

    await pressMenuItem(user, 'Log out');

    expect(screen.getByText('You’ll need a connection to sign in again.')).toBeOnTheScreen();
  });

  test('keeps the session when the warning is cancelled', async () => {
    const { app, user } = await renderWithOfflineNote('/');
    await pressMenuItem(user, 'Log out');

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(app.getSessionState().status).toBe('signedIn');
  });

  test('returns to Sign-in when the warning is confirmed', async () => {
    const { user } = await renderWithOfflineNote('/');
    await pressMenuItem(user, 'Log out');

    await user.press(screen.getAllByRole('button', { name: 'Log out' }).at(-1)!);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
