import { formatDistance } from '@/lib/distance';
import type { Order } from '@/lib/orders';
import { getStopDistanceM } from '@/lib/shift';
import { SECOND_MS } from '@/lib/time';

import { useDriver, useDriverState } from './useDriver';
import { useNow } from './useNow';

const STALE_PING_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the formatted straight-line distance to `order`, or null when it is unknown. */
export function useStopDistance(order: Order): string | null {
  const { device } = useDriver();
  const nowMs = useNow(STALE_PING_CHECK_INTERVAL_MS);
  const lastPing = useDriverState((state) => state.shift.lastPing);
  const distanceM = getStopDistanceM(order, lastPing, nowMs);
  return distanceM === null ? null : formatDistance(distanceM, device.info);
}
