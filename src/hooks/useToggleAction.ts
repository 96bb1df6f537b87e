import type { DriverServices } from '@/actions/services';

import { useAction, type ActionState } from './useAction';
import { useDriver } from './useDriver';

const DOUBLE_TAP_INTERVAL_MS = 350;

// Kept outside the component, because the second tap can land on one that replaced the first.
const lastTapByDriver = new WeakMap<DriverServices, { toggleKey: string; timeMs: number }>();

/**
 * `useAction` for a control that turns into its opposite, which the second tap of a double tap
 * would press. A control and its opposite pass the same `toggleKey`.
 */
export function useToggleAction(toggleKey: string, action: () => unknown): ActionState<[]> {
  const driver = useDriver();
  return useAction(async () => {
    const timeMs = performance.now();
    const lastTap = lastTapByDriver.get(driver);
    if (lastTap?.toggleKey === toggleKey && timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS)
      return;
    lastTapByDriver.set(driver, { toggleKey, timeMs });
    await action();
  });
}
