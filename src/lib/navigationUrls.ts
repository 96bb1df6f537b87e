import type { Address } from '@/api/types';

import { formatFullAddress, getCoordinates } from './address';
import {
  hasUnifiedAppleMapsUrls,
  type NavigationApp,
  type OperatingSystem,
  type RoadType,
} from './navigationApps';

export interface NavigationOptions {
  app: NavigationApp;
  system: OperatingSystem;
  avoidedRoadTypes: RoadType[];
  isWazeInstalled?: boolean;
}

/** `destination` and `waypoints` are URL-encoded. */
interface Trip {
  destination: string;
  hasCoordinates: boolean;
  waypoints: string[];
  avoidedRoadTypes: RoadType[];
}

const MAX_URL_LENGTH = 2048;
const COORDINATE_DECIMALS = 6;
const GOOGLE_INTENT_AVOID_FLAGS = { tolls: 't', highways: 'h', ferries: 'f' };
const WAZE_AVOID_PARAMETERS = {
  tolls: 'avoid_tolls',
  highways: 'avoid_freeways',
  ferries: 'avoid_ferries',
};

function encodeLocation(address: Address): string {
  const coordinates = getCoordinates(address);
  if (coordinates) {
    // Rounding also keeps values near zero out of exponent notation.
    return [coordinates.lat, coordinates.lng]
      .map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)))
      .join(',');
  }
  // A unit number misleads geocoders, and Google Maps splits waypoints at an encoded "|" too.
  const query = formatFullAddress({ ...address, line2: null }).replace(/[|\s]+/g, ' ');
  return encodeURIComponent(query);
}

function formatListParameter(name: string, values: string[], separator: string): string {
  return values.length > 0 ? `&${name}=${values.join(separator)}` : '';
}

function buildAppleMapsUrl(trip: Trip, { osVersion }: OperatingSystem): string {
  if (!hasUnifiedAppleMapsUrls(osVersion)) {
    return `https://maps.apple.com/?daddr=${trip.destination}&dirflg=d`;
  }
  return (
    `https://maps.apple.com/directions?destination=${trip.destination}&mode=driving&start=1` +
    trip.waypoints.map((waypoint) => `&waypoint=${waypoint}`).join('') +
    formatListParameter('avoid', trip.avoidedRoadTypes, ',')
  );
}

function buildGoogleMapsUrl(trip: Trip, { system, isWazeInstalled }: NavigationOptions): string {
  // Waze also handles `google.navigation:`, so Android would ask which app to open.
  if (system.os === 'android' && trip.waypoints.length === 0 && !isWazeInstalled) {
    const flags = trip.avoidedRoadTypes.map((roadType) => GOOGLE_INTENT_AVOID_FLAGS[roadType]);
    return `google.navigation:q=${trip.destination}&mode=d${formatListParameter('avoid', flags, '')}`;
  }
  return (
    `https://www.google.com/maps/dir/?api=1&destination=${trip.destination}` +
    '&travelmode=driving&dir_action=navigate' +
    formatListParameter('waypoints', trip.waypoints, '%7C') +
    formatListParameter('avoid', trip.avoidedRoadTypes, ',')
  );
}

function buildWazeUrl(trip: Trip): string {
  return (
    `waze://?${trip.hasCoordinates ? 'll' : 'q'}=${trip.destination}&navigate=yes` +
    trip.avoidedRoadTypes.map((roadType) => `&${WAZE_AVOID_PARAMETERS[roadType]}=true`).join('')
  );
}

/** Builds the URL that starts directions through `stops`, in order. */
export function buildNavigationUrl(stops: Address[], options: NavigationOptions): string {
  const { app, system, avoidedRoadTypes } = options;
  const destination = stops.at(-1);
  if (!destination || stops.length > app.maxStopCount) {
    throw new RangeError(`${app.id} takes 1 to ${app.maxStopCount} stops, got ${stops.length}`);
  }
  const trip: Trip = {
    destination: encodeLocation(destination),
    hasCoordinates: getCoordinates(destination) !== null,
    waypoints: stops.slice(0, -1).map(encodeLocation),
    avoidedRoadTypes: app.avoidableRoadTypes.filter((type) => avoidedRoadTypes.includes(type)),
  };
  switch (app.id) {
    case 'appleMaps':
      return buildAppleMapsUrl(trip, system);
    case 'googleMaps':
      return buildGoogleMapsUrl(trip, options);
    case 'waze':
      return buildWazeUrl(trip);
    case 'otherApp':
      return `geo:0,0?q=${trip.destination}`;
  }
}

/** Counts the leading `stops` that fit both the app's stop limit and the URL length limit. */
export function countNavigableStops(stops: Address[], options: NavigationOptions): number {
  let stopCount = Math.min(stops.length, options.app.maxStopCount);
  while (
    stopCount > 1 &&
    buildNavigationUrl(stops.slice(0, stopCount), options).length > MAX_URL_LENGTH
  ) {
    stopCount -= 1;
  }
  return stopCount;
}
