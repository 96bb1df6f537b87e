import type { DeviceInfo } from '@/device/deviceInfo';

import type { Coordinates } from './address';
import { formatNumber } from './format';

const EARTH_RADIUS_M = 6_371_008.8;
const UNITS = {
  mile: { lengthM: 1609.344, symbol: 'mi' },
  kilometer: { lengthM: 1000, symbol: 'km' },
};
const MIN_DISPLAYED_DISTANCE = 0.1;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance in meters. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(
  distanceM: number,
  { distanceUnit, locale }: Pick<DeviceInfo, 'distanceUnit' | 'locale'>,
): string {
  const { lengthM, symbol } = UNITS[distanceUnit];
  const distance = distanceM / lengthM;
  if (distance < MIN_DISPLAYED_DISTANCE) {
    return `< ${formatNumber(MIN_DISPLAYED_DISTANCE, locale)} ${symbol}`;
  }
  return `${formatNumber(distance, locale, distance < 10 ? 1 : 0)} ${symbol}`;
}
