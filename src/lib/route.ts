import dayjs from 'dayjs';

import type { OrderDelta } from '@/api/types';

import type { Op } from './ops';
import { getClosedAt, isOpenOrder, type OrdersById, type StoredOrder } from './orders';

export interface StoredRoute {
  /** The cursor for the next pull; null until one pull has been stored. */
  revision: number | null;
  orders: Record<string, StoredOrder>;
}

export const EMPTY_ROUTE: StoredRoute = { revision: null, orders: {} };

/** Applies a pull's response. Orders that it does not change keep their object identity. */
export function mergeDelta(route: StoredRoute, delta: OrderDelta, pulledAt: string): StoredRoute {
  const listedIds = new Set(delta.orderIds);
  const orders: Record<string, StoredOrder> = {};
  for (const order of Object.values(route.orders)) {
    const unlistedAt = listedIds.has(order.id) ? null : (order.unlistedAt ?? pulledAt);
    orders[order.id] = unlistedAt === order.unlistedAt ? order : { ...order, unlistedAt };
  }
  for (const order of delta.orders) {
    orders[order.id] = { ...order, unlistedAt: null };
  }
  return { revision: delta.revision, orders };
}

/**
 * Drops the acknowledged ops whose effect a pull includes, and reverts the rejected ones.
 * Only ops that were answered before the pull began, as in `opsAtPullStart`, qualify.
 */
export function settleOps(ops: Op[], opsAtPullStart: Op[], delta: OrderDelta): Op[] {
  const listedIds = new Set(delta.orderIds);
  // Ops are immutable, so the same object means that the state has not changed since.
  const unchangedOps = new Set(opsAtPullStart);
  return ops.flatMap((op): Op[] => {
    if (!unchangedOps.has(op)) return [op];
    if (op.state === 'Rejected') return [{ ...op, state: 'Reverted' }];
    return op.state === 'Acknowledged' && listedIds.has(op.payload.orderId) ? [] : [op];
  });
}

/** Lists the orders that left the route before today and hold no unsent work. */
export function listExpiredOrderIds(orders: OrdersById, nowMs: number): string[] {
  const midnightMs = dayjs(nowMs).startOf('day').valueOf();
  return Object.values(orders)
    .filter((order) => !isOpenOrder(order) && !order.hasUnsentOps)
    .filter((order) => Date.parse(getClosedAt(order)) < midnightMs)
    .map((order) => order.id);
}
