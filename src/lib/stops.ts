import type { Order } from './orders';

/** Lists the stops that the driver has not skipped, in the order of `stops`. */
export function listUpcomingStops(stops: Order[], skippedOrderIds: string[]): Order[] {
  return stops.filter(({ id }) => !skippedOrderIds.includes(id));
}

/** Returns the first stop that is not skipped, or the first stop when only skipped ones remain. */
export function findNextStop(stops: Order[], skippedOrderIds: string[]): Order | undefined {
  return listUpcomingStops(stops, skippedOrderIds)[0] ?? stops[0];
}
