import { navigateToStops } from '@/actions/navigation';
import { playMediumHaptic } from '@/device/haptics';

import { useAction } from './useAction';
import { useCopyAddress } from './useCopyAddress';
import { useDriver } from './useDriver';
import { useShowToast } from './useShowToast';

type NavigateToStops = (orderIds: string[], options?: { byAddress?: boolean }) => void;

/** Returns a function that reports that no navigation app opened, and offers Copy address. */
export function useOfferCopyAddress(): (orderId: string) => void {
  const showToast = useShowToast();
  const copyAddress = useCopyAddress();

  return (orderId) =>
    showToast({
      tone: 'warning',
      icon: 'near-me-disabled',
      title: 'No navigation app found',
      action: { label: 'Copy address', onPress: () => copyAddress(orderId) },
    });
}

/** Returns a stable function that starts directions through `orderIds`, in order. */
export function useNavigateToStops(): NavigateToStops {
  const driver = useDriver();
  const offerCopyAddress = useOfferCopyAddress();

  return useAction<Parameters<NavigateToStops>>(async (orderIds, options) => {
    const [firstOrderId] = orderIds;
    if (firstOrderId === undefined) return;
    playMediumHaptic();
    if (!(await navigateToStops(driver, orderIds, options))) offerCopyAddress(firstOrderId);
  }).run;
}
