/** Whether the server is reachable. An unknown state counts as online. */
export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change of `isOnline`. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now instead of at the next interval. */
  probeServer(): void;
}
