import sortBy from 'lodash/sortBy';

import type { OrderDelta, PushMessage, ServerOrder } from '@/api/types';
import { getTimestamp, HOUR_MS } from '@/lib/time';

import { ApiError } from './apiError';

const FINISHED_ORDER_VISIBILITY_MS = 36 * HOUR_MS;

type PushListener = (driverId: string, message: PushMessage) => void;

interface OrderRow {
  order: ServerOrder;
  /** Every driver that the order was ever assigned to. */
  driverIds: Set<string>;
  reopenRevision: number;
  finishedAtMs: number | null;
}

/** What the back office can do. Each change takes the next revision and sends its push. */
export interface Dispatch {
  /** Stores each order and assigns it to its `assignedDriverId`. */
  addOrders(...orders: ServerOrder[]): void;
  getOrder(orderId: string): ServerOrder;
  updateOrder(orderId: string, changes: Partial<ServerOrder>): void;
  /** Skips a finished or Removed order: only `reopenOrder` brings one back. */
  assignOrder(orderId: string, driverId: string): void;
  unassignOrder(orderId: string): void;
  reopenOrder(orderId: string): void;
}

export interface Orders {
  dispatch: Dispatch;
  getRevision(): number;
  getDelta(driverId: string, since: number): OrderDelta;
  /** Throws `order_not_found` unless the order was ever assigned to `driverId`. */
  getDriverRow(driverId: string, orderId: string): OrderRow;
  onPush(listener: PushListener): void;
}

export function isFinished({ status }: ServerOrder): boolean {
  return status === 'Complete' || status === 'Undeliverable';
}

export function createOrders(): Orders {
  const rows = new Map<string, OrderRow>();
  const pushListeners: PushListener[] = [];
  let revision = 0;

  function getRow(orderId: string): OrderRow {
    const row = rows.get(orderId);
    if (!row) throw new Error(`No order has id ${orderId}`);
    return row;
  }

  function sendPush(driverId: string | null, message: PushMessage): void {
    if (driverId !== null) pushListeners.forEach((listener) => listener(driverId, message));
  }

  function updateOrder(orderId: string, changes: Partial<ServerOrder>): void {
    const row = getRow(orderId);
    const previousDriverId = row.order.assignedDriverId;
    revision += 1;
    row.order = { ...row.order, ...changes, revision, updatedAt: getTimestamp() };
    row.finishedAtMs = isFinished(row.order) ? (row.finishedAtMs ?? Date.now()) : null;

    const driverId = row.order.assignedDriverId;
    if (driverId !== null) row.driverIds.add(driverId);
    if (driverId === previousDriverId) {
      sendPush(driverId, { type: 'routeChanged' });
    } else {
      sendPush(previousDriverId, { type: 'removed', orderId });
      sendPush(driverId, { type: 'assigned', orderId });
    }
  }

  function addOrder(order: ServerOrder): void {
    rows.set(order.id, {
      order: { ...order, assignedDriverId: null },
      driverIds: new Set(),
      reopenRevision: 0,
      finishedAtMs: null,
    });
    updateOrder(order.id, { assignedDriverId: order.assignedDriverId });
  }

  const dispatch: Dispatch = {
    addOrders: (...orders) => orders.forEach(addOrder),
    getOrder: (orderId) => getRow(orderId).order,
    updateOrder,
    assignOrder(orderId, assignedDriverId) {
      const { order } = getRow(orderId);
      const isClosed = isFinished(order) || order.status === 'Removed';
      if (isClosed || order.assignedDriverId === assignedDriverId) return;
      updateOrder(orderId, { assignedDriverId, status: 'Ready' });
    },
    unassignOrder: (orderId) => updateOrder(orderId, { assignedDriverId: null }),
    reopenOrder(orderId) {
      updateOrder(orderId, { status: 'Ready', assignedDriverId: null });
      getRow(orderId).reopenRevision = revision;
    },
  };

  function getDelta(driverId: string, since: number): OrderDelta {
    const minFinishedAtMs = Date.now() - FINISHED_ORDER_VISIBILITY_MS;
    const readableOrders = sortBy([...rows.values()], ({ order }) => order.sequence)
      .filter(({ finishedAtMs }) => finishedAtMs === null || finishedAtMs > minFinishedAtMs)
      .map(({ order }) => order)
      .filter((order) => order.assignedDriverId === driverId);
    return {
      revision,
      orderIds: readableOrders.map(({ id }) => id),
      orders: readableOrders.filter((order) => order.revision > since || since > revision),
    };
  }

  return {
    dispatch,
    getRevision: () => revision,
    getDelta,
    getDriverRow(driverId, orderId) {
      const row = rows.get(orderId);
      if (!row?.driverIds.has(driverId)) throw new ApiError(422, 'order_not_found');
      return row;
    },
    onPush: (listener) => void pushListeners.push(listener),
  };
}
