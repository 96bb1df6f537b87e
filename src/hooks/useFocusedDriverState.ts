import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DriverState } from '@/store/driverState';

import { useDriver } from './useDriver';

function skipSubscription(): () => void {
  return () => {};
}

/** Like `useDriverState`, but a change does not re-render a screen that another one covers. */
export function useFocusedDriverState<Value>(selectValue: (state: DriverState) => Value): Value {
  const { store } = useDriver();
  const selectStableValue = useShallow(selectValue);
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectStableValue(store.getState()));
}
