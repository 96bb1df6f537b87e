import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { Ping } from '@/api/types';
import { SECOND_MS } from '@/lib/time';

const LOCATION_TASK_NAME = 'curbline.location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  // Android applies timeInterval AND distanceInterval, so the 30 s OR 50 m rule is in recordFixes.
  distanceInterval: 0,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'On the clock',
    notificationBody: 'Curbline keeps running while you use other apps.',
    killServiceOnDestroy: false,
  },
};

/** `granted` and `approximate` both include the background permission. */
export type LocationAccess =
  'granted' | 'approximate' | 'foregroundOnly' | 'denied' | 'undetermined' | 'servicesOff';

/** Fixes reach `handleLocationFixes` through the background task, not through this interface. */
export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  /** Asks for the foreground permission, then the background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Call only in the foreground. Calling it again reapplies the options. */
  startUpdates(): Promise<void>;
  /** Does nothing when updates are already stopped. */
  stopUpdates(): Promise<void>;
}

async function getAccess(): Promise<LocationAccess> {
  // iOS reports every permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { android, granted, ios, status } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'undetermined' : 'denied';
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return 'foregroundOnly';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

async function requestAccess(): Promise<LocationAccess> {
  if ((await Location.requestForegroundPermissionsAsync()).granted) {
    await Location.requestBackgroundPermissionsAsync();
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      // This dialog turns location services on. It rejects on a refusal, which getAccess reports.
      await Location.enableNetworkProviderAsync().catch(noop);
    }
  }
  return getAccess();
}

export const expoLocationTracker: LocationTracker = {
  getAccess,
  requestAccess,
  startUpdates: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, UPDATE_OPTIONS),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};

/** iOS marks invalid coordinates with a negative accuracy. */
function isValidLocation({ coords }: Location.LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

function convertToPing({ coords, timestamp }: Location.LocationObject): Ping {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy || null,
    at: new Date(timestamp).toISOString(),
  };
}

export function defineLocationTask(handleFixes: (fixes: Ping[]) => Promise<void>): void {
  // After a location error `data` is null. The wake-up is still a chance to sync.
  defineTask<{ locations: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    handleFixes((data?.locations ?? []).filter(isValidLocation).map(convertToPing)),
  );
}
