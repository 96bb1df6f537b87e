import { isQueuedOp, type Op } from './ops';
import { hasOpenStatus, isRemovedByDispatch, type OrdersById } from './orders';
import { MINUTE_MS } from './time';

/** The minimum time between two texts for one order. */
export const TEXT_INTERVAL_MS = 15 * MINUTE_MS;
const TEXT_LIFETIME_MS = 15 * MINUTE_MS;

/** Returns the error code for a queued text that must no longer be sent, otherwise null. */
export function getTextCancellationCode(op: Op, orders: OrdersById, nowMs: number): string | null {
  if (op.kind !== 'message' || op.payload.channel !== 'Sms' || !isQueuedOp(op)) return null;
  const order = orders[op.payload.orderId];
  if (order && isRemovedByDispatch(order)) return 'order_reassigned';
  if (order && !hasOpenStatus(order)) return 'order_finished';
  return nowMs - Date.parse(op.payload.requestedAt) >= TEXT_LIFETIME_MS ? 'expired' : null;
}

export function cancelObsoleteTexts(ops: Op[], orders: OrdersById, nowMs: number): Op[] {
  return ops.map((op) => {
    const code = getTextCancellationCode(op, orders, nowMs);
    return code === null ? op : { ...op, state: 'Cancelled', lastError: code };
  });
}
