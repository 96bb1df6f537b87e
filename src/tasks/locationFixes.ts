import type { Services } from '@/actions/services';
import { applySharingState, restoreSharingNotification } from '@/actions/sharing';
import { restoreSession } from '@/actions/signIn';
import type { Ping } from '@/api/types';
import { isSharing, recordFixes } from '@/lib/shift';

import { BACKGROUND_SYNC_TIMEOUT_MS } from './backgroundSync';

/** Records the fixes that are due as pings, and uses the wake-up to sync. */
export async function handleLocationFixes(services: Services, fixes: Ping[]): Promise<void> {
  const driver = await restoreSession(services);
  if (!driver) {
    // After a storage error the driver may still be sharing, so only a sign-out stops the updates.
    const { status } = services.sessionStore.getState();
    if (status === 'signedOut') await services.device.location.stopUpdates();
    return;
  }
  if (!isSharing(driver.store.getState().shift)) {
    await applySharingState(driver);
    return;
  }
  await driver.store.updateData(({ shift }) => ({ shift: recordFixes(shift, fixes) }));
  await Promise.all([
    driver.sync.syncPendingWork(BACKGROUND_SYNC_TIMEOUT_MS),
    restoreSharingNotification(driver),
  ]);
}
