import type { ApiClient } from './client';
import { requestJson } from './http';
import type { OpPayloads, RevisionResult } from './types';

const ROUTES_BY_CHANNEL = { Email: 'email-pdf', Sms: 'sms-on-my-way' };

export async function postCustomerMessage(
  api: ApiClient,
  id: string,
  { orderId, channel, requestedAt }: OpPayloads['message'],
): Promise<void> {
  const url = `/orders/${orderId}/${ROUTES_BY_CHANNEL[channel]}`;
  const config = { method: 'POST', url, data: { id, requestedAt } };
  await requestJson<RevisionResult>(api.http, config, 'revision');
}
