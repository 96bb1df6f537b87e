import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { haveSameItems } from './arrays';
import { isClosedOrderClockOut } from './clock';
import { isFailedOp, isRejectedOp, isUnsentOp, type Op } from './ops';
import {
  hasOpenStatus,
  type CustomerMessage,
  type Order,
  type OrdersById,
  type SendState,
  type StoredOrder,
} from './orders';
import { TEXT_INTERVAL_MS } from './textMessages';

// Keeps an order's object identity while its inputs are unchanged, so its row does not re-render.
const resultCache = new WeakMap<StoredOrder, { ops: Op[]; order: Order }>();

function getSendState(op: Op): SendState {
  if (isFailedOp(op)) return 'failed';
  return op.state === 'Acknowledged' ? 'sent' : 'pending';
}

function hasRecord(order: StoredOrder, recordId: string): boolean {
  const { notes, photos, signatures, clockEvents, outcomes, messages } = order;
  return [notes, photos, signatures, clockEvents, outcomes, messages].some((records) =>
    records.some(({ id }) => id === recordId),
  );
}

function applyMessageOp(order: Order, op: Op & { kind: 'message' }, driverId: string): Order {
  const hasFailed = isRejectedOp(op) || op.state === 'Cancelled';
  const message: CustomerMessage = {
    ...op.payload,
    id: op.id,
    driverId,
    status: hasFailed ? 'Failed' : 'Queued',
    error: hasFailed ? op.lastError : null,
  };
  const smsAvailableAt =
    message.channel === 'Sms' && !hasFailed
      ? new Date(Date.parse(message.requestedAt) + TEXT_INTERVAL_MS).toISOString()
      : order.smsAvailableAt;
  return { ...order, messages: [...order.messages, message], smsAvailableAt };
}

function applyOp(order: Order, op: Op, driverId: string): Order {
  const record = { id: op.id, driverId };
  const localRecord = { ...record, sendState: getSendState(op) };
  const mediaRecord = { ...localRecord, remoteKey: op.remoteKey };
  const isReverted = op.state === 'Reverted';
  switch (op.kind) {
    case 'note':
      return { ...order, notes: [...order.notes, { ...localRecord, ...op.payload }] };
    case 'photo':
      return { ...order, photos: [...order.photos, { ...mediaRecord, ...op.payload }] };
    case 'signature':
      return { ...order, signatures: [...order.signatures, { ...mediaRecord, ...op.payload }] };
    case 'message':
      return applyMessageOp(order, op, driverId);
    case 'markOnTruck':
      return isReverted || order.status !== 'Ready' ? order : { ...order, status: 'OnTruck' };
    case 'clock': {
      if (isReverted && !isClosedOrderClockOut(op, order)) return order;
      const clockEvent = { ...record, clockInId: null, ...op.payload };
      return { ...order, clockEvents: [...order.clockEvents, clockEvent] };
    }
    case 'outcome': {
      if (isReverted || !hasOpenStatus(order)) return order;
      const { orderId, type, at, reasonCode = null, reasonText = null } = op.payload;
      const outcome = { ...record, orderId, type, at, reasonCode, reasonText };
      return { ...order, status: type, outcomes: [...order.outcomes, outcome] };
    }
  }
}

function applyOrderOps(storedOrder: StoredOrder, ops: Op[], driverId: string): Order {
  const cached = resultCache.get(storedOrder);
  if (cached && haveSameItems(cached.ops, ops)) return cached.order;

  let order: Order = { ...storedOrder, hasUnsentOps: ops.some(isUnsentOp) };
  for (const op of ops) {
    if (!hasRecord(storedOrder, op.id)) order = applyOp(order, op, driverId);
  }
  resultCache.set(storedOrder, { ops, order });
  return order;
}

/** Computes what the driver sees: the server's orders with the device's ops applied in order. */
export function applyOps(
  storedOrders: Record<string, StoredOrder>,
  ops: Op[],
  driverId: string,
): OrdersById {
  const opsByOrderId = groupBy(ops, (op) => op.payload.orderId);
  return mapValues(storedOrders, (storedOrder) =>
    applyOrderOps(storedOrder, opsByOrderId[storedOrder.id] ?? [], driverId),
  );
}
