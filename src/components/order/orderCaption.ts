import type { Order } from '@/lib/orders';

/** "#10482 · Sam Rivera" */
export function formatOrderCaption(order: Order): string {
  return `#${order.orderNumber} · ${order.customerName}`;
}
