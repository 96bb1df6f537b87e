import NetInfo from '@react-native-community/netinfo';
import axios, { HttpStatusCode } from 'axios';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/lib/time';

import type { AppLifecycle } from './appLifecycle';

const PROBE_TIMEOUT_MS = 15 * SECOND_MS;
const ONLINE_PROBE_INTERVAL_MS = 60 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** Whether the server is reachable. An unknown state counts as online. */
export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change of `isOnline`. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now instead of at the next interval. */
  probeServer(): void;
}

/** A captive portal answers too, but not with 204. */
function checkServerHealth(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  return axios.head('/health', { baseURL: apiUrl, timeout: PROBE_TIMEOUT_MS, signal }).then(
    ({ status }) => status === HttpStatusCode.NoContent,
    () => false,
  );
}

/**
 * NetInfo reports link changes, and a probe of the server decides. NetInfo's own probe is off: on
 * Android each native event overwrites its result, which can leave `isInternetReachable` false for
 * as long as the probe keeps succeeding.
 */
export function createExpoNetwork(apiUrl: string, appLifecycle: AppLifecycle): Network {
  const onlineStore = createStore<boolean>(() => true);
  let activeProbe: AbortController | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function restartProbe(): Promise<void> {
    clearTimeout(probeTimer);
    activeProbe?.abort();
    activeProbe = new AbortController();
    const { signal } = activeProbe;
    const isOnline = await checkServerHealth(apiUrl, signal);
    if (signal.aborted) return;

    activeProbe = null;
    const intervalMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
    probeTimer = setTimeout(restartProbe, intervalMs);
    onlineStore.setState(isOnline);
  }

  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineStore.setState(false);
    void restartProbe();
  });
  // A suspended app misses link changes, and its timers are paused.
  appLifecycle.onForeground(restartProbe);

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
    probeServer() {
      if (activeProbe === null) void restartProbe();
    },
  };
}
