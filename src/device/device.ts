import { expoAppLifecycle, type AppLifecycle } from './appLifecycle';
import { expoBackgroundScheduler, type BackgroundScheduler } from './backgroundScheduler';
import { expoClipboard, type Clipboard } from './clipboard';
import { expoCryptography, type Cryptography } from './cryptography';
import { readDeviceInfo, type DeviceInfo } from './deviceInfo';
import { expoLinks, type Links } from './links';
import { expoLocationTracker, type LocationTracker } from './location';
import { expoMediaFiles, type MediaFiles } from './mediaFiles';
import { createExpoNetwork, type Network } from './network';
import { createExpoNotifications, type Notifications } from './notifications';
import { expoPhotoCompressor, type PhotoCompressor } from './photoCompressor';
import { createExpoStorage, expoSecureStorage, type KeyValueStorage } from './storage';

export interface Device {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  clipboard: Clipboard;
  cryptography: Cryptography;
  info: DeviceInfo;
  links: Links;
  location: LocationTracker;
  mediaFiles: MediaFiles;
  network: Network;
  notifications: Notifications;
  photoCompressor: PhotoCompressor;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
}

export function createExpoDevice(apiUrl: string): Device {
  return {
    appLifecycle: expoAppLifecycle,
    backgroundScheduler: expoBackgroundScheduler,
    clipboard: expoClipboard,
    cryptography: expoCryptography,
    info: readDeviceInfo(),
    links: expoLinks,
    location: expoLocationTracker,
    mediaFiles: expoMediaFiles,
    network: createExpoNetwork(apiUrl, expoAppLifecycle),
    notifications: createExpoNotifications(),
    photoCompressor: expoPhotoCompressor,
    secureStorage: expoSecureStorage,
    storage: createExpoStorage(),
  };
}
