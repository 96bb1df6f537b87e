import { setStopSkipped } from '@/actions/routeMarks';
import { playLightHaptic } from '@/device/haptics';

import { useDriver, useDriverState } from './useDriver';
import { useToggleAction } from './useToggleAction';

export function useStopSkip(orderId: string): { isSkipped: boolean; toggleSkip: () => void } {
  const driver = useDriver();
  const isSkipped = useDriverState(({ marks }) => marks.skippedOrderIds.includes(orderId));
  const { run: toggleSkip } = useToggleAction('skip', async () => {
    await setStopSkipped(driver, orderId, !isSkipped);
    playLightHaptic();
  });
  return { isSkipped, toggleSkip };
}
