import type { Services } from '@/actions/services';
import { restoreSession } from '@/actions/signIn';
import { SECOND_MS } from '@/lib/time';

/** Android ends a background job after 15 s. */
export const BACKGROUND_SYNC_TIMEOUT_MS = 10 * SECOND_MS;

export async function handleBackgroundSync(services: Services): Promise<void> {
  const driver = await restoreSession(services);
  await driver?.sync.syncPendingWork(BACKGROUND_SYNC_TIMEOUT_MS);
}
