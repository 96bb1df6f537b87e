import type { ApiClient } from './client';
import { requestJson } from './http';
import type { OrderDelta } from './types';

/** Fetches the orders that changed after revision `since`, or all of them when it is null. */
export function fetchOrderDelta(api: ApiClient, since: number | null): Promise<OrderDelta> {
  return requestJson<OrderDelta>(api.http, { url: '/orders', params: { since } }, 'orderIds');
}
