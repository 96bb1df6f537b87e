import { clockIn } from '@/actions/clock';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useDriver } from '@/hooks/useDriver';
import type { Order } from '@/lib/orders';

interface SwitchClockDialogProps {
  clockedInOrder: Order;
  /** The order to clock in to. */
  order: Order;
  onClose: () => void;
}

export function SwitchClockDialog({ clockedInOrder, order, onClose }: SwitchClockDialogProps) {
  const driver = useDriver();
  return (
    <ConfirmDialog
      icon="timer"
      title={`Clock out of ${clockedInOrder.customerName} first?`}
      orderNumber={clockedInOrder.orderNumber}
      body={`You’re still clocked in there. This stops that clock and starts one for ${order.customerName}.`}
      confirmLabel="Clock out and in"
      onConfirm={() => clockIn(driver, order.id)}
      onClose={onClose}
    />
  );
}
