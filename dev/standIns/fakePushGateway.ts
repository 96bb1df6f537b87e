import type { PushMessage } from '@/api/types';
import type { PushGateway } from '@/sync/pushGateway';

export interface FakePushGateway extends PushGateway {
  /** Delivers `message` if the gateway is connected, and otherwise drops it. */
  emitMessage(message: PushMessage): void;
  /** Drops or restores the connection. A restored one starts with `ready`, as the server's does. */
  setReachable(isReachable: boolean): void;
}

export function createFakePushGateway(): FakePushGateway {
  let handleMessage: (message: PushMessage) => void = () => {};
  let isRegistered = false;
  let isReachable = true;

  function isConnected(): boolean {
    return isRegistered && isReachable;
  }

  function emitMessage(message: PushMessage): void {
    if (isConnected()) handleMessage(message);
  }

  return {
    register() {
      isRegistered = true;
    },
    unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      handleMessage = handler;
    },
    isConnected,
    // Only `setReachable` changes the connection.
    checkConnection() {},
    reconnect() {},
    emitMessage,
    setReachable(value) {
      isReachable = value;
      emitMessage({ type: 'ready' });
    },
  };
}
