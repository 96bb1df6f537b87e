import { AxiosError, type AxiosAdapter } from 'axios';

import type { PhoneStore } from './phoneState';

/** Passes requests to `httpAdapter` while the phone is online, and fails them otherwise. */
export function createPhoneHttpAdapter(phone: PhoneStore, httpAdapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    if (phone.getState().isOnline) return httpAdapter(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}
