import { canShareLocation } from '@/lib/shift';

import type { DriverServices } from './services';
import { applySharingState } from './sharing';
import { stopSharing } from './shift';

/** Reads the permissions, which can change in the system settings, and makes sharing follow them. */
export async function refreshPermissions(driver: DriverServices): Promise<void> {
  const [locationAccess, notificationPermission] = await Promise.all([
    driver.device.location.getAccess(),
    driver.device.notifications.getPermission(),
  ]);
  driver.store.setStatus({ locationAccess, notificationPermission });
  await (canShareLocation(locationAccess) ? applySharingState(driver) : stopSharing(driver));
}

/** Skips the restart of location updates that `refreshPermissions` causes, unless it is needed. */
export async function refreshChangedPermissions(driver: DriverServices): Promise<void> {
  const locationAccess = await driver.device.location.getAccess();
  if (locationAccess !== driver.store.getState().locationAccess) await refreshPermissions(driver);
}
