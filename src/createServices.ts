import { Mutex } from 'async-mutex';

import { refreshChangedPermissions, refreshPermissions } from '@/actions/permissions';
import type { DriverServices, Services } from '@/actions/services';
import { restoreSession } from '@/actions/signIn';
import { endExpiredSession, retryPendingLogout } from '@/actions/signOut';
import { createApiClient } from '@/api/client';
import { createHttpClient, type HttpOptions } from '@/api/http';
import type { Session } from '@/api/types';
import type { Device } from '@/device/device';
import { openDriverStore } from '@/store/driverStore';
import { loadDeviceId, writeSession } from '@/store/sessionStorage';
import { createSessionStore, selectDriver } from '@/store/sessionStore';
import { detachTasks } from '@/sync/concurrency';
import { createSocketPushGateway, type PushGateway } from '@/sync/pushGateway';
import { createSyncEngine } from '@/sync/syncEngine';
import { handleNotificationResponse } from '@/tasks/notificationResponse';

interface ServicesOptions extends HttpOptions {
  device: Device;
  /** Replaces the server's WebSocket channel. */
  pushGateway?: PushGateway;
}

async function openDriver(
  services: Services,
  options: ServicesOptions,
  session: Session,
  isNewSession: boolean,
): Promise<DriverServices> {
  const { apiUrl, device } = options;
  const deviceId = await loadDeviceId(device);
  const store = await openDriverStore(device, session);
  let isClosed = false;

  const api = createApiClient({
    ...options,
    getSession: () => store.getState().session,
    async saveSession(newSession) {
      if (isClosed) return;
      store.setStatus({ session: newSession });
      await writeSession(device, newSession);
    },
    onSessionExpired: () => detachTasks(endExpiredSession(services, driver)),
  });
  const pushGateway =
    options.pushGateway ??
    createSocketPushGateway({
      apiUrl,
      getAccessToken: () => store.getState().session.accessToken,
      onUnauthorized: () => detachTasks(api.refreshSession()),
    });
  const context = { api, device, driverId: session.user.id, store };
  const sync = createSyncEngine(context, { deviceId, isNewSession, pushGateway });
  const driver: DriverServices = {
    ...context,
    sync,
    downloadedMedia: new Map(),
    sharingMutex: new Mutex(),
    close() {
      isClosed = true;
      sync.stop();
      return store.close();
    },
  };
  sync.start();
  return driver;
}

/** Builds the app without React, and begins to restore the stored session. */
export function createServices(options: ServicesOptions): Services {
  const { device } = options;
  const services: Services = {
    device,
    http: createHttpClient(options),
    sessionStore: createSessionStore(),
    sessionMutex: new Mutex(),
    openDriver: (session, { isNewSession }) => openDriver(services, options, session, isNewSession),
  };

  function runForDriver(action: (driver: DriverServices) => Promise<void>): void {
    const driver = selectDriver(services.sessionStore.getState());
    if (driver) detachTasks(action(driver));
  }

  detachTasks(restoreSession(services));
  retryPendingLogout(services);
  device.network.subscribe((isOnline) => {
    if (isOnline) retryPendingLogout(services);
  });
  device.appLifecycle.onForeground(() => runForDriver(refreshPermissions));
  device.appLifecycle.onWindowFocus(() => runForDriver(refreshChangedPermissions));
  device.notifications.onResponse((response) => {
    detachTasks(handleNotificationResponse(services, response));
  });
  return services;
}
