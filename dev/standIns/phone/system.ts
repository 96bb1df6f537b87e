import type { AppLifecycle } from '@/device/appLifecycle';
import type { BackgroundScheduler } from '@/device/backgroundScheduler';
import type { Clipboard } from '@/device/clipboard';
import type { DeviceInfo } from '@/device/deviceInfo';
import type { Network } from '@/device/network';

import type { PhoneStore } from './phoneState';

export function createFakeAppLifecycle(phone: PhoneStore): AppLifecycle {
  return {
    isForeground: () => phone.getState().isForeground,
    onForeground: (listener) =>
      phone.subscribe((state, previousState) => {
        if (state.isForeground && !previousState.isForeground) listener();
      }),
    // A change of access in the foreground stands for one made in Quick Settings.
    onWindowFocus: (listener) =>
      phone.subscribe((state, previousState) => {
        if (state.isForeground && state.locationAccess !== previousState.locationAccess) listener();
      }),
  };
}

export function createFakeBackgroundScheduler(phone: PhoneStore): BackgroundScheduler {
  return {
    registerTask: async () => phone.setState({ isBackgroundTaskRegistered: true }),
    unregisterTask: async () => phone.setState({ isBackgroundTaskRegistered: false }),
  };
}

export function createFakeClipboard(phone: PhoneStore): Clipboard {
  return { copyText: async (clipboardText) => phone.setState({ clipboardText }) };
}

export function createFakeDeviceInfo(phone: PhoneStore): DeviceInfo {
  const { os, osVersion, appVersion, locale, distanceUnit } = phone.getState();
  return { os, osVersion, appVersion, locale, distanceUnit };
}

export function createFakeNetwork(phone: PhoneStore): Network {
  return {
    isOnline: () => phone.getState().isOnline,
    subscribe: (listener) =>
      phone.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
      }),
    // `isOnline` is set directly, so a probe has nothing to find out.
    probeServer() {},
  };
}
