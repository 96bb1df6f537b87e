/** `granted` and `approximate` both include the background permission. */
export type LocationAccess =
  'granted' | 'approximate' | 'foregroundOnly' | 'denied' | 'undetermined' | 'servicesOff';

/** Fixes reach `handleLocationFixes` through the background task, not through this interface. */
export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  /** Asks for the foreground permission, then the background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Call only in the foreground. Calling it again reapplies the options. */
  startUpdates(): Promise<void>;
  /** Does nothing when updates are already stopped. */
  stopUpdates(): Promise<void>;
}
