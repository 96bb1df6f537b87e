import { Mutex } from 'async-mutex';

import { navigateToNewDestination } from '@/actions/navigation';
import { openNotice } from '@/actions/notices';
import type { DriverServices, Services } from '@/actions/services';
import { stopSharingById } from '@/actions/shift';
import { restoreSession } from '@/actions/signIn';
import { logOut } from '@/actions/signOut';
import type { NotificationResponse } from '@/device/notifications';
import { parseSharingId, parseWarningOrderId } from '@/lib/notificationIds';
import { selectUnsentOpCount } from '@/store/selectors';

// Android can deliver one response twice at once. In sequence, the second finds nothing to do.
const responseMutex = new Mutex();

async function handleLogOutAction(services: Services, driver: DriverServices): Promise<void> {
  if (selectUnsentOpCount(driver.store.getState()) > 0) {
    driver.store.setStatus({ screenRequest: { screen: 'logOutWarning' } });
  } else {
    await logOut(services);
  }
}

async function applyResponse(
  services: Services,
  { action, notificationId }: NotificationResponse,
): Promise<void> {
  const driver = await restoreSession(services);
  if (!driver) return;

  const sharingId = parseSharingId(notificationId);
  if (sharingId !== null) {
    if (action === 'open') return;
    const isStopped = await stopSharingById(driver, sharingId);
    if (isStopped && action === 'logOut') await handleLogOutAction(services, driver);
    return;
  }

  openNotice(driver, notificationId);
  const warningOrderId = parseWarningOrderId(notificationId);
  if (action === 'navigate' && warningOrderId !== null) {
    await navigateToNewDestination(driver, warningOrderId);
  }
}

/** Handles a tap on a notification or one of its buttons. It needs no React tree. */
export function handleNotificationResponse(
  services: Services,
  response: NotificationResponse,
): Promise<void> {
  return responseMutex.runExclusive(() => applyResponse(services, response));
}
