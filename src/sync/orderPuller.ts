import { fetchOrderDelta } from '@/api/orders';
import { applyOps } from '@/lib/applyOps';
import { buildNotices } from '@/lib/notices';
import { listOpenOrders } from '@/lib/orders';
import { mergeDelta, settleOps } from '@/lib/route';
import { getRouteChanges, NO_ROUTE_CHANGES } from '@/lib/routeChanges';
import { markRouteChanges, pruneRouteMarks } from '@/lib/routeMarks';
import { getTimestamp } from '@/lib/time';

import { getBackoffDelayMs } from './backoff';
import { coalesceCalls } from './concurrency';
import { deliverNotices } from './deliverNotices';
import { cleanUpClosedOrders } from './maintenance';
import { getMonotonicTimeMs } from './monotonicClock';
import type { SyncContext } from './syncContext';

export interface OrderPuller {
  /** Settles with a pull that began after this call. */
  pullOrders(): Promise<void>;
  isPulling(): boolean;
  /** Whether a failed pull's backoff has passed, or the last pull is older than `intervalMs`. */
  isPullDue(intervalMs: number): boolean;
}

async function pullDelta(context: SyncContext, shouldNotify: boolean): Promise<void> {
  const { api, driverId, store } = context;
  const stateAtStart = store.getState();
  const delta = await fetchOrderDelta(api, stateAtStart.route.revision);

  await store.updateData(async (state) => {
    const route = mergeDelta(state.route, delta, getTimestamp());
    const ops = settleOps(state.ops, stateAtStart.ops, delta);
    const orders = applyOps(route.orders, ops, driverId);
    const changes =
      shouldNotify && state.route.revision !== null
        ? getRouteChanges(state.orders, orders, ops)
        : NO_ROUTE_CHANGES;
    const marksBefore = pruneRouteMarks(state.marks, state.orders);
    // Notifying first means that a crash repeats a notification instead of losing it.
    await deliverNotices(context, buildNotices(changes, marksBefore, listOpenOrders(orders)));
    return { route, ops, marks: pruneRouteMarks(markRouteChanges(marksBefore, changes), orders) };
  });
}

/** With `isNewSession`, the first stored pull notifies nothing. */
export function createOrderPuller(context: SyncContext, isNewSession: boolean): OrderPuller {
  let shouldNotify = !isNewSession;
  let isPulling = false;
  let failureCount = 0;
  let lastPullTimeMs = -Infinity;

  const pullOrders = coalesceCalls(async () => {
    isPulling = true;
    try {
      await pullDelta(context, shouldNotify);
      shouldNotify = true;
      await cleanUpClosedOrders(context);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      context.device.network.probeServer();
      throw error;
    } finally {
      isPulling = false;
      lastPullTimeMs = getMonotonicTimeMs();
      context.store.setStatus({ hasPullFailed: failureCount > 0 });
    }
  });

  function isPullDue(intervalMs: number): boolean {
    const backoffMs = failureCount > 0 ? getBackoffDelayMs(failureCount) : Infinity;
    return !isPulling && getMonotonicTimeMs() - lastPullTimeMs >= Math.min(intervalMs, backoffMs);
  }

  return { pullOrders, isPulling: () => isPulling, isPullDue };
}
