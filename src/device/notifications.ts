export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/**
 * `route` has no buttons. `destination` has Navigate. `sharing` is persistent and silent, and has
 * Stop sharing and Log out.
 */
export type NotificationCategory = 'route' | 'destination' | 'sharing';

export interface LocalNotification {
  /** Showing a notification replaces an earlier one with the same id. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
}

export interface NotificationResponse {
  notificationId: string;
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'navigate' | 'stopSharing' | 'logOut';
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  listNotificationIds(): Promise<string[]>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
