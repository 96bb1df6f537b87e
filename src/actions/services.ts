import type { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import type { Session } from '@/api/types';
import type { Device } from '@/device/device';
import type { SessionStore } from '@/store/sessionStore';
import type { SyncContext } from '@/sync/syncContext';
import type { SyncEngine } from '@/sync/syncEngine';

/**
 * Everything that belongs to one signed-in session. Sign-out discards it whole, so neither a late
 * response nor the next driver can reach its data.
 */
export interface DriverServices extends SyncContext {
  sync: SyncEngine;
  /** `data:` URIs by `remoteKey`. */
  downloadedMedia: Map<string, string>;
  /** Serializes starting and stopping location updates. */
  sharingMutex: Mutex;
  /** Stops sync and rejects every later write. */
  close(): Promise<void>;
}

/** What exists for the whole life of the process. */
export interface Services {
  device: Device;
  /** For the requests that need no access token. */
  http: AxiosInstance;
  sessionStore: SessionStore;
  /** Serializes sign-in, restore and sign-out. */
  sessionMutex: Mutex;
  /** Loads the driver's stored data and starts sync. */
  openDriver(session: Session, options: { isNewSession: boolean }): Promise<DriverServices>;
}
