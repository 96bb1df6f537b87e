import { navigateToStops, setNavigationPreferences } from '@/actions/navigation';

import { buildAddress, buildServerOrder } from '../support/builders';
import { startApp } from '../support/testApp';

const order = buildServerOrder({ address: buildAddress({ lat: 36.5, lng: -6.25 }) });

async function getOpenedUrl({ phone, appId = null, byAddress = false }) {
  const app = await startApp({ orders: [order], phone });
  await app.setPhoneState({ isOnline: false });
  await setNavigationPreferences(app.driver, { appId });
  await navigateToStops(app.driver, [order.id], { byAddress });
  return app.phone.getState().openedUrls[0];
}

test.each([
  ['ios', 'https://maps.apple.com/directions?destination=36.5,-6.25&mode=driving&start=1'],
  ['android', 'google.navigation:q=36.5,-6.25&mode=d'],
])('%s opens its default app, offline', async (os, expectedUrl) => {
  const phone = { os, installedApps: ['appleMaps', 'googleMaps'] };

  expect(await getOpenedUrl({ phone })).toBe(expectedUrl);
});

test('Android opens Google Maps by a link that an installed Waze does not handle', async () => {
  const phone = { os: 'android', installedApps: ['googleMaps', 'waze'] };

  expect(await getOpenedUrl({ phone })).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=36.5,-6.25&travelmode=driving&dir_action=navigate',
  );
});

test('coordinates keep their decimal points on a Spanish-locale phone', async () => {
  expect(await getOpenedUrl({ phone: { locale: 'es-ES' } })).toContain('=36.5,-6.25&');
});

test('the chosen app opens in place of the default', async () => {
  expect(await getOpenedUrl({ appId: 'waze' })).toBe('waze://?ll=36.5,-6.25&navigate=yes');
});

test('another app opens when the chosen one has been uninstalled', async () => {
  const phone = { os: 'android', installedApps: ['otherApp'] };

  expect(await getOpenedUrl({ phone, appId: 'waze' })).toBe('geo:0,0?q=36.5,-6.25');
});

test.each(['appleMaps', 'googleMaps', 'waze'])(
  'the URL for %s has the street but not the customer’s name',
  async (appId) => {
    const url = await getOpenedUrl({ appId, byAddress: true });

    expect(url).toContain('120%20Main%20St');
    expect(url).not.toMatch(/Sam|Rivera/);
  },
);
