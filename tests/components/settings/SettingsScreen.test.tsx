import { screen } from '@testing-library/react-native';

import { renderApp, runInAct } from '../../support/renderApp';

function renderWithDeniedNotifications() {
  return renderApp({ url: '/settings', phone: { notificationPermission: 'denied' } });
}

test('shows the driver, the company and the app version', async () => {
  await renderApp({ url: '/settings', phone: { appVersion: '2.3.4' } });

  expect(screen.getByText('Dana Ortiz')).toBeOnTheScreen();
  expect(screen.getByText('dana@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Alder Supply')).toBeOnTheScreen();
  expect(screen.getByText('Curbline 2.3.4')).toBeOnTheScreen();
});

test('Back returns to Route', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen).toHavePathname('/');
});

test('denied notifications link to the system settings', async () => {
  const { app, user } = await renderWithDeniedNotifications();

  await user.press(screen.getByRole('button', { name: 'Turn on in phone settings' }));

  expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
});

test('a notification permission granted in the system settings shows on return', async () => {
  const { app } = await renderWithDeniedNotifications();
  await runInAct(() =>
    app.setPhoneState({ isForeground: false, notificationPermission: 'granted' }),
  );

  await runInAct(() => app.setPhoneState({ isForeground: true }));

  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});
