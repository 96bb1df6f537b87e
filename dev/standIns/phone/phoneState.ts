import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceInfo } from '@/device/deviceInfo';
import type { LocationAccess } from '@/device/location';
import type { LocalNotification, NotificationPermission } from '@/device/notifications';
import type { NavigationAppId } from '@/lib/navigationApps';

/** The state that the operating system holds, which outlives the app's process. */
export interface PhoneState extends DeviceInfo {
  isOnline: boolean;
  isForeground: boolean;
  installedApps: (NavigationAppId | 'dialer')[];
  /** Oldest first. */
  openedUrls: string[];
  clipboardText: string | null;
  locationAccess: LocationAccess;
  /** The driver's answer to the system's location prompts. */
  locationPromptResult: LocationAccess;
  isTrackingLocation: boolean;
  /** Whether the preview emits fixes along the route while location is tracked. */
  isDriving: boolean;
  notificationPermission: NotificationPermission;
  /** The driver's answer to the system's notification prompt. */
  notificationPromptResult: NotificationPermission;
  /** Oldest first. */
  notifications: LocalNotification[];
  isBackgroundTaskRegistered: boolean;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(initialState: Partial<PhoneState> = {}): PhoneStore {
  return createStore<PhoneState>(() => ({
    os: 'ios',
    osVersion: '18.4',
    appVersion: '1.0.0',
    locale: 'en-US',
    distanceUnit: 'mile',
    isOnline: true,
    isForeground: true,
    installedApps: ['appleMaps', 'googleMaps', 'waze', 'otherApp', 'dialer'],
    openedUrls: [],
    clipboardText: null,
    locationAccess: 'undetermined',
    locationPromptResult: 'granted',
    isTrackingLocation: false,
    isDriving: true,
    notificationPermission: 'undetermined',
    notificationPromptResult: 'granted',
    notifications: [],
    isBackgroundTaskRegistered: false,
    ...initialState,
  }));
}
