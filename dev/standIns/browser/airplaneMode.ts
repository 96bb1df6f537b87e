import { createStore } from 'zustand/vanilla';

import type { Network } from '@/device/network';

import type { PhoneStore } from '../phone/phoneState';

/** Returns a Network that follows `network`, and is also offline in airplane mode. */
export function addAirplaneMode(network: Network, phone: PhoneStore): Network {
  const isOnline = () => network.isOnline() && phone.getState().isOnline;
  const onlineStore = createStore<boolean>(isOnline);
  network.subscribe(() => onlineStore.setState(isOnline()));
  phone.subscribe(() => onlineStore.setState(isOnline()));
  return { ...network, isOnline, subscribe: onlineStore.subscribe };
}
