import noop from 'lodash/noop';

import type { Address } from '@/api/types';
import { getNavigateDisabledReason } from '@/lib/actionRules';
import { formatFullAddress } from '@/lib/address';
import { assertAllowed } from '@/lib/errors';
import {
  listNavigationApps,
  sortByPreference,
  type NavigationApp,
  type NavigationPreferences,
} from '@/lib/navigationApps';
import {
  buildNavigationUrl,
  countNavigableStops,
  type NavigationOptions,
} from '@/lib/navigationUrls';
import { listNewDestinations } from '@/lib/notices';
import { requireOrder } from '@/store/selectors';

import { dismissDestinationWarning, updateMarks } from './routeMarks';
import type { DriverServices } from './services';

/** Lists the installed navigation apps, the platform's default first. */
export async function listInstalledApps({ device }: DriverServices): Promise<NavigationApp[]> {
  const apps = listNavigationApps(device.info);
  const results = await Promise.all(apps.map((app) => device.links.canOpenUrl(app.detectionUrl)));
  return apps.filter((_, index) => results[index]);
}

export function getNavigationOptions(
  { device, store }: DriverServices,
  app: NavigationApp,
): NavigationOptions {
  const { avoidedRoadTypes } = store.getState().navigationPreferences;
  return { app, system: device.info, avoidedRoadTypes };
}

/** Tries the chosen app, then the others. Resolves to the number of stops that were handed over. */
async function openNavigationApp(driver: DriverServices, stops: Address[]): Promise<number> {
  const { navigationPreferences } = driver.store.getState();
  const installedApps = await listInstalledApps(driver);
  const isWazeInstalled = installedApps.some(({ id }) => id === 'waze');
  for (const app of sortByPreference(installedApps, navigationPreferences)) {
    const options = { ...getNavigationOptions(driver, app), isWazeInstalled };
    const stopCount = countNavigableStops(stops, options);
    const url = buildNavigationUrl(stops.slice(0, stopCount), options);
    if (await driver.device.links.openUrl(url)) return stopCount;
  }
  return 0;
}

/**
 * Starts directions through as many of `orderIds` as the navigation app takes. Resolves to false
 * when no app opened. `byAddress` ignores the orders' coordinates.
 */
export async function navigateToStops(
  driver: DriverServices,
  orderIds: string[],
  { byAddress = false }: { byAddress?: boolean } = {},
): Promise<boolean> {
  const stateAtStart = driver.store.getState();
  for (const orderId of orderIds) {
    assertAllowed(getNavigateDisabledReason(requireOrder(stateAtStart, orderId)));
  }
  // Stored before the addresses are read, so that a change during the hand-off also warns.
  // A failed write must not prevent navigation.
  await updateMarks(driver, () => ({ navigatedOrderIds: orderIds })).catch(noop);
  const stops = orderIds.map((orderId) => {
    const { address } = requireOrder(driver.store.getState(), orderId);
    return byAddress ? { ...address, lat: null, lng: null } : address;
  });
  const stopCount = await openNavigationApp(driver, stops);
  if (stopCount === 0) {
    const { navigatedOrderIds } = stateAtStart.marks;
    await updateMarks(driver, () => ({ navigatedOrderIds }));
    return false;
  }

  await updateMarks(driver, () => ({
    navigatedOrderIds: orderIds.slice(0, stopCount),
    arrivalOrderId: orderIds[0] ?? null,
  }));
  return true;
}

/**
 * Starts the directions that the warning about `orderId` offers, and dismisses the warning.
 * Resolves to false, and keeps the warning, when nothing opened.
 */
export async function navigateToNewDestination(
  driver: DriverServices,
  orderId: string,
): Promise<boolean> {
  const { marks, openOrders } = driver.store.getState();
  const warning = marks.destinationWarnings.find((candidate) => candidate.orderId === orderId);
  const stops = warning ? listNewDestinations(warning, openOrders, marks) : [];
  const stopIds = stops.map(({ id }) => id);
  if (stopIds.length === 0 || !(await navigateToStops(driver, stopIds))) return false;
  await dismissDestinationWarning(driver, orderId);
  return true;
}

export async function copyAddress(
  { device, store }: DriverServices,
  orderId: string,
): Promise<void> {
  const { address } = requireOrder(store.getState(), orderId);
  await device.clipboard.copyText(formatFullAddress(address));
}

export function setNavigationPreferences(
  { store }: DriverServices,
  changes: Partial<NavigationPreferences>,
): Promise<void> {
  return store.updateData(({ navigationPreferences }) => ({
    navigationPreferences: { ...navigationPreferences, ...changes },
  }));
}
