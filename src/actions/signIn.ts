import { postLogin } from '@/api/auth';
import type { Credentials } from '@/api/types';
import { CorruptRecordError, RuleError, TransientError } from '@/lib/errors';
import { archiveRecord } from '@/store/encryptedStorage';
import { loadDeviceId, readSession, writeSession } from '@/store/sessionStorage';
import { selectDriver, setSessionState } from '@/store/sessionStore';
import { detachTasks } from '@/sync/concurrency';

import { requestNotificationPermission } from './notificationPermission';
import { refreshPermissions } from './permissions';
import type { DriverServices, Services } from './services';
import { sendPendingLogout } from './signOut';

async function openStoredSession(services: Services, isNewSession: boolean): Promise<void> {
  const { device, sessionStore } = services;
  try {
    await loadDeviceId(device);
    const session = await readSession(device);
    if (session === null) {
      setSessionState(sessionStore, { status: 'signedOut', hasExpired: false });
      return;
    }
    const driver = await services.openDriver(session, { isNewSession });
    setSessionState(sessionStore, { status: 'signedIn', driver });
    detachTasks(device.backgroundScheduler.registerTask(), refreshPermissions(driver));
    if (isNewSession) detachTasks(requestNotificationPermission(driver));
  } catch (error) {
    const isQueueCorrupt = error instanceof CorruptRecordError;
    setSessionState(sessionStore, { status: 'storageError', isQueueCorrupt });
  }
}

/**
 * Opens the stored session without the network, unless that is already done, and resolves to the
 * signed-in driver. The entry point and every background task call it. Never rejects.
 */
export function restoreSession(services: Services): Promise<DriverServices | null> {
  return services.sessionMutex.runExclusive(async () => {
    const { status } = services.sessionStore.getState();
    if (status === 'loading' || status === 'storageError') await openStoredSession(services, false);
    return selectDriver(services.sessionStore.getState());
  });
}

export function signIn(services: Services, credentials: Credentials): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    if (services.sessionStore.getState().status === 'signedIn') return;
    try {
      await loadDeviceId(services.device);
      // A logout that arrived after this sign-in would end the new shift.
      await sendPendingLogout(services);
      await writeSession(services.device, await postLogin(services.http, credentials));
    } catch (error) {
      const isUnreachable =
        error instanceof TransientError && ['connection_lost', 'timeout'].includes(error.code);
      throw isUnreachable ? new RuleError('Connect to sign in') : error;
    }
    await openStoredSession(services, true);
  });
}

/** Sets a corrupt queue aside, unchanged, so that the driver can work again with an empty one. */
export async function archiveCorruptQueue(services: Services): Promise<void> {
  await services.sessionMutex.runExclusive(async () => {
    const state = services.sessionStore.getState();
    if (state.status !== 'storageError' || !state.isQueueCorrupt) return;
    const session = await readSession(services.device);
    if (session) await archiveRecord(services.device, session.user.id, 'ops');
  });
  await restoreSession(services);
}
