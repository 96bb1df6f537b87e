import { formatShortAddress } from './address';
import { formatCount } from './format';
import {
  getWarningNotificationId,
  REORDER_NOTIFICATION_ID,
  SUMMARY_NOTIFICATION_ID,
} from './notificationIds';
import type { Order } from './orders';
import type { RouteChanges } from './routeChanges';
import { listNewWarnings, type DestinationWarning, type RouteMarks } from './routeMarks';
import { findNextStop } from './stops';

const MAX_SEPARATE_NOTICE_COUNT = 3;
const WARNING_TITLES = {
  addressChanged: 'The address you’re driving to changed',
  removed: 'The stop you’re driving to was removed',
};

/** A route change to tell the driver: in the app in the foreground, otherwise as a notification. */
export interface Notice {
  /** For `assigned` and `removed`, the order's id. */
  id: string;
  type: 'assigned' | 'removed' | 'summary' | 'reordered' | 'destination';
  title: string;
  body: string;
  /** Whether a `destination` notice has a stop to offer in place of the changed one. */
  hasNewDestination?: boolean;
}

/** Lists the stops of the directions that replace those that `warning` is about. */
export function listNewDestinations(
  warning: DestinationWarning,
  openOrders: Order[],
  { navigatedOrderIds, skippedOrderIds }: RouteMarks,
): Order[] {
  const orderIds = warning.isLaterStop
    ? navigatedOrderIds.filter((id) => !skippedOrderIds.includes(id))
    : [warning.orderId];
  const stops = orderIds.flatMap((orderId) => openOrders.filter(({ id }) => id === orderId));
  const nextStop = findNextStop(openOrders, skippedOrderIds);
  return stops.length === 0 && nextStop ? [nextStop] : stops;
}

function describeStop(order: Order): string {
  return `${order.customerName}, ${formatShortAddress(order.address)}`;
}

function describeNextStop(nextStop: Order | undefined): string {
  return nextStop ? `Next stop: ${describeStop(nextStop)}.` : 'You have no stops left.';
}

export function buildWarningNotice(
  warning: DestinationWarning,
  openOrders: Order[],
  marks: RouteMarks,
): Notice {
  const subject = `${warning.customerName} (#${warning.orderNumber})`;
  const [newDestination] = listNewDestinations(warning, openOrders, marks);
  const readdressedStop = openOrders.find(({ id }) => id === warning.orderId);
  return {
    id: getWarningNotificationId(warning.orderId),
    type: 'destination',
    title: warning.isLaterStop ? 'A stop in your directions changed' : WARNING_TITLES[warning.type],
    body: readdressedStop
      ? `${subject} is now at ${formatShortAddress(readdressedStop.address)}.`
      : `Dispatch removed ${subject}. ${describeNextStop(newDestination)}`,
    hasNewDestination: newDestination !== undefined,
  };
}

function buildAssignmentNotices(assigned: Order[], removed: Order[]): Notice[] {
  if (assigned.length + removed.length > MAX_SEPARATE_NOTICE_COUNT) {
    const body = [
      assigned.length > 0 && `${formatCount(assigned.length, 'order')} assigned`,
      removed.length > 0 && `${formatCount(removed.length, 'order')} removed from your queue`,
    ]
      .filter(Boolean)
      .join(', ');
    return [{ id: SUMMARY_NOTIFICATION_ID, type: 'summary', title: 'Your route changed', body }];
  }

  function buildNotice(order: Order, type: Notice['type'], title: string): Notice {
    return { id: order.id, type, title, body: `#${order.orderNumber} · ${describeStop(order)}` };
  }
  return [
    ...assigned.map((order) => buildNotice(order, 'assigned', 'New order assigned')),
    ...removed.map((order) => buildNotice(order, 'removed', 'Removed from your queue')),
  ];
}

/** Builds the notices for one pull. `marks` is from before it and `openOrders` from after it. */
export function buildNotices(
  changes: RouteChanges,
  marks: RouteMarks,
  openOrders: Order[],
): Notice[] {
  const { navigatedOrderIds, skippedOrderIds } = marks;
  const notices = listNewWarnings(marks, changes).map((warning) =>
    buildWarningNotice(warning, openOrders, marks),
  );
  const removedWithoutWarning = changes.removed.filter(({ id }) => !navigatedOrderIds.includes(id));
  notices.push(...buildAssignmentNotices(changes.assigned, removedWithoutWarning));
  if (changes.isReordered) {
    notices.push({
      id: REORDER_NOTIFICATION_ID,
      type: 'reordered',
      title: 'Route order changed',
      body: describeNextStop(findNextStop(openOrders, skippedOrderIds)),
    });
  }
  return notices;
}
