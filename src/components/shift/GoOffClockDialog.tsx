import { goOffClock } from '@/actions/shift';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { formatCount } from '@/lib/format';
import { selectClockedInOrder } from '@/store/selectors';

export function GoOffClockDialog({ onClose }: { onClose: () => void }) {
  const driver = useDriver();
  const stopCount = useDriverState((state) => state.openOrders.length);
  const clockedInOrder = useDriverState(selectClockedInOrder);
  const sentences = [
    stopCount > 0 && `You have ${formatCount(stopCount, 'stop')} left.`,
    clockedInOrder && `You’ll be clocked out of the order for ${clockedInOrder.customerName}.`,
    'Dispatch won’t see your location while you’re off the clock.',
  ];
  return (
    <ConfirmDialog
      icon="toggle-off"
      title="Go off the clock?"
      body={sentences.filter(Boolean).join(' ')}
      confirmLabel="Go off the clock"
      onConfirm={() => goOffClock(driver)}
      onClose={onClose}
    />
  );
}
