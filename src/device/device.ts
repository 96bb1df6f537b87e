import type { AppLifecycle } from './appLifecycle';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { Clipboard } from './clipboard';
import type { Cryptography } from './cryptography';
import type { DeviceInfo } from './deviceInfo';
import type { Links } from './links';
import type { LocationTracker } from './location';
import type { MediaFiles } from './mediaFiles';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PhotoCompressor } from './photoCompressor';
import type { KeyValueStorage } from './storage';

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
