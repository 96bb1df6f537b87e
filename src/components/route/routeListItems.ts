import type { RouteView } from '@/hooks/useRouteView';
import type { Order } from '@/lib/orders';

export type RouteListItem =
  | { type: 'nextStop' | 'stop' | 'finishedOrder'; key: string; order: Order }
  | { type: 'emptyState' | 'finishedToggle'; key: string };

type ListContent = Pick<RouteView, 'visibleStops' | 'nextStopId' | 'finishedOrders' | 'query'>;

/** Flattens the stops and Finished today into one list, so that both are virtualized. */
export function buildRouteListItems(
  { visibleStops, nextStopId, finishedOrders, query }: ListContent,
  isFinishedExpanded: boolean,
): RouteListItem[] {
  const stopItems = visibleStops.map((order): RouteListItem => ({
    type: order.id === nextStopId ? 'nextStop' : 'stop',
    key: `stop:${order.id}`,
    order,
  }));
  const finishedItems = finishedOrders.map((order): RouteListItem => ({
    type: 'finishedOrder',
    key: `finished:${order.id}`,
    order,
  }));

  // Search results are one list, in which the status badge tells a finished order apart.
  const items = query ? [...stopItems, ...finishedItems] : stopItems;
  if (items.length === 0) items.push({ type: 'emptyState', key: 'emptyState' });
  if (!query && finishedItems.length > 0) {
    items.push({ type: 'finishedToggle', key: 'finishedToggle' });
    if (isFinishedExpanded) items.push(...finishedItems);
  }
  return items;
}

export function getItemKey(item: RouteListItem): string {
  return item.key;
}

export function getItemType(item: RouteListItem): string {
  return item.type;
}
