import type { Ping } from '@/api/types';
import type { LocationAccess } from '@/device/location';

import { getCoordinates } from './address';
import { getDistanceM } from './distance';
import type { Order } from './orders';
import { MINUTE_MS, SECOND_MS } from './time';

const PING_INTERVAL_MS = 30 * SECOND_MS;
const PING_DISTANCE_M = 50;
const MAX_BUFFERED_PING_COUNT = 500;
const MAX_LOCATION_AGE_MS = 2 * MINUTE_MS;

export interface Shift {
  onClock: boolean;
  /** Identifies the current period of location sharing; null while sharing is off. */
  sharingId: string | null;
  /** When the shift changed; null once the server has acknowledged that change. */
  unsentChangeAt: string | null;
  /** Pings that the server does not have yet, oldest first. */
  pings: Ping[];
  lastPing: Ping | null;
}

export const INITIAL_SHIFT: Shift = {
  onClock: false,
  sharingId: null,
  unsentChangeAt: null,
  pings: [],
  lastPing: null,
};

export function isSharing(shift: Shift): boolean {
  return shift.sharingId !== null;
}

export function canShareLocation(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

function shouldSendPing(fix: Ping, lastPing: Ping | null): boolean {
  if (lastPing === null) return true;
  // The absolute value keeps pings coming after the device clock is set back.
  const elapsedMs = Math.abs(Date.parse(fix.at) - Date.parse(lastPing.at));
  return elapsedMs >= PING_INTERVAL_MS || getDistanceM(lastPing, fix) >= PING_DISTANCE_M;
}

/** Buffers the fixes that are due as pings. Returns `shift` itself when none is. */
export function recordFixes(shift: Shift, fixes: Ping[]): Shift {
  if (!isSharing(shift)) return shift;
  let result = shift;
  for (const fix of [...fixes].sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    if (shouldSendPing(fix, result.lastPing)) {
      const pings = [...result.pings, fix].slice(-MAX_BUFFERED_PING_COUNT);
      result = { ...result, pings, lastPing: fix };
    }
  }
  return result;
}

/** Returns the straight-line distance to `order`, or null without coordinates or a recent ping. */
export function getStopDistanceM(
  order: Order,
  lastPing: Ping | null,
  nowMs: number,
): number | null {
  const coordinates = getCoordinates(order.address);
  if (coordinates === null || lastPing === null) return null;
  const isRecent = nowMs - Date.parse(lastPing.at) <= MAX_LOCATION_AGE_MS;
  return isRecent ? getDistanceM(lastPing, coordinates) : null;
}
