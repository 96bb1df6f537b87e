import { getNavigationOptions } from '@/actions/navigation';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useInstalledApps } from '@/hooks/useInstalledApps';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';
import { sortByPreference } from '@/lib/navigationApps';
import { countNavigableStops } from '@/lib/navigationUrls';
import { filterOrders, type RouteFilter } from '@/lib/routeFilter';
import { listUpcomingStops } from '@/lib/stops';

import { CardAction } from './CardAction';

/** Hidden unless the navigation app would take at least two of the stops in `filter`. */
export function NavigateNextStopsAction({ filter }: { filter: RouteFilter }) {
  const driver = useDriver();
  const navigateToStops = useNavigateToStops();
  const installedApps = useInstalledApps();
  const preferences = useDriverState((state) => state.navigationPreferences);
  const stops = useDriverState(({ openOrders, marks }) =>
    listUpcomingStops(filterOrders(openOrders, filter), marks.skippedOrderIds),
  );
  const [app] = sortByPreference(installedApps ?? [], preferences);
  if (!app) return null;

  const addresses = stops.map(({ address }) => address);
  const stopCount = countNavigableStops(addresses, getNavigationOptions(driver, app));
  if (stopCount < 2) return null;

  return (
    <CardAction
      label={`Navigate next ${stopCount} stops`}
      icon="route"
      onPress={() => navigateToStops(stops.slice(0, stopCount).map(({ id }) => id))}
    />
  );
}
