import type { Notice } from '@/lib/notices';

import type { SyncContext } from './syncContext';

/** Shows `notices` in the app while it is in the foreground, and otherwise as notifications. */
export async function deliverNotices(
  { device, store }: SyncContext,
  notices: Notice[],
): Promise<void> {
  if (notices.length === 0) return;
  if (device.appLifecycle.isForeground()) {
    const earlierNotices = store
      .getState()
      .notices.filter((earlier) => !notices.some(({ id }) => id === earlier.id));
    store.setStatus({ notices: [...earlierNotices, ...notices] });
    return;
  }
  // A notification that the OS refuses must not keep the pull from being stored.
  await Promise.allSettled(
    notices.map(({ id, title, body, hasNewDestination }) => {
      const category = hasNewDestination ? 'destination' : 'route';
      return device.notifications.showNotification({ id, title, body, category });
    }),
  );
}
