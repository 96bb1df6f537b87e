import type { PushMessage } from '@/api/types';
import { SECOND_MS } from '@/lib/time';

import { getBackoffDelayMs } from './backoff';
import { getMonotonicTimeMs } from './monotonicClock';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
/** The server sends a heartbeat every 25 s. */
const SILENCE_TIMEOUT_MS = 40 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 60 * SECOND_MS;
const CLOSE_CODE_UNAUTHORIZED = 4401;

export interface PushGateway {
  register(deviceId: string): void;
  unregister(): void;
  onMessage(handler: (message: PushMessage) => void): void;
  isConnected(): boolean;
  /**
   * Replaces a silent socket, and reconnects once the backoff has passed. The gateway owns no
   * timer, because Android pauses timers in the background; its owner calls this periodically.
   */
  checkConnection(): void;
  /** Reconnects now, for when the network or the app's state has changed under the socket. */
  reconnect(): void;
}

export interface PushGatewayOptions {
  apiUrl: string;
  getAccessToken(): string;
  onUnauthorized(): void;
}

export function createSocketPushGateway(options: PushGatewayOptions): PushGateway {
  const socketUrl = `${options.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/push`;
  let deviceId: string | null = null;
  let handleMessage: (message: PushMessage) => void = () => {};
  let socket: WebSocket | null = null;
  let isReady = false;
  let failureCount = 0;
  /** With a socket, when it counts as silent. Without one, when to connect. */
  let deadlineMs = 0;

  function closeSocket(): void {
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
    socket = null;
    isReady = false;
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    // Jitter spreads out a fleet that reconnects after a server restart.
    const jitterFactor = 0.5 + Math.random() / 2;
    const delayMs = getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS) * jitterFactor;
    deadlineMs = getMonotonicTimeMs() + delayMs;
  }

  function reconnect(): void {
    closeSocket();
    if (deviceId === null) return;
    const newSocket = new WebSocket(socketUrl);
    newSocket.onopen = () => {
      newSocket.send(JSON.stringify({ accessToken: options.getAccessToken(), deviceId }));
    };
    newSocket.onmessage = (event: MessageEvent<string>) => {
      isReady = true;
      failureCount = 0;
      deadlineMs = getMonotonicTimeMs() + SILENCE_TIMEOUT_MS;
      handleMessage(JSON.parse(event.data) as PushMessage);
    };
    // A close event follows every error event.
    newSocket.onerror = () => {};
    newSocket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === CLOSE_CODE_UNAUTHORIZED) options.onUnauthorized();
    };
    socket = newSocket;
    deadlineMs = getMonotonicTimeMs() + CONNECT_TIMEOUT_MS;
  }

  function checkConnection(): void {
    if (getMonotonicTimeMs() < deadlineMs) return;
    if (socket) scheduleReconnect();
    else reconnect();
  }

  return {
    register(id) {
      deviceId = id;
      reconnect();
    },
    unregister() {
      deviceId = null;
      closeSocket();
    },
    onMessage(handler) {
      handleMessage = handler;
    },
    isConnected: () => isReady,
    checkConnection,
    reconnect,
  };
}
