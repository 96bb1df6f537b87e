import { isClosedOrderClockOut } from '@/lib/clock';
import { INITIAL_OP_PROGRESS, isFailedOp, updateOp } from '@/lib/ops';

import type { DriverServices } from './services';

/** Resets every Failed op to Pending and sends the queue at once. */
export async function retryAllOps({ store, sync }: DriverServices): Promise<void> {
  await store.updateData(({ ops }) => ({
    ops: ops.map((op) => (isFailedOp(op) ? { ...op, ...INITIAL_OP_PROGRESS } : op)),
  }));
  sync.retryOps();
}

/** Deletes a Failed op. An op in any other state stays. */
export function discardOp({ store }: DriverServices, opId: string): Promise<void> {
  return store.updateData(({ ops, orders }) => {
    const op = ops.find(({ id }) => id === opId);
    if (!op || !isFailedOp(op)) return {};
    return isClosedOrderClockOut(op, orders[op.payload.orderId])
      ? { ops: updateOp(ops, opId, { state: 'Cancelled' }) }
      : { ops: ops.filter(({ id }) => id !== opId) };
  });
}
