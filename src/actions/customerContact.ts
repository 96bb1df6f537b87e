import type { MessageChannel } from '@/api/types';
import {
  getCallDisabledReason,
  getEmailDisabledReason,
  getTextDisabledReason,
} from '@/lib/actionRules';
import { assertAllowed, RuleError } from '@/lib/errors';
import { getTimestamp } from '@/lib/time';
import { requireOrder } from '@/store/selectors';

import type { DriverServices } from './services';

const RULES_BY_CHANNEL = { Email: getEmailDisabledReason, Sms: getTextDisabledReason };

/** Queues the order's PDF (Email) or the "on our way" text (Sms). */
export function sendCustomerMessage(
  { store }: DriverServices,
  orderId: string,
  channel: MessageChannel,
): Promise<void> {
  return store.appendOps((state) => {
    const order = requireOrder(state, orderId);
    assertAllowed(RULES_BY_CHANNEL[channel](order, state.session.tenant, Date.now()));
    return [{ kind: 'message', payload: { orderId, channel, requestedAt: getTimestamp() } }];
  });
}

export async function dialCustomer(
  { device, store }: DriverServices,
  orderId: string,
): Promise<void> {
  const order = requireOrder(store.getState(), orderId);
  assertAllowed(getCallDisabledReason(order));
  if (!(await device.links.openUrl(`tel:${order.dialablePhone}`))) {
    throw new RuleError(`The call wasn’t placed. The number is ${order.customerPhone}.`);
  }
}
