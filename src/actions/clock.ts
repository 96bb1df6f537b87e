import { getClockInDisabledReason, getClockOutDisabledReason } from '@/lib/actionRules';
import { buildClockOutOps } from '@/lib/clock';
import { assertAllowed } from '@/lib/errors';
import type { OpContent } from '@/lib/ops';
import type { OrdersById } from '@/lib/orders';
import { getTimestamp } from '@/lib/time';
import { requireOrder } from '@/store/selectors';
import { detachTasks } from '@/sync/concurrency';

import { markStopReached } from './routeMarks';
import type { DriverServices } from './services';

function buildAllClockOutOps(orders: OrdersById, driverId: string, at: string): OpContent[] {
  return Object.values(orders).flatMap((order) => buildClockOutOps(order, driverId, at));
}

/** Also clocks out of any other order, in the same write. The screen asks about that first. */
export async function clockIn(driver: DriverServices, orderId: string): Promise<void> {
  const { driverId, store } = driver;
  await store.appendOps((state) => {
    assertAllowed(getClockInDisabledReason(requireOrder(state, orderId), driverId));
    const at = getTimestamp();
    return [
      ...buildAllClockOutOps(state.orders, driverId, at),
      { kind: 'clock', payload: { orderId, type: 'In', at, source: 'Manual' } },
    ];
  });
  detachTasks(markStopReached(driver, orderId));
}

export function clockOut({ driverId, store }: DriverServices, orderId: string): Promise<void> {
  return store.appendOps((state) => {
    const order = requireOrder(state, orderId);
    assertAllowed(getClockOutDisabledReason(order, driverId));
    return buildClockOutOps(order, driverId, getTimestamp());
  });
}

export function clockOutOfAllOrders({ driverId, store }: DriverServices): Promise<void> {
  return store.appendOps(({ orders }) => buildAllClockOutOps(orders, driverId, getTimestamp()));
}
