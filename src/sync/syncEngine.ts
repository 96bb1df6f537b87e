import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { detachTasks, waitForTasks } from './concurrency';
import { cancelObsoleteTextOps, cleanUpClosedOrders } from './maintenance';
import { getMonotonicTimeMs } from './monotonicClock';
import { createOpSender } from './opSender';
import { createOrderPuller } from './orderPuller';
import type { PushGateway } from './pushGateway';
import { createShiftUploader } from './shiftUploader';
import type { SyncContext } from './syncContext';

const TICK_INTERVAL_MS = SECOND_MS;
const CLEAN_UP_INTERVAL_MS = MINUTE_MS;
const DISCONNECTED_PULL_INTERVAL_MS = 60 * SECOND_MS;
const BACKGROUND_PULL_INTERVAL_MS = 30 * SECOND_MS;

/** Decides when one driver's ops, pulls, shift and pings are exchanged with the server. */
export interface SyncEngine {
  start(): void;
  stop(): void;
  /** Rejects when the pull fails. */
  pullOrders(): Promise<void>;
  /** Sends the queue now, skipping any backoff. */
  retryOps(): void;
  /** Waits up to `timeoutMs` for the server to acknowledge the shift change. Never rejects. */
  flushShiftChange(timeoutMs: number): Promise<void>;
  /** Sends what is due for up to `timeoutMs`, whatever the network state says. Never rejects. */
  syncPendingWork(timeoutMs: number): Promise<void>;
}

interface SyncEngineOptions {
  deviceId: string;
  isNewSession: boolean;
  pushGateway: PushGateway;
}

export function createSyncEngine(context: SyncContext, options: SyncEngineOptions): SyncEngine {
  const { device, store } = context;
  const { deviceId, isNewSession, pushGateway } = options;
  const puller = createOrderPuller(context, isNewSession);
  const sender = createOpSender(context, requestOrDeferPull);
  const shiftUploader = createShiftUploader(context);
  let isRunning = false;
  let isPullDeferred = false;
  let timers: ReturnType<typeof setInterval>[] = [];
  let unsubscribers: (() => void)[] = [];

  function canSend(): boolean {
    return isRunning && store.getState().isOnline;
  }

  function requestPull(): void {
    isPullDeferred = false;
    if (isRunning) detachTasks(puller.pullOrders());
  }

  /** Each op changes an order. While the queue drains, the tick's one pull a second is enough. */
  function requestOrDeferPull(): void {
    if (sender.isSending()) isPullDeferred = true;
    else requestPull();
  }

  async function sendDueOps(shouldContinue: () => boolean): Promise<void> {
    await sender.sendDueOps(shouldContinue);
    if (isPullDeferred) requestPull();
  }

  function requestSend(): void {
    if (canSend() && !sender.isSending()) detachTasks(sendDueOps(canSend));
  }

  function retryOps(): void {
    sender.resetBackoff();
    requestSend();
  }

  /** Each part keeps its own deadline, so this one timer drives every retry. */
  function runDueWork(): void {
    detachTasks(cancelObsoleteTextOps(context));
    if (!canSend()) return;
    pushGateway.checkConnection();
    requestSend();
    detachTasks(shiftUploader.uploadIfDue());
    const pullIntervalMs = pushGateway.isConnected() ? Infinity : DISCONNECTED_PULL_INTERVAL_MS;
    if (isPullDeferred || puller.isPullDue(pullIntervalMs)) requestPull();
  }

  function resumeSync(): void {
    pushGateway.reconnect();
    retryOps();
    requestPull();
    detachTasks(shiftUploader.uploadShiftChange());
  }

  function handleNetworkChange(isOnline: boolean): void {
    store.setStatus({ isOnline });
    if (isOnline) resumeSync();
  }

  function start(): void {
    isRunning = true;
    store.setStatus({ isOnline: device.network.isOnline() });
    timers = [
      setInterval(runDueWork, TICK_INTERVAL_MS),
      setInterval(() => detachTasks(cleanUpClosedOrders(context)), CLEAN_UP_INTERVAL_MS),
    ];
    unsubscribers = [
      device.network.subscribe(handleNetworkChange),
      device.appLifecycle.onForeground(resumeSync),
      store.subscribe((state, previousState) => {
        if (state.ops.length > previousState.ops.length) requestSend();
      }),
    ];
    pushGateway.onMessage(({ type }) => {
      if (type === 'routeChanged') requestOrDeferPull();
      else if (type !== 'heartbeat') requestPull();
    });
    pushGateway.register(deviceId);
    detachTasks(cleanUpClosedOrders(context));
    requestPull();
    requestSend();
  }

  function stop(): void {
    isRunning = false;
    timers.forEach((timer) => clearInterval(timer));
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    pushGateway.unregister();
  }

  function flushShiftChange(timeoutMs: number): Promise<void> {
    return waitForTasks([shiftUploader.uploadShiftChange()], timeoutMs);
  }

  function syncPendingWork(timeoutMs: number): Promise<void> {
    const deadlineMs = getMonotonicTimeMs() + timeoutMs;
    pushGateway.checkConnection();
    const tasks = [
      sendDueOps(() => isRunning && getMonotonicTimeMs() < deadlineMs),
      shiftUploader.uploadIfDue(),
    ];
    if (puller.isPullDue(BACKGROUND_PULL_INTERVAL_MS) || puller.isPulling()) {
      tasks.push(puller.pullOrders());
    }
    return waitForTasks(tasks, timeoutMs);
  }

  return {
    start,
    stop,
    pullOrders: puller.pullOrders,
    retryOps,
    flushShiftChange,
    syncPendingWork,
  };
}
