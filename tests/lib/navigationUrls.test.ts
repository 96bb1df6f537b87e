import { listNavigationApps } from '@/lib/navigationApps';
import { buildNavigationUrl, countNavigableStops } from '@/lib/navigationUrls';

import { buildAddress } from '../support/builders';

const ANDROID = { os: 'android', osVersion: '35' };
const IOS = { os: 'ios', osVersion: '18.4' };
const OLD_IOS = { os: 'ios', osVersion: '18.3.2' };
const NO_COORDINATES = { lat: null, lng: null };

function buildOptions(system, appId, avoidedRoadTypes = []) {
  const app = listNavigationApps(system).find(({ id }) => id === appId);
  return { app, system, avoidedRoadTypes };
}

function getDestination(addressOverrides) {
  const options = buildOptions(ANDROID, 'otherApp');
  return buildNavigationUrl([buildAddress(addressOverrides)], options).replace('geo:0,0?q=', '');
}

describe('the destination', () => {
  test('has an ampersand encoded once', () => {
    expect(getDestination({ ...NO_COORDINATES, line1: '12 B&O Road' })).toBe(
      '12%20B%26O%20Road%2C%20Portland%2C%20OR%2097204%2C%20US',
    );
  });

  test('keeps the city after a number sign', () => {
    const address = { ...NO_COORDINATES, line1: '40 County Road #3', city: 'Orla' };

    expect(getDestination(address)).toContain('Road%20%233%2C%20Orla');
  });

  test('leaves out line2', () => {
    expect(getDestination({ ...NO_COORDINATES, line2: 'Suite 115' })).not.toContain('Suite');
  });

  test('has no line break or waypoint separator', () => {
    const address = { ...NO_COORDINATES, line1: 'Dock 4 | North\nYard' };

    expect(getDestination(address)).toMatch(/^Dock%204%20North%20Yard%2C/);
  });

  test.each([
    [0, 0],
    [45.5, null],
    [null, -122.6],
    [91, 10],
  ])('is the address for the coordinates (%s, %s)', (lat, lng) => {
    expect(getDestination({ lat, lng })).toMatch(/^120%20Main%20St/);
  });

  test.each([
    [51.4779, 0, '51.4779,0'],
    [51.4779, 1e-7, '51.4779,0'],
    [-33.8567844, 151.213108, '-33.856784,151.213108'],
  ])('for the coordinates (%s, %s) is %s', (lat, lng, expectedDestination) => {
    expect(getDestination({ lat, lng })).toBe(expectedDestination);
  });
});

test.each([
  [
    'appleMaps',
    IOS,
    'https://maps.apple.com/directions?destination=1,2&mode=driving&start=1&avoid=tolls,highways',
  ],
  ['appleMaps', OLD_IOS, 'https://maps.apple.com/?daddr=1,2&dirflg=d'],
  [
    'googleMaps',
    IOS,
    'https://www.google.com/maps/dir/?api=1&destination=1,2&travelmode=driving&dir_action=navigate&avoid=tolls,highways,ferries',
  ],
  ['googleMaps', ANDROID, 'google.navigation:q=1,2&mode=d&avoid=thf'],
  [
    'waze',
    ANDROID,
    'waze://?ll=1,2&navigate=yes&avoid_tolls=true&avoid_freeways=true&avoid_ferries=true',
  ],
  ['otherApp', ANDROID, 'geo:0,0?q=1,2'],
])('%s on %j avoids the road types that it supports', (appId, system, expectedUrl) => {
  const options = buildOptions(system, appId, ['tolls', 'highways', 'ferries']);

  expect(buildNavigationUrl([buildAddress({ lat: 1, lng: 2 })], options)).toBe(expectedUrl);
});

describe('several stops', () => {
  const stops = [1, 2, 3].map((lat) => buildAddress({ lat, lng: 9 }));

  test.each([
    ['appleMaps', /destination=3,9&.*&waypoint=1,9&waypoint=2,9$/],
    ['googleMaps', /destination=3,9&.*&waypoints=1,9%7C2,9$/],
  ])('reach %s in sequence', (appId, expectedPattern) => {
    expect(buildNavigationUrl(stops, buildOptions(IOS, appId))).toMatch(expectedPattern);
  });

  test.each([
    ['appleMaps', IOS, 14],
    ['appleMaps', OLD_IOS, 1],
    ['googleMaps', ANDROID, 9],
    ['waze', IOS, 1],
  ])('are limited by %s on %j to %i', (appId, system, expectedCount) => {
    const manyStops = Array(20).fill(buildAddress());

    expect(countNavigableStops(manyStops, buildOptions(system, appId))).toBe(expectedCount);
  });

  test('are limited to a URL of 2,048 characters', () => {
    const longStops = Array(9).fill(buildAddress({ ...NO_COORDINATES, line1: 'é'.repeat(100) }));

    expect(countNavigableStops(longStops, buildOptions(IOS, 'googleMaps'))).toBe(3);
  });
});
