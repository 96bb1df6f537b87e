import * as ExpoNotifications from 'expo-notifications';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { NOTIFICATION_BUTTONS } from './notificationButtons';
import type { NotificationResponse } from './notifications';

const RESPONSE_TASK_NAME = 'curbline.notificationResponse';

function parseResponse(response: ExpoNotifications.NotificationResponse): NotificationResponse {
  const button = Object.values(NOTIFICATION_BUTTONS)
    .flat()
    .find(({ action }) => action === response.actionIdentifier);
  return {
    notificationId: response.notification.request.identifier,
    action: button?.action ?? 'open',
  };
}

export function addResponseListener(
  listener: (response: NotificationResponse) => void,
): () => void {
  function deliverResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(parseResponse(response));
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * On Android, only this task starts a killed app for a button that does not open it. The listener
 * receives the same response, so `handleResponse` must be idempotent.
 */
export function defineResponseTask(
  handleResponse: (response: NotificationResponse) => Promise<void>,
): void {
  defineTask<ExpoNotifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(parseResponse(data));
  });
}

export async function registerResponseTask(): Promise<void> {
  // iOS needs no task, and rejects one without the remote-notification background mode.
  if (Platform.OS === 'android') await ExpoNotifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

export async function unregisterResponseTask(): Promise<void> {
  if (await isTaskRegisteredAsync(RESPONSE_TASK_NAME)) {
    await ExpoNotifications.unregisterTaskAsync(RESPONSE_TASK_NAME);
  }
}
