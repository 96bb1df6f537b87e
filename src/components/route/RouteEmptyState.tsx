import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { useDriverState } from '@/hooks/useDriver';
import { useRefreshRoute } from '@/hooks/useRefreshRoute';
import type { RouteView } from '@/hooks/useRouteView';
import { countDoneStops } from '@/lib/routeProgress';
import { selectIsRouteLoaded, selectIsRouteLoading } from '@/store/selectors';

import { RouteSkeleton } from './RouteSkeleton';

const WINDOW_HEIGHT_FRACTION = 0.58;

/** Says why the list has no stop, and what to do next. */
export function RouteEmptyState({ view }: { view: RouteView }) {
  const { height } = useWindowDimensions();
  // During a search the message stays at the top, clear of the keyboard.
  const minHeight = view.query === null ? height * WINDOW_HEIGHT_FRACTION : 0;
  return (
    <View style={{ minHeight }}>
      <EmptyStateContent view={view} />
    </View>
  );
}

function EmptyStateContent({ view }: { view: RouteView }) {
  const isLoading = useDriverState(selectIsRouteLoading);
  const isLoaded = useDriverState(selectIsRouteLoaded);
  const isOnline = useDriverState((state) => state.isOnline);
  const hasDoneStops = useDriverState((state) => countDoneStops(state.closedOrders) > 0);
  const refresh = useRefreshRoute();
  const refreshProps = {
    icon: 'refresh',
    isLoading: refresh.isPending,
    onPress: refresh.run,
  } as const;

  if (isLoading) return <RouteSkeleton />;

  if (!isLoaded) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Couldn’t load your route"
        body={
          isOnline
            ? 'Your company’s server didn’t send it. Try again in a moment.'
            : 'You’re offline. It will load as soon as you’re connected.'
        }
      >
        <Button label="Retry" {...refreshProps} />
      </EmptyState>
    );
  }

  if (view.matchingStops.length > 0) {
    return (
      <EmptyState
        icon="filter-list"
        title="No orders in this filter"
        body={
          view.filter === 'Ready'
            ? 'These orders are all on the truck.'
            : 'These orders aren’t on the truck yet.'
        }
      >
        <Button label="Show all" variant="secondary" onPress={() => view.setFilter('All')} />
      </EmptyState>
    );
  }

  if (view.query) {
    return (
      <EmptyState
        icon="search-off"
        title="No stops match"
        body="Try a customer, address, order number or item."
      />
    );
  }

  return (
    <EmptyState
      icon={hasDoneStops ? 'task-alt' : 'local-shipping'}
      tone={hasDoneStops ? 'success' : 'highlight'}
      title="No orders assigned"
      body={
        hasDoneStops
          ? 'You’ve finished every stop. New orders will appear here.'
          : 'Orders appear here as soon as dispatch assigns them to you.'
      }
    >
      <Button label="Refresh" variant="secondary" {...refreshProps} />
    </EmptyState>
  );
}
