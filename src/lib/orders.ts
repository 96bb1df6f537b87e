import type { ServerOrder } from '@/api/types';

export type SendState = 'sent' | 'pending' | 'failed';

/** `sendState` is absent on records that came from the server. */
type LocalRecord<Fields> = Fields & { sendState?: SendState };
type MediaRecord<Fields> = LocalRecord<Omit<Fields, 'remoteKey'> & { remoteKey: string | null }>;

export type Note = LocalRecord<ServerOrder['notes'][number]>;
export type Photo = MediaRecord<ServerOrder['photos'][number]>;
export type Signature = MediaRecord<ServerOrder['signatures'][number]>;
export type CustomerMessage = Omit<ServerOrder['messages'][number], 'error'> & {
  error: string | null;
};

/** An order as the last pull left it. */
export interface StoredOrder extends ServerOrder {
  /** When a pull first omitted the order from `orderIds`; null while the server lists it. */
  unlistedAt: string | null;
}

/** An order as the driver sees it: the stored order with the queued ops applied. */
export interface Order extends Omit<StoredOrder, 'notes' | 'photos' | 'signatures' | 'messages'> {
  notes: Note[];
  photos: Photo[];
  signatures: Signature[];
  messages: CustomerMessage[];
  hasUnsentOps: boolean;
}

export type OrdersById = Record<string, Order>;

export function hasOpenStatus(order: Order): boolean {
  return order.status === 'Ready' || order.status === 'OnTruck';
}

/** Whether the order is a stop on the route. */
export function isOpenOrder(order: Order): boolean {
  return hasOpenStatus(order) && order.unlistedAt === null;
}

export function isRemovedByDispatch(order: Order): boolean {
  return hasOpenStatus(order) && order.unlistedAt !== null;
}

/** Proof from before a reopen belongs to an earlier attempt, and stays out of the PDF. */
export function isCurrentAttempt(order: Order, capturedAt: string): boolean {
  return order.reopenedAt === null || Date.parse(capturedAt) > Date.parse(order.reopenedAt);
}

/** Returns when an order that is not open left the route. */
export function getClosedAt(order: Order): string {
  const outcome = order.outcomes.findLast(({ type }) => type === order.status);
  return outcome?.at ?? order.unlistedAt ?? order.updatedAt;
}

function getAssignedTimeMs(order: Order): number {
  return order.assignedAt === null ? 0 : Date.parse(order.assignedAt);
}

/** An order assigned with a sequence that another stop has goes before that stop. */
function compareBySequence(first: Order, second: Order): number {
  return first.sequence - second.sequence || getAssignedTimeMs(second) - getAssignedTimeMs(first);
}

/** Lists the route's stops by sequence. */
export function listOpenOrders(orders: OrdersById): Order[] {
  return Object.values(orders).filter(isOpenOrder).sort(compareBySequence);
}

/** Lists the orders that have left the route, the most recent first. */
export function listClosedOrders(orders: OrdersById): Order[] {
  return Object.values(orders)
    .filter((order) => !isOpenOrder(order))
    .sort((first, second) => Date.parse(getClosedAt(second)) - Date.parse(getClosedAt(first)));
}

/** Returns the part of the total that subtotal and tax do not explain, such as a discount. */
export function getAdjustmentCents(order: Order): number {
  return order.total - order.subtotal - order.tax;
}

/** Counts the pieces to hand over. A measured line (2.5 yards) is one; a return is none. */
export function countItems(order: Order): number {
  return order.lineItems
    .filter(({ qty }) => qty > 0)
    .reduce((count, { qty }) => count + (Number.isInteger(qty) ? qty : 1), 0);
}
