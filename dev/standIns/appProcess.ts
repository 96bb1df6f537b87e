import { getAdapter, type AxiosAdapter } from 'axios';
import mapValues from 'lodash/mapValues';

import type { Services } from '@/actions/services';
import { createServices } from '@/createServices';
import type { Device } from '@/device/device';
import { selectDriver } from '@/store/sessionStore';

type Unsubscribe = () => void;

export interface AppProcess {
  services: Services;
  /** Ends the process with no clean-up: its unfinished work reaches neither device nor server. */
  kill(): void;
}

/** Runs the app on `options.device`, which outlives it and can be given to the next process. */
export function startAppProcess(options: Parameters<typeof createServices>[0]): AppProcess {
  const { device, httpAdapter = getAdapter('http') } = options;
  const abortController = new AbortController();
  const unsubscribers: Unsubscribe[] = [];

  function assertRunning(): void {
    if (abortController.signal.aborted) throw new Error('The app process was killed');
  }

  function guardAsyncMethods<Capability extends object>(capability: Capability): Capability {
    return mapValues(capability, (_, methodName) => async (...args: unknown[]) => {
      assertRunning();
      return Reflect.apply(Reflect.get(capability, methodName) as () => unknown, capability, args);
    }) as Capability;
  }

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    unsubscribers.push(unsubscribe);
    return unsubscribe;
  }

  const guardedDevice: Device = {
    ...device,
    appLifecycle: {
      ...device.appLifecycle,
      onForeground: (listener) => trackSubscription(device.appLifecycle.onForeground(listener)),
      onWindowFocus: (listener) => trackSubscription(device.appLifecycle.onWindowFocus(listener)),
    },
    backgroundScheduler: guardAsyncMethods(device.backgroundScheduler),
    links: guardAsyncMethods(device.links),
    location: guardAsyncMethods(device.location),
    mediaFiles: guardAsyncMethods(device.mediaFiles),
    network: {
      isOnline: () => device.network.isOnline(),
      probeServer: () => device.network.probeServer(),
      subscribe: (listener) => trackSubscription(device.network.subscribe(listener)),
    },
    notifications: {
      ...guardAsyncMethods(device.notifications),
      onResponse: (listener) => trackSubscription(device.notifications.onResponse(listener)),
    },
    secureStorage: guardAsyncMethods(device.secureStorage),
    storage: guardAsyncMethods(device.storage),
  };
  const guardedAdapter: AxiosAdapter = async (config) => {
    assertRunning();
    return httpAdapter({ ...config, signal: abortController.signal });
  };
  const services = createServices({
    ...options,
    device: guardedDevice,
    httpAdapter: guardedAdapter,
  });

  function stopSync(): void {
    selectDriver(services.sessionStore.getState())?.sync.stop();
  }

  function kill(): void {
    abortController.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopSync();
    // A session that has finished reading its storage can still open after this call.
    services.sessionStore.subscribe(stopSync);
  }

  return { services, kill };
}
