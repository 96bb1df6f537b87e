import type { OpPayloads, ReasonCode } from '@/api/types';
import { getClosedOrderReason, getMarkOnTruckDisabledReason } from '@/lib/actionRules';
import { buildClockOutOps } from '@/lib/clock';
import { assertAllowed } from '@/lib/errors';
import { getReasonError, normalizeText } from '@/lib/formRules';
import { getTimestamp } from '@/lib/time';
import { requireOrder } from '@/store/selectors';

import type { DriverServices } from './services';

type OutcomeDetails = Pick<OpPayloads['outcome'], 'type' | 'reasonCode' | 'reasonText'>;

function recordOutcome(
  { driverId, store }: DriverServices,
  orderId: string,
  details: OutcomeDetails,
): Promise<void> {
  return store.appendOps((state) => {
    const order = requireOrder(state, orderId);
    assertAllowed(getClosedOrderReason(order));
    const at = getTimestamp();
    return [
      ...buildClockOutOps(order, driverId, at),
      { kind: 'outcome', payload: { orderId, ...details, at, orderRevision: order.revision } },
    ];
  });
}

export function completeOrder(driver: DriverServices, orderId: string): Promise<void> {
  return recordOutcome(driver, orderId, { type: 'Complete' });
}

export async function markUndeliverable(
  driver: DriverServices,
  orderId: string,
  reasonCode: ReasonCode,
  reasonText: string,
): Promise<void> {
  assertAllowed(getReasonError(reasonCode, reasonText));
  await recordOutcome(driver, orderId, {
    type: 'Undeliverable',
    reasonCode,
    reasonText: normalizeText(reasonText) || null,
  });
}

export function removeFromRoute(driver: DriverServices, orderId: string): Promise<void> {
  return recordOutcome(driver, orderId, { type: 'Removed' });
}

/** Marks those of `orderIds` that are still Ready, in one write. */
export function markOnTruck({ store }: DriverServices, orderIds: string[]): Promise<void> {
  return store.appendOps(({ openOrders }) =>
    openOrders
      .filter((order) => orderIds.includes(order.id) && !getMarkOnTruckDisabledReason(order))
      .map(({ id }) => ({ kind: 'markOnTruck', payload: { orderId: id, at: getTimestamp() } })),
  );
}
