import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseSharingId } from '@/lib/notificationIds';

import { NOTIFICATION_BUTTONS } from './notificationButtons';
import {
  addResponseListener,
  registerResponseTask,
  unregisterResponseTask,
} from './notificationResponses';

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

const { HIGH, LOW } = ExpoNotifications.AndroidImportance;

const ANDROID_CHANNELS: Record<NotificationCategory, ExpoNotifications.NotificationChannelInput> = {
  route: { name: 'Route changes', importance: HIGH, enableVibrate: true },
  destination: { name: 'Changes to your current stop', importance: HIGH, enableVibrate: true },
  sharing: { name: 'Location sharing', importance: LOW, showBadge: false },
};

const ALERT_CONTENT: ExpoNotifications.NotificationContentInput = { sound: true, priority: 'high' };

const PERSISTENT_CONTENT: ExpoNotifications.NotificationContentInput = {
  sound: false,
  priority: 'low',
  interruptionLevel: 'passive',
  sticky: true,
  autoDismiss: false,
};

function isSharingNotification(id: string): boolean {
  return parseSharingId(id) !== null;
}

async function getPermission(): Promise<NotificationPermission> {
  const { canAskAgain, granted, status } = await ExpoNotifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // From Android 13, `status` is already "denied" before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  const { status } = await ExpoNotifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

async function registerCategory(category: NotificationCategory): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(category, ANDROID_CHANNELS[category]);
  }
  const actions = NOTIFICATION_BUTTONS[category].map(({ action, label, opensApp }) => ({
    identifier: action,
    buttonTitle: label,
    options: { opensAppToForeground: opensApp },
  }));
  // Android rejects a category with no action.
  if (actions.length > 0) await ExpoNotifications.setNotificationCategoryAsync(category, actions);
}

async function showNotification({ id, category, title, body }: LocalNotification): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  await registerCategory(category);
  // Only Stop sharing needs the task. For a button that opens a killed app, Android would start
  // a headless runtime that races with the app's own, so the task is not left registered.
  if (category === 'sharing') await registerResponseTask();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      ...(category === 'sharing' ? PERSISTENT_CONTENT : ALERT_CONTENT),
      ...(NOTIFICATION_BUTTONS[category].length > 0 && { categoryIdentifier: category }),
    },
    trigger: Platform.OS === 'android' ? { channelId: category } : null,
  });
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that is posted in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = !isSharingNotification(request.identifier);
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission,
    requestPermission,
    showNotification,
    async listNotificationIds() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    async dismissNotification(id) {
      await ExpoNotifications.dismissNotificationAsync(id);
      if (isSharingNotification(id)) await unregisterResponseTask();
    },
    async dismissAllNotifications() {
      await ExpoNotifications.dismissAllNotificationsAsync();
      await unregisterResponseTask();
    },
    onResponse: addResponseListener,
  };
}
