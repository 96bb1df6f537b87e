import { Platform } from 'react-native';

import { taskState } from './taskManager';

export { unregisterTaskAsync } from './taskManager';

export const AndroidImportance = { LOW: 4, HIGH: 6 };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

function createState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    channels: new Map(),
    categories: new Map(),
    /** The presented notifications by identifier. */
    requests: new Map(),
    listeners: new Set<(response) => void>(),
    lastResponse: null,
    handleNotification: async (_notification) => ({}),
  };
}

export const notificationState = createState();

export function resetNotifications() {
  Object.assign(notificationState, createState());
}

export function buildResponse(identifier, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  return { actionIdentifier, notification: { request: { identifier } } };
}

export function emitResponse(response) {
  notificationState.lastResponse = response;
  notificationState.listeners.forEach((listener) => listener(response));
}

export const getPermissionsAsync = async () => notificationState.permission;
export const requestPermissionsAsync = getPermissionsAsync;
export const dismissNotificationAsync = async (id) => notificationState.requests.delete(id);
export const dismissAllNotificationsAsync = async () => notificationState.requests.clear();
export const getLastNotificationResponse = () => notificationState.lastResponse;

export function clearLastNotificationResponse() {
  notificationState.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationState.listeners.add(listener);
  return { remove: () => notificationState.listeners.delete(listener) };
}

export function setNotificationHandler({ handleNotification }) {
  notificationState.handleNotification = handleNotification;
}

export async function setNotificationChannelAsync(channelId, channel) {
  notificationState.channels.set(channelId, channel);
}

export async function setNotificationCategoryAsync(identifier, actions) {
  if (Platform.OS === 'android' && actions.length === 0) {
    throw new Error(`Category ${identifier} has no action`);
  }
  notificationState.categories.set(identifier, actions);
}

/** A notification gets the channel and the actions that exist when it is posted. */
export async function scheduleNotificationAsync(request) {
  notificationState.requests.set(request.identifier, {
    ...request,
    channel: notificationState.channels.get(request.trigger?.channelId),
    actions: notificationState.categories.get(request.content.categoryIdentifier) ?? [],
  });
}

export async function getPresentedNotificationsAsync() {
  return [...notificationState.requests.values()].map((request) => ({ request }));
}

export async function registerTaskAsync(taskName) {
  if (Platform.OS === 'ios') throw new Error('The remote-notification background mode is missing');
  taskState.registrations.set(taskName, {});
}
