import type { ApiClient } from './client';
import { requestNoContent } from './http';
import type { Ping, ShiftChange } from './types';

export function putShift(api: ApiClient, change: ShiftChange): Promise<void> {
  return requestNoContent(api.http, { method: 'PUT', url: '/shift', data: change });
}

export function postPings(api: ApiClient, pings: Ping[]): Promise<void> {
  return requestNoContent(api.http, { method: 'POST', url: '/location', data: { pings } });
}
