import { use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/actions/services';
import { ServicesContext } from '@/context/ServicesContext';
import type { SessionState } from '@/store/sessionStore';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useServices().sessionStore);
}
