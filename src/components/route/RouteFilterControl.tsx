import { SegmentedControl } from '@/components/core/SegmentedControl';
import type { Order } from '@/lib/orders';
import { filterOrders, type RouteFilter } from '@/lib/routeFilter';

const FILTERS: RouteFilter[] = ['All', 'Ready', 'OnTruck'];

export const FILTER_LABELS: Record<RouteFilter, string> = {
  All: 'All',
  Ready: 'Ready',
  OnTruck: 'On Truck',
};

interface RouteFilterControlProps {
  /** The stops that the segments count. */
  stops: Order[];
  value: RouteFilter;
  onChange: (filter: RouteFilter) => void;
}

export function RouteFilterControl({ stops, value, onChange }: RouteFilterControlProps) {
  const segments = FILTERS.map((filter) => ({
    value: filter,
    label: FILTER_LABELS[filter],
    count: filterOrders(stops, filter).length,
  }));
  return (
    <SegmentedControl label="Filter stops" segments={segments} value={value} onChange={onChange} />
  );
}
