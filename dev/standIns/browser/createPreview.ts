import { getAdapter } from 'axios';

import type { Services } from '@/actions/services';
import { createServices } from '@/createServices';
import { expoClipboard } from '@/device/clipboard';
import { expoCryptography } from '@/device/cryptography';
import type { Device } from '@/device/device';
import { readDeviceInfo } from '@/device/deviceInfo';
import { createExpoNetwork } from '@/device/network';
import { expoPhotoCompressor } from '@/device/photoCompressor';
import { createExpoStorage } from '@/device/storage';
import { getTimestamp } from '@/lib/time';
import { handleLocationFixes } from '@/tasks/locationFixes';

import { createPhoneHttpAdapter } from '../phone/httpAdapter';
import { createFakeLinks } from '../phone/links';
import { createFakeLocationTracker } from '../phone/location';
import { createFakeNotifications } from '../phone/notifications';
import { createPhoneStore, type PhoneState, type PhoneStore } from '../phone/phoneState';
import {
  createFakeAppLifecycle,
  createFakeBackgroundScheduler,
  createFakeDeviceInfo,
} from '../phone/system';
import { addAirplaneMode } from './airplaneMode';
import { browserMediaFiles } from './mediaFiles';
import { startRouteDrive } from './routeDrive';
import { browserSecureStorage } from './secureStorage';
import { PHONE_STATE_KEY, type SimulatedPhone } from './simulatedPhone';

function openPhoneStore(): PhoneStore {
  const { appVersion, distanceUnit, locale } = readDeviceInfo();
  const storedState: Partial<PhoneState> = JSON.parse(
    localStorage.getItem(PHONE_STATE_KEY) ?? '{}',
  );
  const store = createPhoneStore({
    // A browser reports no measurement system.
    distanceUnit: /-(US|GB)$/.test(locale) ? 'mile' : distanceUnit,
    locale,
    ...storedState,
    appVersion,
    isForeground: true,
  });
  store.subscribe((state) => localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state)));
  return store;
}

/** Builds the app on the Expo adapters that work in a browser, and on stand-ins for the others. */
export function createPreview(apiUrl: string): { phone: SimulatedPhone; services: Services } {
  const store = openPhoneStore();
  const appLifecycle = createFakeAppLifecycle(store);
  const notifications = createFakeNotifications(store);
  const device: Device = {
    appLifecycle,
    backgroundScheduler: createFakeBackgroundScheduler(store),
    clipboard: {
      async copyText(clipboardText) {
        await expoClipboard.copyText(clipboardText);
        store.setState({ clipboardText });
      },
    },
    cryptography: expoCryptography,
    info: createFakeDeviceInfo(store),
    links: createFakeLinks(store),
    location: createFakeLocationTracker(store),
    mediaFiles: browserMediaFiles,
    network: addAirplaneMode(createExpoNetwork(apiUrl, appLifecycle), store),
    notifications,
    photoCompressor: expoPhotoCompressor,
    secureStorage: browserSecureStorage,
    storage: createExpoStorage(),
  };
  const httpAdapter = createPhoneHttpAdapter(store, getAdapter('xhr'));
  const services = createServices({ device, apiUrl, httpAdapter });
  const phone: SimulatedPhone = {
    ...store,
    pressNotification: notifications.pressNotification,
    emitLocationFix: (fix) =>
      handleLocationFixes(services, [{ accuracyM: 5, at: getTimestamp(), ...fix }]),
  };
  startRouteDrive(phone, services);
  return { phone, services };
}
