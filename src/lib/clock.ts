import type { ClockEvent } from '@/api/types';

import type { OpContent } from './ops';
import { getClosedAt, isOpenOrder, type Order } from './orders';

function listClockOuts(order: Order, clockIn: ClockEvent): ClockEvent[] {
  return order.clockEvents.filter((event) => event.clockInId === clockIn.id);
}

/** Lists the driver's In events that no Out names. Two phones can leave more than one. */
function listOpenClockIns(order: Order, driverId: string): ClockEvent[] {
  return order.clockEvents.filter(
    (event) =>
      event.type === 'In' &&
      event.driverId === driverId &&
      listClockOuts(order, event).length === 0,
  );
}

export function isClockedIn(order: Order, driverId: string): boolean {
  return listOpenClockIns(order, driverId).length > 0;
}

/** Sums each In up to its earliest Out. The driver's own open In runs up to `nowMs`. */
export function getTimeOnSiteMs(order: Order, driverId: string, nowMs: number): number {
  let totalMs = 0;
  for (const clockIn of order.clockEvents.filter((event) => event.type === 'In')) {
    const outTimesMs = listClockOuts(order, clockIn).map((event) => Date.parse(event.at));
    if (outTimesMs.length === 0 && clockIn.driverId !== driverId) continue;
    const endMs = outTimesMs.length > 0 ? Math.min(...outTimesMs) : nowMs;
    totalMs += Math.max(0, endMs - Date.parse(clockIn.at));
  }
  return totalMs;
}

/** Builds an Out for each of the driver's open Ins on `order`. */
export function buildClockOutOps(
  order: Order,
  driverId: string,
  at: string,
  source: ClockEvent['source'] = 'Manual',
): OpContent[] {
  return listOpenClockIns(order, driverId).map((clockIn) => ({
    kind: 'clock',
    payload: { orderId: order.id, type: 'Out', at, source, clockInId: clockIn.id },
  }));
}

/** Builds an Out, timed when the order left the route, for each In left open on `closedOrders`. */
export function buildMissingClockOutOps(closedOrders: Order[], driverId: string): OpContent[] {
  return closedOrders.flatMap((order) => buildClockOutOps(order, driverId, getClosedAt(order)));
}

/**
 * Whether `op` is an Out on an order that has left the route. Such an Out stays applied although it
 * is rejected or discarded, because `buildMissingClockOutOps` would otherwise replace it endlessly.
 */
export function isClosedOrderClockOut(op: OpContent, order: Order | undefined): boolean {
  const isClockOut = op.kind === 'clock' && op.payload.type === 'Out';
  return isClockOut && order !== undefined && !isOpenOrder(order);
}
