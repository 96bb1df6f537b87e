import omitBy from 'lodash/omitBy';

import { buildMissingClockOutOps } from '@/lib/clock';
import { getMediaDirectory } from '@/lib/mediaPaths';
import { listExpiredOrderIds } from '@/lib/route';
import { cancelObsoleteTexts, getTextCancellationCode } from '@/lib/textMessages';

import type { SyncContext } from './syncContext';

export async function cancelObsoleteTextOps({ store }: SyncContext): Promise<void> {
  const { ops, orders } = store.getState();
  if (ops.every((op) => getTextCancellationCode(op, orders, Date.now()) === null)) return;
  await store.updateData((state) => ({
    ops: cancelObsoleteTexts(state.ops, state.orders, Date.now()),
  }));
}

function purgeExpiredOrders({ device, driverId, store }: SyncContext): Promise<void> {
  return store.updateData(async ({ marks, ops, orders, route }) => {
    const expiredIds = new Set(listExpiredOrderIds(orders, Date.now()));
    if (expiredIds.size === 0) return {};
    for (const orderId of expiredIds) {
      await device.mediaFiles.deleteDirectory(getMediaDirectory(driverId, orderId));
    }
    const destinationWarnings = marks.destinationWarnings.filter(
      ({ orderId }) => !expiredIds.has(orderId),
    );
    return {
      marks: { ...marks, destinationWarnings },
      route: { ...route, orders: omitBy(route.orders, (order) => expiredIds.has(order.id)) },
      ops: ops.filter((op) => !expiredIds.has(op.payload.orderId)),
    };
  });
}

/** Clocks out of the orders that have left the route, then deletes those that left before today. */
export async function cleanUpClosedOrders(context: SyncContext): Promise<void> {
  const { driverId, store } = context;
  await store.appendOps(({ closedOrders }) => buildMissingClockOutOps(closedOrders, driverId));
  await purgeExpiredOrders(context);
}
