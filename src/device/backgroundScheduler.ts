/** Lets the OS run `handleBackgroundSync` periodically. Both methods are idempotent. */
export interface BackgroundScheduler {
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}
