import type { OrderStatus } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import type { Tone } from '@/constants/theme';
import { isRemovedByDispatch, type Order } from '@/lib/orders';

const BADGES_BY_STATUS: Record<OrderStatus, { label: string; tone: Tone }> = {
  Ready: { label: 'Ready', tone: 'highlight' },
  OnTruck: { label: 'On Truck', tone: 'success' },
  Complete: { label: 'Complete', tone: 'success' },
  Undeliverable: { label: 'Undeliverable', tone: 'danger' },
  Removed: { label: 'Removed', tone: 'neutral' },
};

function getBadge(order: Order) {
  return BADGES_BY_STATUS[isRemovedByDispatch(order) ? 'Removed' : order.status];
}

/** Returns the badge's text, for the accessible name of a control that contains the badge. */
export function getStatusLabel(order: Order): string {
  return getBadge(order).label;
}

export function StatusBadge({ order }: { order: Order }) {
  return <Badge {...getBadge(order)} />;
}
