import isEqual from 'lodash/isEqual';

import { isQueuedOp, type Op } from './ops';
import { isOpenOrder, listOpenOrders, type Order, type OrdersById } from './orders';

/** What one pull changed in the driver's list. Each order is its state after the pull. */
export interface RouteChanges {
  assigned: Order[];
  removed: Order[];
  /** Stops whose address, items or dispatch note changed. */
  updated: Order[];
  readdressed: Order[];
  /** Whether the stops that stayed on the route changed their relative order. */
  isReordered: boolean;
}

export const NO_ROUTE_CHANGES: RouteChanges = {
  assigned: [],
  removed: [],
  updated: [],
  readdressed: [],
  isReordered: false,
};

function isRemoval(before: Order | undefined, after: Order, ops: Op[]): boolean {
  if (!before || before.unlistedAt !== null || after.unlistedAt === null) return false;
  if (before.status === 'Removed') return false;
  return isOpenOrder(before) || ops.some((op) => op.payload.orderId === after.id && isQueuedOp(op));
}

export function getRouteChanges(before: OrdersById, after: OrdersById, ops: Op[]): RouteChanges {
  const stopsBefore = listOpenOrders(before);
  const stopsAfter = listOpenOrders(after);
  const idsBefore = new Set(stopsBefore.map(({ id }) => id));
  const idsAfter = new Set(stopsAfter.map(({ id }) => id));
  const retainedBefore = stopsBefore.filter(({ id }) => idsAfter.has(id));
  const retainedAfter = stopsAfter.filter(({ id }) => idsBefore.has(id));

  function listChangedStops(fields: (keyof Order)[]): Order[] {
    return retainedAfter.filter((order) =>
      fields.some((field) => !isEqual(order[field], before[order.id]?.[field])),
    );
  }

  return {
    assigned: stopsAfter.filter(({ id }) => !idsBefore.has(id)),
    removed: Object.values(after).filter((order) => isRemoval(before[order.id], order, ops)),
    updated: listChangedStops(['address', 'lineItems', 'dispatchNotes']),
    readdressed: listChangedStops(['address']),
    isReordered: retainedAfter.some((order, index) => order.id !== retainedBefore[index]?.id),
  };
}
