import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigateToStops, setNavigationPreferences } from '@/actions/navigation';

import { buildAddress, buildRoute } from '../../support/builders';
import { renderApp, runInAct } from '../../support/renderApp';
import type { TestApp } from '../../support/testApp';
import { buildThreeStops, getButton, getDirectionsUrl, getStop, queryButton } from './routeScreen';

describe('Navigate', () => {
  test.each([
    ['Sam Rivera', '45.1,-122'],
    ['Priya Nair', '45.2,-122'],
  ])('starts directions to %s with one tap', async (customerName, destination) => {
    const { app, user } = await renderApp({ orders: buildThreeStops() });

    await user.press(getButton(`Navigate to ${customerName}`));

    expect(app.phone.getState().openedUrls).toEqual([getDirectionsUrl(destination)]);
  });

  test('starts directions when a row is swiped', async () => {
    const { app } = await renderApp({ orders: buildThreeStops() });

    fireEvent(getStop('Priya Nair'), 'swipeableOpenStartDrag');
    await runInAct(() => fireEvent(getStop('Priya Nair'), 'swipeableWillOpen'));

    expect(app.phone.getState().openedUrls).toEqual([getDirectionsUrl('45.2,-122')]);
  });

  test('offers to copy the address when no navigation app is installed', async () => {
    const { app, user } = await renderApp({
      orders: buildThreeStops(),
      phone: { installedApps: [] },
    });
    await user.press(getButton('Navigate to Priya Nair'));
    expect(screen.getByText('No navigation app found')).toBeOnTheScreen();

    await user.press(getButton('Copy address'));

    expect(app.phone.getState().clipboardText).toBe('77 Mill Road, Portland, OR 97204, US');
  });
});

describe('Navigate next stops', () => {
  test('hands over the stops that are not skipped, in sequence', async () => {
    const { app, user } = await renderApp({ orders: buildThreeStops() });
    await user.press(getButton('Skip for now'));

    await user.press(getButton('Navigate next 2 stops'));

    expect(app.phone.getState().openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/directions?destination=45.3,-122&mode=driving&start=1&waypoint=45.2,-122',
        android:
          'https://www.google.com/maps/dir/?api=1&destination=45.3,-122&travelmode=driving&dir_action=navigate&waypoints=45.2,-122',
      }),
    ]);
  });

  test('counts only as many stops as the app takes', async () => {
    await renderApp({
      orders: buildRoute(...Array.from({ length: 10 }, () => ({}))),
      prepare: (app) => setNavigationPreferences(app.driver, { appId: 'googleMaps' }),
    });

    expect(getButton('Navigate next 9 stops')).toBeOnTheScreen();
  });

  test('is hidden for an app that takes one stop', async () => {
    await renderApp({
      orders: buildThreeStops(),
      prepare: (app) => setNavigationPreferences(app.driver, { appId: 'waze' }),
    });

    expect(queryButton(/^Navigate next/)).toBeNull();
  });
});

describe('a destination warning', () => {
  /** Dispatch changes the first stop while the driver is in the navigation app. */
  function renderAfterChange(changeOrder: (app: TestApp, orderId: string) => void) {
    const orders = buildThreeStops();
    return renderApp({
      orders,
      prepare: async (app) => {
        await navigateToStops(app.driver, [orders[0].id]);
        changeOrder(app, orders[0].id);
      },
    });
  }

  test('offers the next stop in place of a removed one', async () => {
    const { app, user } = await renderAfterChange((app, id) => app.server.unassignOrder(id));
    expect(screen.getByText('The stop you’re driving to was removed')).toBeOnTheScreen();

    await user.press(getButton('Go to next stop'));

    expect(app.phone.getState().openedUrls.at(-1)).toBe(getDirectionsUrl('45.2,-122'));
  });

  test('offers the new address of a moved stop', async () => {
    const address = buildAddress({ line1: '5 Elm St', lat: 45.9, lng: -122 });
    const { app, user } = await renderAfterChange((app, id) =>
      app.server.updateOrder(id, { address }),
    );
    expect(screen.getByText('Sam Rivera (#1001) is now at 5 Elm St, Portland.')).toBeOnTheScreen();

    await user.press(getButton('Go to new address'));

    expect(app.phone.getState().openedUrls.at(-1)).toBe(getDirectionsUrl('45.9,-122'));
  });

  test('can be dismissed', async () => {
    const { user } = await renderAfterChange((app, id) => app.server.unassignOrder(id));

    await user.press(getButton('Dismiss'));

    expect(screen.queryByText('The stop you’re driving to was removed')).toBeNull();
  });
});
