/** Runs index.tsx, with its Expo adapters and task definitions, on mocks of the native modules. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Services } from '@/actions/services';

import type { FakeServer } from '../../dev/standIns/fakeServer';
import * as mockBackgroundTask from './nativeMocks/backgroundTask';
import * as mockCrypto from './nativeMocks/crypto';
import * as mockLocation from './nativeMocks/location';
import * as mockNotifications from './nativeMocks/notifications';
import * as mockSecureStore from './nativeMocks/secureStore';
import * as mockTaskManager from './nativeMocks/taskManager';

const mockRegisterRootComponent = jest.fn();

jest.mock('@/Root', () => ({ Root: () => null }));
jest.mock('expo', () => ({ registerRootComponent: mockRegisterRootComponent }));
jest.mock('expo-background-task', () => mockBackgroundTask);
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => mockCrypto);
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-location', () => mockLocation);
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-secure-store', () => mockSecureStore);
jest.mock('expo-task-manager', () => mockTaskManager);

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  // The push socket never connects.
  Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close() {} })) });
});

beforeEach(async () => {
  mockLocation.resetLocation();
  mockNotifications.resetNotifications();
  mockSecureStore.resetKeychain();
  mockTaskManager.resetTasks();
  await AsyncStorage.clear();
});

/** Discards the JavaScript runtime. What the OS holds stays. */
export function killRuntime() {
  jest.clearAllTimers();
  mockNotifications.notificationState.listeners.clear();
  mockTaskManager.taskState.definitions.clear();
}

/** Evaluates index.tsx in a new module registry, and mounts no component. */
export function launchRuntime(server: FakeServer, appState: 'active' | 'background'): Services {
  AppState.currentState = appState;
  jest.isolateModules(() => {
    jest.requireActual('axios').defaults.adapter = server.httpAdapter;
    jest.requireActual('../../index');
  });
  const [createRootElement] = mockRegisterRootComponent.mock.lastCall;
  return createRootElement().props.services;
}
