import { postLogout } from '@/api/auth';
import { ignoreRejection } from '@/lib/errors';
import { SECOND_MS } from '@/lib/time';
import {
  deletePendingLogout,
  deleteSession,
  readPendingLogout,
  readSession,
  writePendingLogout,
} from '@/store/sessionStorage';
import { selectDriver, setSessionState } from '@/store/sessionStore';
import { detachTasks } from '@/sync/concurrency';

import type { DriverServices, Services } from './services';
import { goOffClock, stopSharing } from './shift';

const FINAL_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

/** Sends the logout request that is stored on the device, if any. Call it under `sessionMutex`. */
export async function sendPendingLogout({ device, http }: Services): Promise<void> {
  const refreshToken = await readPendingLogout(device);
  if (refreshToken === null) return;
  await postLogout(http, refreshToken).catch(ignoreRejection);
  await deleteSession(device);
  await deletePendingLogout(device);
}

export function retryPendingLogout(services: Services): void {
  detachTasks(services.sessionMutex.runExclusive(() => sendPendingLogout(services)));
}

async function closeSession(services: Services, hasExpired: boolean): Promise<void> {
  const { device, sessionStore } = services;
  await selectDriver(sessionStore.getState())?.close();
  setSessionState(sessionStore, { status: 'signedOut', hasExpired });
  // The session is already void, so one failed step must not prevent the others.
  await Promise.allSettled([
    deleteSession(device),
    device.location.stopUpdates(),
    device.notifications.dismissAllNotifications(),
    device.backgroundScheduler.unregisterTask(),
  ]);
}

async function finishWork(driver: DriverServices): Promise<void> {
  await goOffClock(driver);
  if (driver.store.getState().isOnline) {
    driver.sync.retryOps();
    await driver.sync.syncPendingWork(FINAL_SYNC_TIMEOUT_MS);
  }
  // The logout request ends the shift. Sent at the next sign-in, this change could end a later one.
  await driver.store.updateData(({ shift }) => ({ shift: { ...shift, unsentChangeAt: null } }));
}

/** Works offline. The driver's stored data stays, encrypted, for that driver's next sign-in. */
export async function logOut(services: Services): Promise<void> {
  await services.sessionMutex.runExclusive(async () => {
    const driver = selectDriver(services.sessionStore.getState());
    if (driver) await finishWork(driver);
    const session = driver?.store.getState().session ?? (await readSession(services.device));
    if (session) await writePendingLogout(services.device, session.refreshToken);
    await closeSession(services, false);
  });
  retryPendingLogout(services);
}

/** Signs `driver` out after the server has refused the refresh token. The queue stays. */
export function endExpiredSession(services: Services, driver: DriverServices): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    if (selectDriver(services.sessionStore.getState()) !== driver) return;
    try {
      await stopSharing(driver);
    } finally {
      await closeSession(services, true);
    }
  });
}
