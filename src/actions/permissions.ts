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
