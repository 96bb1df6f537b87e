import type { Device } from '@/device/device';

import { createFakeCryptography } from './phone/cryptography';
import { createFakeLinks } from './phone/links';
import { createFakeLocationTracker } from './phone/location';
import {
  createFakeMediaFiles,
  createFakePhotoCompressor,
  type FakeMediaFiles,
} from './phone/mediaFiles';
import { createFakeNotifications, type FakeNotifications } from './phone/notifications';
import { createPhoneStore, type PhoneState, type PhoneStore } from './phone/phoneState';
import { createFakeStorage, type FakeStorage } from './phone/storage';
import {
  createFakeAppLifecycle,
  createFakeBackgroundScheduler,
  createFakeClipboard,
  createFakeDeviceInfo,
  createFakeNetwork,
} from './phone/system';

/** A Device for Node, with the controls of its stand-ins and of the operating system's state. */
export interface FakePhone extends Device, PhoneStore {
  mediaFiles: FakeMediaFiles;
  notifications: FakeNotifications;
  secureStorage: FakeStorage;
  storage: FakeStorage;
}

export function createFakePhone(initialState?: Partial<PhoneState>): FakePhone {
  const store = createPhoneStore(initialState);
  const mediaFiles = createFakeMediaFiles();
  return {
    ...store,
    appLifecycle: createFakeAppLifecycle(store),
    backgroundScheduler: createFakeBackgroundScheduler(store),
    clipboard: createFakeClipboard(store),
    cryptography: createFakeCryptography(),
    info: createFakeDeviceInfo(store),
    links: createFakeLinks(store),
    location: createFakeLocationTracker(store),
    mediaFiles,
    network: createFakeNetwork(store),
    notifications: createFakeNotifications(store),
    photoCompressor: createFakePhotoCompressor(mediaFiles),
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
  };
}
