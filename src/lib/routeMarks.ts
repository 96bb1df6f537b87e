import pickBy from 'lodash/pickBy';

import { isOpenOrder, type OrdersById } from './orders';
import type { RouteChanges } from './routeChanges';

export type ChangeMark = 'New' | 'Updated';

/** Dispatch changed a stop after the driver handed it to the navigation app. */
export interface DestinationWarning {
  type: 'removed' | 'addressChanged';
  orderId: string;
  orderNumber: string;
  customerName: string;
  /** Whether the hand-off has another stop before this one. */
  isLaterStop: boolean;
}

/** Route state that exists only on this phone. */
export interface RouteMarks {
  /** By order id, until the driver opens the order. */
  changeMarks: Record<string, ChangeMark>;
  skippedOrderIds: string[];
  /** The stops in the last hand-off to the navigation app that the driver has not reached. */
  navigatedOrderIds: string[];
  /** The stop for which Route offers Clock in. */
  arrivalOrderId: string | null;
  destinationWarnings: DestinationWarning[];
}

export const EMPTY_ROUTE_MARKS: RouteMarks = {
  changeMarks: {},
  skippedOrderIds: [],
  navigatedOrderIds: [],
  arrivalOrderId: null,
  destinationWarnings: [],
};

export function listNewWarnings(marks: RouteMarks, changes: RouteChanges): DestinationWarning[] {
  const firstStopId = marks.navigatedOrderIds.find((id) => !marks.skippedOrderIds.includes(id));
  return [...changes.removed, ...changes.readdressed]
    .filter((order) => marks.navigatedOrderIds.includes(order.id))
    .map((order) => ({
      type: isOpenOrder(order) ? 'addressChanged' : 'removed',
      orderId: order.id,
      orderNumber: order.orderNumber,
      customerName: order.customerName,
      isLaterStop: order.id !== firstStopId,
    }));
}

export function markRouteChanges(marks: RouteMarks, changes: RouteChanges): RouteMarks {
  const changeMarks = { ...marks.changeMarks };
  for (const order of changes.updated) changeMarks[order.id] ??= 'Updated';
  for (const order of changes.assigned) changeMarks[order.id] = 'New';

  const newWarnings = listNewWarnings(marks, changes);
  const warnedIds = new Set<string | null>(newWarnings.map(({ orderId }) => orderId));
  const olderWarnings = marks.destinationWarnings.filter(({ orderId }) => !warnedIds.has(orderId));
  return {
    ...marks,
    changeMarks,
    // The driver would be arriving at the old address.
    arrivalOrderId: warnedIds.has(marks.arrivalOrderId) ? null : marks.arrivalOrderId,
    destinationWarnings: [...olderWarnings, ...newWarnings],
  };
}

/** Drops the marks and warnings that no longer describe `orders`. */
export function pruneRouteMarks(marks: RouteMarks, orders: OrdersById): RouteMarks {
  function isStop(orderId: string | null): boolean {
    const order = orderId === null ? undefined : orders[orderId];
    return order !== undefined && isOpenOrder(order);
  }

  return {
    changeMarks: pickBy(marks.changeMarks, (_, orderId) => isStop(orderId)),
    skippedOrderIds: marks.skippedOrderIds.filter(isStop),
    navigatedOrderIds: marks.navigatedOrderIds.filter(isStop),
    arrivalOrderId: isStop(marks.arrivalOrderId) ? marks.arrivalOrderId : null,
    destinationWarnings: marks.destinationWarnings.filter(({ type, orderId }) =>
      type === 'removed' ? !isStop(orderId) : isStop(orderId),
    ),
  };
}
