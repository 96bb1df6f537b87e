import { Platform } from 'react-native';

import { isTaskRegisteredAsync, taskState, unregisterTaskAsync } from './taskManager';

const INITIAL_STATE = {
  areServicesEnabled: true,
  isPrecise: true,
  foreground: 'undetermined',
  background: 'undetermined',
  promptResult: 'granted',
  prompts: [] as string[],
};

export const locationState = { ...INITIAL_STATE };

export function resetLocation(state: Partial<typeof INITIAL_STATE> = {}) {
  Object.assign(locationState, INITIAL_STATE, { prompts: [] }, state);
}

function getPermission(scope: 'foreground' | 'background') {
  const { isPrecise } = locationState;
  const accuracy = Platform.select({
    ios: isPrecise ? 'full' : 'reduced',
    android: isPrecise ? 'fine' : 'coarse',
  });
  const status = locationState[scope];
  return { status, granted: status === 'granted', [Platform.OS]: { accuracy } };
}

function requestPermission(scope: 'foreground' | 'background') {
  if (locationState[scope] === 'undetermined') {
    locationState.prompts.push(scope);
    locationState[scope] = locationState.promptResult;
  }
  return getPermission(scope);
}

export const Accuracy = { High: 4 };
export const hasServicesEnabledAsync = async () => locationState.areServicesEnabled;
export const getForegroundPermissionsAsync = async () => getPermission('foreground');
export const getBackgroundPermissionsAsync = async () => getPermission('background');
export const requestForegroundPermissionsAsync = async () => requestPermission('foreground');
export const requestBackgroundPermissionsAsync = async () => requestPermission('background');
export const hasStartedLocationUpdatesAsync = isTaskRegisteredAsync;
export const stopLocationUpdatesAsync = unregisterTaskAsync;

export async function enableNetworkProviderAsync() {
  if (locationState.promptResult !== 'granted') throw new Error('Location settings unsatisfied');
  locationState.areServicesEnabled = true;
}

export async function startLocationUpdatesAsync(taskName, options) {
  taskState.registrations.set(taskName, options);
}

export function buildLocation({ accuracy = 5, timestamp = Date.now() } = {}) {
  return { coords: { latitude: 45.5, longitude: -122.6, accuracy }, timestamp };
}
