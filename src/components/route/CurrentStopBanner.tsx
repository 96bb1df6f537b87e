import { useState } from 'react';

import { clockIn, clockOut } from '@/actions/clock';
import { dismissArrivalPrompt } from '@/actions/routeMarks';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { SwitchClockDialog } from '@/components/order/SwitchClockDialog';
import { playMediumHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver } from '@/hooks/useDriver';
import { useFocusedDriverState } from '@/hooks/useFocusedDriverState';
import { useNow } from '@/hooks/useNow';
import { useToggleAction } from '@/hooks/useToggleAction';
import { getTimeOnSiteMs } from '@/lib/clock';
import { formatDuration } from '@/lib/format';
import type { Order } from '@/lib/orders';
import { selectArrivalOrder, selectClockedInOrder } from '@/store/selectors';

import { FloatingBanner } from './FloatingBanner';

/** Offers Clock in for the stop that the driver navigated to, or else shows the running clock. */
export function CurrentStopBanner() {
  const arrivalOrder = useFocusedDriverState(selectArrivalOrder);
  const clockedInOrder = useFocusedDriverState(selectClockedInOrder);
  if (arrivalOrder) return <ArrivalBanner order={arrivalOrder} clockedInOrder={clockedInOrder} />;
  return clockedInOrder ? <ClockedInBanner order={clockedInOrder} /> : null;
}

function ArrivalBanner({ order, clockedInOrder }: { order: Order; clockedInOrder?: Order }) {
  const driver = useDriver();
  const [isSwitchDialogOpen, setIsSwitchDialogOpen] = useState(false);
  const dismissPrompt = useAction(() => dismissArrivalPrompt(driver)).run;
  const requestClockIn = useToggleAction(`clock:${order.id}`, async () => {
    playMediumHaptic();
    if (clockedInOrder) setIsSwitchDialogOpen(true);
    else await clockIn(driver, order.id);
  }).run;

  return (
    <FloatingBanner order={order} caption="Arrived?" icon="place" tone="primary">
      <Button label="Clock in" onPress={requestClockIn} />
      <IconButton
        icon="close"
        label="Dismiss arrival prompt"
        variant="plain"
        tone="neutral"
        onPress={dismissPrompt}
      />
      {isSwitchDialogOpen && clockedInOrder && (
        <SwitchClockDialog
          order={order}
          clockedInOrder={clockedInOrder}
          onClose={() => setIsSwitchDialogOpen(false)}
        />
      )}
    </FloatingBanner>
  );
}

function ClockedInBanner({ order }: { order: Order }) {
  const driver = useDriver();
  const timeOnSite = formatDuration(getTimeOnSiteMs(order, driver.driverId, useNow()));
  const requestClockOut = useToggleAction(`clock:${order.id}`, () => {
    playMediumHaptic();
    return clockOut(driver, order.id);
  }).run;

  return (
    <FloatingBanner order={order} caption={`On site · ${timeOnSite}`} icon="timer" tone="success">
      <Button label="Clock out" variant="tinted" tone="success" onPress={requestClockOut} />
    </FloatingBanner>
  );
}
