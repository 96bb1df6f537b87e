import { Platform } from 'react-native';

import { defineLocationTask, expoLocationTracker } from '@/device/location';

import { buildLocation, locationState, resetLocation } from './nativeMocks/location';
import { resetTasks, runTask, taskState } from './nativeMocks/taskManager';

jest.mock('expo-location', () => jest.requireActual('./nativeMocks/location'));
jest.mock('expo-task-manager', () => jest.requireActual('./nativeMocks/taskManager'));

const { getAccess, requestAccess, startUpdates, stopUpdates } = expoLocationTracker;
const BOTH_GRANTED = { foreground: 'granted', background: 'granted' };

async function getTaskFixes(data) {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  await startUpdates();
  await runTask('curbline.location', data);
  return handleFixes.mock.calls[0][0];
}

beforeEach(() => {
  resetLocation();
  resetTasks();
});

test.each([
  ['undetermined', {}],
  ['denied', { foreground: 'denied' }],
  ['foregroundOnly', { foreground: 'granted' }],
  ['granted', BOTH_GRANTED],
  ['approximate', { ...BOTH_GRANTED, isPrecise: false }],
  ['servicesOff', { foreground: 'denied', areServicesEnabled: false }],
])('access is %s with %j', async (expectedAccess, state) => {
  resetLocation(state);

  expect(await getAccess()).toBe(expectedAccess);
});

test('requestAccess asks for the foreground permission, then the background one', async () => {
  expect(await requestAccess()).toBe('granted');
  expect(locationState.prompts).toEqual(['foreground', 'background']);
});

test('requestAccess stops at a refused foreground permission', async () => {
  resetLocation({ promptResult: 'denied' });

  expect(await requestAccess()).toBe('denied');
  expect(locationState.prompts).toEqual(['foreground']);
});

test('only Android offers to turn location services on', async () => {
  resetLocation({ ...BOTH_GRANTED, areServicesEnabled: false });

  expect(await requestAccess()).toBe(Platform.select({ android: 'granted', ios: 'servicesOff' }));
});

test('a refusal to turn location services on is not an error', async () => {
  resetLocation({ ...BOTH_GRANTED, areServicesEnabled: false, promptResult: 'denied' });

  expect(await requestAccess()).toBe('servicesOff');
});

test('the update options keep a parked truck and a swiped-away app reporting', async () => {
  await startUpdates();

  expect(taskState.registrations.get('curbline.location')).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test('stopUpdates can be repeated', async () => {
  await startUpdates();

  await stopUpdates();
  await stopUpdates();

  expect(taskState.registrations.size).toBe(0);
});

test('the task converts a location with a fractional timestamp to a ping', async () => {
  const locations = [buildLocation({ accuracy: 4.5, timestamp: 1773136800000.75 })];

  expect(await getTaskFixes({ locations })).toEqual([
    { lat: 45.5, lng: -122.6, accuracyM: 4.5, at: '2026-03-10T10:00:00.000Z' },
  ]);
});

test('the task reports an accuracy of 0 as unknown', async () => {
  const locations = [buildLocation({ accuracy: 0 })];

  expect(await getTaskFixes({ locations })).toMatchObject([{ accuracyM: null }]);
});

test('the task drops a location with a negative accuracy', async () => {
  expect(await getTaskFixes({ locations: [buildLocation({ accuracy: -1 })] })).toEqual([]);
});

test('the task runs with no fixes after a location error', async () => {
  expect(await getTaskFixes(null)).toEqual([]);
});
