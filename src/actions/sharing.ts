import { getSharingNotificationId, parseSharingId } from '@/lib/notificationIds';

import type { DriverServices } from './services';

async function updateSharingNotification(
  { device, store }: DriverServices,
  sharingId: string | null,
): Promise<void> {
  const expectedId = sharingId === null ? null : getSharingNotificationId(sharingId);
  const shownIds = await device.notifications.listNotificationIds();
  for (const id of shownIds) {
    const isStale = parseSharingId(id) !== null && id !== expectedId;
    if (isStale) await device.notifications.dismissNotification(id);
  }
  if (expectedId === null || shownIds.includes(expectedId)) return;
  await device.notifications.showNotification({
    id: expectedId,
    category: 'sharing',
    title: 'Sharing your location',
    body: `${store.getState().session.tenant.name} can see where you are while you’re on the clock.`,
  });
}

/** Makes the location updates and the persistent notification match the stored shift. */
export function applySharingState(driver: DriverServices): Promise<void> {
  const { appLifecycle, location } = driver.device;
  return driver.sharingMutex.runExclusive(async () => {
    const { sharingId } = driver.store.getState().shift;
    if (sharingId === null) await location.stopUpdates();
    // Android refuses to start from the background. Entering the foreground applies this again.
    else if (appLifecycle.isForeground()) await location.startUpdates();
    await updateSharingNotification(driver, sharingId);
  });
}

/** Posts the persistent notification again if the driver has swiped it away. */
export function restoreSharingNotification(driver: DriverServices): Promise<void> {
  return driver.sharingMutex.runExclusive(() =>
    updateSharingNotification(driver, driver.store.getState().shift.sharingId),
  );
}
