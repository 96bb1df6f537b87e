import { screen } from '@testing-library/react-native';

import { clockIn } from '@/actions/clock';
import { goOnClock, stopSharing } from '@/actions/shift';

import { buildRoute, DRIVER_ID } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import { getButton } from './routeScreen';

function getShiftPill(name: 'Go on the clock' | 'On the clock') {
  return screen.getByRole('switch', { name });
}

describe('going on the clock', () => {
  test('explains location sharing before the system asks', async () => {
    const { app, user } = await renderApp();

    await user.press(getShiftPill('Go on the clock'));

    expect(screen.getByText(/sends your location to Alder Supply/)).toBeOnTheScreen();
    expect(app.phone.getState().locationAccess).toBe('undetermined');
  });

  test('starts sharing after the explanation', async () => {
    const { app, user } = await renderApp();
    await user.press(getShiftPill('Go on the clock'));

    await user.press(getButton('Continue'));

    expect(getShiftPill('On the clock')).toBeChecked();
    expect(app.phone.getState().isTrackingLocation).toBe(true);
  });

  test('takes one tap once location is allowed', async () => {
    const { app, user } = await renderApp({ phone: { locationAccess: 'granted' } });

    await user.press(getShiftPill('Go on the clock'));

    expect(app.server.getAccount(DRIVER_ID).shift).toMatchObject({ onClock: true, sharing: true });
  });
});

describe('going off the clock', () => {
  test('says what it ends', async () => {
    const [order] = buildRoute({});
    const { app, user } = await renderApp({
      orders: [order],
      prepare: (app) => goOnClock(app.driver),
    });
    await runInAct(() => clockIn(app.driver, order.id));

    await user.press(getShiftPill('On the clock'));

    expect(
      screen.getByText(
        /^You have 1 stop left\. You’ll be clocked out of the order for Sam Rivera\./,
      ),
    ).toBeOnTheScreen();
  });

  test('stops sharing only after the confirmation', async () => {
    const { app, user } = await renderApp({ prepare: (app) => goOnClock(app.driver) });

    await user.press(getShiftPill('On the clock'));
    expect(app.phone.getState().isTrackingLocation).toBe(true);

    await user.press(getButton('Go off the clock'));
    expect(app.phone.getState().isTrackingLocation).toBe(false);
  });
});

describe('the location banner', () => {
  test.each([
    ['denied', 'Location not allowed'],
    ['foregroundOnly', 'Background location off'],
    ['approximate', 'Location is approximate'],
    ['servicesOff', 'Location services off'],
  ] as const)('links to the system settings when access is %s', async (locationAccess, title) => {
    const { app, user } = await renderApp({
      phone: { locationAccess, os: 'ios' },
      prepare: (app) => goOnClock(app.driver),
    });
    expect(screen.getByText(title)).toBeOnTheScreen();

    await user.press(getButton('Open phone settings'));

    expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
  });

  test('asks Android to turn location services on', async () => {
    const { app, user } = await renderApp({
      phone: { locationAccess: 'servicesOff', os: 'android' },
      prepare: (app) => goOnClock(app.driver),
    });
    const requestAccess = jest.spyOn(app.phone.location, 'requestAccess');

    await user.press(getButton('Turn on location services'));
    await user.press(getButton('Continue'));

    expect(requestAccess).toHaveBeenCalledTimes(1);
  });

  test('appears when the permission is revoked during the shift', async () => {
    const { app } = await renderApp({ prepare: (app) => goOnClock(app.driver) });

    await runInAct(() => app.setPhoneState({ isForeground: false, locationAccess: 'denied' }));
    await runInAct(() => app.setPhoneState({ isForeground: true }));

    expect(screen.getByText('Location not allowed')).toBeOnTheScreen();
  });

  test('is absent off the clock', async () => {
    await renderApp({ phone: { locationAccess: 'denied' } });

    expect(screen.queryByText('Location not allowed')).toBeNull();
  });

  test('resumes sharing that was stopped', async () => {
    const { app, user } = await renderApp({ prepare: (app) => goOnClock(app.driver) });
    await runInAct(() => stopSharing(app.driver));

    await user.press(getButton('Resume sharing'));

    expect(app.phone.getState().isTrackingLocation).toBe(true);
    expect(screen.queryByText('Sharing stopped')).toBeNull();
  });
});
