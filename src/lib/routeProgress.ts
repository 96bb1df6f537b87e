import { hasOpenStatus, type Order } from './orders';

/** Counts the stops that the driver went to, delivered or not. A removed order is not one. */
export function countDoneStops(orders: Order[]): number {
  return orders.filter(({ status }) => status === 'Complete' || status === 'Undeliverable').length;
}

/** Counts the orders that the driver closed, as opposed to those that dispatch removed. */
export function countOutcomes(orders: Order[]): number {
  return orders.filter((order) => !hasOpenStatus(order)).length;
}
