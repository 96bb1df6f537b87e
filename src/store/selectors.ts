import { isClockedIn } from '@/lib/clock';
import { RuleError } from '@/lib/errors';
import { isFailedOp, isUnsentOp } from '@/lib/ops';
import type { Order } from '@/lib/orders';

import type { DriverState } from './driverState';

/** `failed` means that only Failed ops remain, so their chip replaces the indicator. */
export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failed';

export function requireOrder(state: DriverState, orderId: string): Order {
  const order = state.orders[orderId];
  if (!order) throw new RuleError('This order is no longer on this phone');
  return order;
}

export function selectClockedInOrder(state: DriverState): Order | undefined {
  return state.openOrders.find((order) => isClockedIn(order, state.session.user.id));
}

/** Selects the stop that the driver last navigated to, while Route should offer Clock in for it. */
export function selectArrivalOrder(state: DriverState): Order | undefined {
  const order = state.openOrders.find(({ id }) => id === state.marks.arrivalOrderId);
  return order && !isClockedIn(order, state.session.user.id) ? order : undefined;
}

export function selectPendingOpCount(state: DriverState): number {
  return state.ops.filter((op) => op.state === 'Pending').length;
}

export function selectFailedOpCount(state: DriverState): number {
  return state.ops.filter(isFailedOp).length;
}

export function selectUnsentOpCount(state: DriverState): number {
  return state.ops.filter(isUnsentOp).length;
}

/** Whether a pull has ever been stored, so that an empty list really means no orders. */
export function selectIsRouteLoaded(state: DriverState): boolean {
  return state.route.revision !== null;
}

/** Whether the first pull is still expected to arrive, so that a screen shows its skeleton. */
export function selectIsRouteLoading(state: DriverState): boolean {
  return !selectIsRouteLoaded(state) && state.isOnline && !state.hasPullFailed;
}

export function selectSyncStatus(state: DriverState): SyncStatus {
  if (!state.isOnline) return 'offline';
  if (selectPendingOpCount(state) > 0) return 'syncing';
  if (selectFailedOpCount(state) > 0) return 'failed';
  // A route that could not be refreshed is not in sync, although the queue is empty.
  return selectIsRouteLoaded(state) && !state.hasPullFailed ? 'synced' : 'syncing';
}
