import { copyAddress } from '@/actions/navigation';
import { playLightHaptic } from '@/device/haptics';

import { useAction } from './useAction';
import { useDriver } from './useDriver';
import { useShowToast } from './useShowToast';

/** Returns a stable function that copies an order's full address and confirms it in a toast. */
export function useCopyAddress(): (orderId: string) => void {
  const driver = useDriver();
  const showToast = useShowToast();

  return useAction(async (orderId: string) => {
    await copyAddress(driver, orderId);
    playLightHaptic();
    showToast({ tone: 'success', title: 'Address copied' });
  }).run;
}
