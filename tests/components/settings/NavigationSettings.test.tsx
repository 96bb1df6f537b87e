import { screen } from '@testing-library/react-native';

import { setNavigationPreferences } from '@/actions/navigation';

import { renderApp } from '../../support/renderApp';

function renderSettings(phone = {}, preferences = {}) {
  return renderApp({
    url: '/settings',
    phone,
    prepare: (app) => setNavigationPreferences(app.driver, preferences),
  });
}

function listAccessibleNames(role) {
  return screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel);
}

test('lists only the installed apps', async () => {
  await renderSettings({ installedApps: ['googleMaps', 'waze'] });

  expect(listAccessibleNames('radio')).toEqual(['Google Maps', 'Waze']);
});

test.each([
  ['ios', 'Apple Maps'],
  ['android', 'Google Maps'],
])('on %s the default app is %s', async (os, expectedName) => {
  await renderSettings({ os });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
});

test('pressing an app selects it', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('radio', { name: 'Waze' }));

  expect(await screen.findByRole('radio', { name: 'Waze', checked: true })).toBeOnTheScreen();
});

test('another app is selected when the chosen one is no longer installed', async () => {
  await renderSettings({ installedApps: ['googleMaps'] }, { appId: 'waze' });

  expect(screen.getByRole('radio', { name: 'Google Maps' })).toBeChecked();
});

test.each([
  ['ios', 'appleMaps', ['Avoid tolls', 'Avoid highways']],
  ['ios', 'waze', ['Avoid tolls', 'Avoid highways', 'Avoid ferries']],
  ['android', 'otherApp', []],
])('on %s, %s offers %j', async (os, appId, expectedNames) => {
  await renderSettings({ os }, { appId });

  expect(listAccessibleNames('switch')).toEqual(expectedNames);
});

test.each([
  ['Avoid tolls', ['highways', 'tolls']],
  ['Avoid highways', []],
])('with highways avoided, pressing %s stores %j', async (name, expectedRoadTypes) => {
  const { app, user } = await renderSettings({}, { avoidedRoadTypes: ['highways'] });

  await user.press(screen.getByRole('switch', { name }));

  expect(app.getState().navigationPreferences.avoidedRoadTypes).toEqual(expectedRoadTypes);
});

test('says when no navigation app is installed', async () => {
  await renderSettings({ installedApps: [] });

  expect(screen.getByText('No navigation app found')).toBeOnTheScreen();
});
