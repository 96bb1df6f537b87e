import type { DeviceInfo } from '@/device/deviceInfo';

export type NavigationAppId = 'appleMaps' | 'googleMaps' | 'waze' | 'otherApp';
export type RoadType = 'tolls' | 'highways' | 'ferries';
export type OperatingSystem = Pick<DeviceInfo, 'os' | 'osVersion'>;

export interface NavigationApp {
  id: NavigationAppId;
  name: string;
  /** The app is installed if the device can open this URL. */
  detectionUrl: string;
  avoidableRoadTypes: RoadType[];
  /** Stops in one hand-off, the destination included. */
  maxStopCount: number;
}

export interface NavigationPreferences {
  /** Null selects the platform's default app. */
  appId: NavigationAppId | null;
  avoidedRoadTypes: RoadType[];
}

const ALL_ROAD_TYPES: RoadType[] = ['tolls', 'highways', 'ferries'];

/** Apple Maps takes waypoints, road avoidance and automatic start from iOS 18.4. */
export function hasUnifiedAppleMapsUrls(osVersion: string): boolean {
  const [major = 0, minor = 0] = osVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Lists the apps that the platform supports, the default first. */
export function listNavigationApps({ os, osVersion }: OperatingSystem): NavigationApp[] {
  const googleMaps: NavigationApp = {
    id: 'googleMaps',
    name: 'Google Maps',
    detectionUrl: os === 'ios' ? 'comgooglemaps://' : 'google.navigation:q=0,0',
    avoidableRoadTypes: ALL_ROAD_TYPES,
    maxStopCount: 9,
  };
  const waze: NavigationApp = {
    id: 'waze',
    name: 'Waze',
    detectionUrl: 'waze://',
    avoidableRoadTypes: ALL_ROAD_TYPES,
    maxStopCount: 1,
  };
  if (os === 'android') {
    const otherApp: NavigationApp = {
      id: 'otherApp',
      name: 'Other map app',
      detectionUrl: 'geo:0,0',
      avoidableRoadTypes: [],
      maxStopCount: 1,
    };
    return [googleMaps, waze, otherApp];
  }
  const hasUnifiedUrls = hasUnifiedAppleMapsUrls(osVersion);
  const appleMaps: NavigationApp = {
    id: 'appleMaps',
    name: 'Apple Maps',
    detectionUrl: 'maps://',
    avoidableRoadTypes: hasUnifiedUrls ? ['tolls', 'highways'] : [],
    maxStopCount: hasUnifiedUrls ? 14 : 1,
  };
  return [appleMaps, googleMaps, waze];
}

/** Orders `apps` as navigation tries them: the chosen app, then the platform's order. */
export function sortByPreference(
  apps: NavigationApp[],
  { appId }: NavigationPreferences,
): NavigationApp[] {
  return [...apps.filter((app) => app.id === appId), ...apps.filter((app) => app.id !== appId)];
}
