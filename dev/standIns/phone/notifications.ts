import type { NotificationResponse, Notifications } from '@/device/notifications';

import type { PhoneStore } from './phoneState';

export interface FakeNotifications extends Notifications {
  /**
   * Presses a notification or one of its buttons. The notification need not be shown, so duplicate
   * and stale responses can be sent. With no app running, the next launch gets the response.
   */
  pressNotification(notificationId: string, action?: NotificationResponse['action']): void;
}

export function createFakeNotifications(phone: PhoneStore): FakeNotifications {
  const listeners = new Set<(response: NotificationResponse) => void>();
  let launchResponse: NotificationResponse | null = null;

  function removeNotification(notificationId: string): void {
    phone.setState(({ notifications }) => ({
      notifications: notifications.filter(({ id }) => id !== notificationId),
    }));
  }

  return {
    getPermission: async () => phone.getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, notificationPromptResult } = phone.getState();
      if (notificationPermission !== 'undetermined') return notificationPermission;
      phone.setState({ notificationPermission: notificationPromptResult });
      return notificationPromptResult;
    },
    async showNotification(notification) {
      if (phone.getState().notificationPermission !== 'granted') return;
      removeNotification(notification.id);
      phone.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
    },
    listNotificationIds: async () => phone.getState().notifications.map(({ id }) => id),
    dismissNotification: async (id) => removeNotification(id),
    dismissAllNotifications: async () => phone.setState({ notifications: [] }),
    onResponse(listener) {
      listeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => listeners.delete(listener);
    },
    pressNotification(notificationId, action = 'open') {
      const notification = phone.getState().notifications.find(({ id }) => id === notificationId);
      if (notification?.category !== 'sharing') removeNotification(notificationId);
      if (action !== 'stopSharing') phone.setState({ isForeground: true });
      if (listeners.size === 0) launchResponse = { notificationId, action };
      listeners.forEach((listener) => listener({ notificationId, action }));
    },
  };
}
