import type { DriverServices } from './services';

/** Prompts only while the permission is undetermined, so a driver who declined is not asked again. */
export async function requestNotificationPermission({
  device,
  store,
}: DriverServices): Promise<void> {
  const permission = await device.notifications.getPermission();
  store.setStatus({
    notificationPermission:
      permission === 'undetermined' ? await device.notifications.requestPermission() : permission,
  });
}
