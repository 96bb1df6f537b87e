import { Platform } from 'react-native';

import { createExpoNotifications, type Notifications } from '@/device/notifications';

import {
  buildResponse,
  emitResponse,
  notificationState,
  resetNotifications,
} from './nativeMocks/notifications';
import { resetTasks, taskState } from './nativeMocks/taskManager';

jest.mock('expo-notifications', () => jest.requireActual('./nativeMocks/notifications'));
jest.mock('expo-task-manager', () => jest.requireActual('./nativeMocks/taskManager'));

const ROUTE_NOTIFICATION = {
  id: 'order-1',
  category: 'route',
  title: 'New stop',
  body: '120 Main St',
} as const;
const SHARING_NOTIFICATION = {
  ...ROUTE_NOTIFICATION,
  id: 'sharing:1',
  category: 'sharing',
} as const;
let notifications: Notifications;

beforeEach(() => {
  resetNotifications();
  resetTasks();
  notifications = createExpoNotifications();
});

describe('permission', () => {
  test.each([
    ['iOS before the prompt', 'undetermined', 'undetermined', false, true],
    ['Android 13 before the prompt', 'undetermined', 'denied', false, true],
    ['a final refusal', 'denied', 'denied', false, false],
    ['Android 13 with the permission and notifications off', 'denied', 'denied', true, true],
    ['an accepted prompt', 'granted', 'granted', true, true],
  ])('%s reads as %s', async (_, expectedPermission, status, granted, canAskAgain) => {
    notificationState.permission = { status, granted, canAskAgain };

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('a refused prompt resolves to denied although Android would prompt again', async () => {
    notificationState.permission = { status: 'denied', granted: false, canAskAgain: true };

    expect(await notifications.requestPermission()).toBe('denied');
  });

  test('nothing is posted without permission', async () => {
    notificationState.permission = { status: 'denied', granted: false, canAskAgain: false };

    await notifications.showNotification(ROUTE_NOTIFICATION);

    expect(await notifications.listNotificationIds()).toEqual([]);
  });
});

describe('posting', () => {
  test('a route notification has sound, no buttons and an urgent Android channel', async () => {
    await notifications.showNotification(ROUTE_NOTIFICATION);

    expect(notificationState.requests.get('order-1')).toMatchObject({
      content: { title: 'New stop', body: '120 Main St', sound: true },
      actions: [],
      channel: Platform.select({ android: { name: 'Route changes', importance: 6 } }),
    });
  });

  test('the sharing notification is silent and persistent', async () => {
    await notifications.showNotification(SHARING_NOTIFICATION);

    const { content } = notificationState.requests.get('sharing:1');
    expect(content).toMatchObject({ sound: false, sticky: true, autoDismiss: false });
  });

  test('Log out opens the app and Stop sharing does not', async () => {
    await notifications.showNotification(SHARING_NOTIFICATION);

    expect(notificationState.requests.get('sharing:1').actions).toMatchObject([
      { buttonTitle: 'Stop sharing', options: { opensAppToForeground: false } },
      { buttonTitle: 'Log out', options: { opensAppToForeground: true } },
    ]);
  });

  test('in the foreground the sharing notification is listed without a banner', async () => {
    const request = { identifier: 'sharing:1' };

    expect(await notificationState.handleNotification({ request })).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
    });
  });

  test('dismissing the sharing notification unregisters the response task', async () => {
    await notifications.showNotification(SHARING_NOTIFICATION);
    expect(taskState.registrations.size).toBe(Platform.select({ android: 1, ios: 0 }));

    await notifications.dismissNotification('sharing:1');

    expect(taskState.registrations.size).toBe(0);
  });
});

describe('responses', () => {
  test.each([
    [undefined, 'open'],
    ['navigate', 'navigate'],
    ['stopSharing', 'stopSharing'],
    ['logOut', 'logOut'],
  ])('button %s is delivered as action %s', (actionIdentifier, action) => {
    const listener = jest.fn();
    notifications.onResponse(listener);

    emitResponse(buildResponse('order-1', actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ notificationId: 'order-1', action }]]);
  });

  test('the tap that launched the app is delivered once', () => {
    const listener = jest.fn();
    emitResponse(buildResponse('order-1'));

    const unsubscribe = notifications.onResponse(listener);
    unsubscribe();
    notifications.onResponse(listener);

    expect(listener.mock.calls).toEqual([[{ notificationId: 'order-1', action: 'open' }]]);
  });
});
