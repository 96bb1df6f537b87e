import { screen } from '@testing-library/react-native';

import { goOnClock, stopSharing } from '@/actions/shift';

import { renderApp } from '../../support/renderApp';

function renderOnClock(phone = {}) {
  return renderApp({ url: '/settings', phone, prepare: (app) => goOnClock(app.driver) });
}

test('off the clock, sharing is off and cannot be resumed', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText('Sharing is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume sharing' })).toBeNull();
});

test('Stop sharing ends location updates and keeps the driver on the clock', async () => {
  const { app, user } = await renderOnClock();

  await user.press(screen.getByRole('button', { name: 'Stop sharing' }));

  expect(await screen.findByText('Sharing is off')).toBeOnTheScreen();
  expect(app.phone.getState().isTrackingLocation).toBe(false);
  expect(app.getState().shift.onClock).toBe(true);
});

test('Resume sharing restarts location updates', async () => {
  const { app, user } = await renderApp({
    url: '/settings',
    async prepare({ driver }) {
      await goOnClock(driver);
      await stopSharing(driver);
    },
  });

  await user.press(screen.getByRole('button', { name: 'Resume sharing' }));

  expect(await screen.findByText('Sharing is on')).toBeOnTheScreen();
  expect(app.phone.getState().isTrackingLocation).toBe(true);
});

test('denied location access links to the system settings', async () => {
  const { app, user } = await renderOnClock({ locationAccess: 'denied' });

  await user.press(screen.getByRole('button', { name: /settings/i }));

  expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
});
