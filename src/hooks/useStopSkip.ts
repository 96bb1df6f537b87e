import { setStopSkipped } from '@/actions/routeMarks';
import { playLightHaptic } from '@/device/haptics';

import { useAction } from './useAction';
import { useDriver, useDriverState } from './useDriver';

export function useStopSkip(orderId: string): { isSkipped: boolean; toggleSkip: () => void } {
  const driver = useDriver();
  const isSkipped = useDriverState(({ marks }) => marks.skippedOrderIds.includes(orderId));
  const { run: toggleSkip } = useAction(async () => {
    await setStopSkipped(driver, orderId, !isSkipped);
    playLightHaptic();
  });
  return { isSkipped, toggleSkip };
}
