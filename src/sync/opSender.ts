import { Mutex } from 'async-mutex';

import { RejectionError, TransientError } from '@/lib/errors';
import { isQueuedOp, MAX_ATTEMPT_COUNT, updateOp, type Op, type OpProgress } from '@/lib/ops';

import { getBackoffDelayMs, MAX_BACKOFF_MS } from './backoff';
import { cancelObsoleteTextOps } from './maintenance';
import { getMonotonicTimeMs } from './monotonicClock';
import { sendOp } from './sendOp';
import type { SyncContext } from './syncContext';

export interface OpSender {
  /** Sends the due ops, oldest first, while `shouldContinue` holds. It owns no timer. */
  sendDueOps(shouldContinue: () => boolean): Promise<void>;
  isSending(): boolean;
  /** Makes every queued op due now, the exhausted ones included. */
  resetBackoff(): void;
}

export function createOpSender(context: SyncContext, onOpAnswered: () => void): OpSender {
  const { device, store } = context;
  const mutex = new Mutex();
  const exhaustedOpDueTimesMs = new Map<string, number>();
  let queueDueTimeMs = 0;

  /** The ops of one order stay in sequence, so they wait behind that order's exhausted op. */
  function findDueOp(): Op | undefined {
    const nowMs = getMonotonicTimeMs();
    if (nowMs < queueDueTimeMs) return undefined;
    const blockedOrderIds = new Set<string>();
    for (const op of store.getState().ops.filter(isQueuedOp)) {
      if (blockedOrderIds.has(op.payload.orderId)) continue;
      if (nowMs >= (exhaustedOpDueTimesMs.get(op.id) ?? 0)) return op;
      blockedOrderIds.add(op.payload.orderId);
    }
    return undefined;
  }

  /** Leaves alone an op that was cancelled or discarded while its request was in flight. */
  function updateQueuedOp(opId: string, progress: Partial<OpProgress>): Promise<void> {
    return store.updateData(({ ops }) =>
      ops.some((op) => op.id === opId && isQueuedOp(op))
        ? { ops: updateOp(ops, opId, progress) }
        : {},
    );
  }

  async function recordFailedAttempt(op: Op, error: unknown): Promise<void> {
    const attempts = op.attempts + 1;
    const { isOnline } = store.getState();
    const isExhausted = isOnline && attempts >= MAX_ATTEMPT_COUNT;
    if (isExhausted) {
      exhaustedOpDueTimesMs.set(op.id, getMonotonicTimeMs() + MAX_BACKOFF_MS);
    } else {
      queueDueTimeMs = getMonotonicTimeMs() + getBackoffDelayMs(attempts);
    }
    if (!isOnline) return;

    device.network.probeServer();
    await updateQueuedOp(op.id, {
      attempts,
      state: isExhausted ? 'Exhausted' : 'Pending',
      lastError: error instanceof TransientError ? error.code : 'storage_failed',
    });
  }

  /** Resolves once the server's answer, success or rejection, is stored. */
  async function exchangeOp(op: Op): Promise<void> {
    try {
      await sendOp(context, op);
      await store.updateData(({ ops }) => ({
        ops: updateOp(ops, op.id, { state: 'Acknowledged', lastError: null }),
      }));
    } catch (error) {
      if (!(error instanceof RejectionError)) throw error;
      const attempts = op.attempts + 1;
      await updateQueuedOp(op.id, { state: 'Rejected', attempts, lastError: error.code });
    }
  }

  async function attemptOp(op: Op): Promise<void> {
    store.setStatus({ inFlightOpId: op.id });
    try {
      await exchangeOp(op);
      onOpAnswered();
    } catch (error) {
      await recordFailedAttempt(op, error);
    } finally {
      store.setStatus({ inFlightOpId: null });
    }
  }

  function sendDueOps(shouldContinue: () => boolean): Promise<void> {
    return mutex.runExclusive(async () => {
      while (shouldContinue()) {
        await cancelObsoleteTextOps(context);
        const op = findDueOp();
        if (!op) return;
        await attemptOp(op);
      }
    });
  }

  function resetBackoff(): void {
    queueDueTimeMs = 0;
    exhaustedOpDueTimesMs.clear();
  }

  return { sendDueOps, isSending: () => mutex.isLocked(), resetBackoff };
}
