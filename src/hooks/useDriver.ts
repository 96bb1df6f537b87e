import { use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DriverServices } from '@/actions/services';
import { DriverContext } from '@/context/ServicesContext';
import type { DriverState } from '@/store/driverState';

/** Returns the first argument of every action. */
export function useDriver(): DriverServices {
  const driver = use(DriverContext);
  if (!driver) throw new Error('useDriver was called outside DriverContext');
  return driver;
}

/** Re-renders only when the selected value changes by shallow comparison. */
export function useDriverState<Value>(selectValue: (state: DriverState) => Value): Value {
  return useStore(useDriver().store, useShallow(selectValue));
}
