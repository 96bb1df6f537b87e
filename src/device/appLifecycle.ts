export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
}
