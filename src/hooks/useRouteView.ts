import { useMemo, useReducer, useState } from 'react';

import type { Order } from '@/lib/orders';
import { filterOrders, searchOrders, type RouteFilter } from '@/lib/routeFilter';
import { countOutcomes } from '@/lib/routeProgress';
import { findNextStop } from '@/lib/stops';

import { useCountIncrease } from './useCountIncrease';
import { useDriverState } from './useDriver';
import { useFocusedDriverState } from './useFocusedDriverState';

/** The route as the filter and the search narrow it. */
export interface RouteView {
  filter: RouteFilter;
  setFilter: (filter: RouteFilter) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
  /** The stops that match `query`, under any filter. */
  matchingStops: Order[];
  /** The stops that match both `query` and `filter`. */
  visibleStops: Order[];
  /** The closed orders that match `query`. */
  finishedOrders: Order[];
  /** The stop to draw as the large card. Search results have none. */
  nextStopId: string | null;
  /** Changes when the list should return to its next stop. A change by dispatch never does that. */
  scrollResetKey: string;
}

export function useRouteView(): RouteView {
  const openOrders = useFocusedDriverState((state) => state.openOrders);
  const closedOrders = useFocusedDriverState((state) => state.closedOrders);
  const skippedOrderIds = useDriverState((state) => state.marks.skippedOrderIds);
  const [filter, setFilter] = useState<RouteFilter>('All');
  const [query, setQuery] = useState<string | null>(null);
  const [scrollResetCount, resetScroll] = useReducer((count: number) => count + 1, 0);

  const matchingStops = useMemo(() => searchOrders(openOrders, query ?? ''), [openOrders, query]);
  const visibleStops = useMemo(() => filterOrders(matchingStops, filter), [matchingStops, filter]);
  const finishedOrders = useMemo(
    () => searchOrders(closedOrders, query ?? ''),
    [closedOrders, query],
  );
  const nextStop = query === null ? findNextStop(visibleStops, skippedOrderIds) : undefined;

  useCountIncrease(skippedOrderIds.length, resetScroll);
  useCountIncrease(countOutcomes(closedOrders), () => {
    setQuery(null);
    if (filterOrders(openOrders, filter).length === 0) setFilter('All');
    resetScroll();
  });

  return {
    filter,
    setFilter,
    query,
    setQuery,
    matchingStops,
    visibleStops,
    finishedOrders,
    nextStopId: nextStop?.id ?? null,
    scrollResetKey: JSON.stringify([filter, query, scrollResetCount]),
  };
}
