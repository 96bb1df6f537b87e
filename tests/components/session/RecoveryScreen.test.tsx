import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

jest.mock('@/components/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Render failed');
  },
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

async function openFailingScreen() {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Open menu' }));
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  return user;
}

test('a render error shows the recovery screen', async () => {
  await openFailingScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Back to Route leaves a screen that always fails', async () => {
  const user = await openFailingScreen();

  await user.press(screen.getByRole('button', { name: 'Back to Route' }));

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});

test('Back to Route leaves a failing screen that a link opened', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Back to Route' }));

  expect(await screen.findByText('No orders assigned')).toBeOnTheScreen();
});
