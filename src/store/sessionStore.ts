import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DriverServices } from '@/actions/services';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; driver: DriverServices }
  /** Device storage could not be read. Only a corrupt queue is known to be permanent. */
  | { status: 'storageError'; isQueueCorrupt: boolean };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}

/** Replaces the state, because a merge would keep the last driver's data in memory. */
export function setSessionState(store: SessionStore, state: SessionState): void {
  store.setState(state, true);
}

export function selectDriver(state: SessionState): DriverServices | null {
  return state.status === 'signedIn' ? state.driver : null;
}
