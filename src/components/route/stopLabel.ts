import { getStatusLabel } from '@/components/order/StatusBadge';
import { formatShortAddress } from '@/lib/address';
import { isOpenOrder, type Order } from '@/lib/orders';

import { PENDING_UPLOAD_LABEL } from './CustomerName';

/** Builds a row's accessible name, which a screen reader speaks in place of the row's content. */
export function buildStopLabel(order: Order, details: (string | null)[]): string {
  return [
    isOpenOrder(order) && `Stop ${order.sequence}`,
    order.customerName,
    `order ${order.orderNumber}`,
    formatShortAddress(order.address),
    getStatusLabel(order),
    order.hasUnsentOps && PENDING_UPLOAD_LABEL,
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
}
