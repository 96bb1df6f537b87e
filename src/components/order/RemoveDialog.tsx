import { removeFromRoute } from '@/actions/outcomes';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useReturnToRoute } from '@/hooks/useReturnToRoute';
import type { Order } from '@/lib/orders';

interface RemoveDialogProps {
  order: Order;
  onClose: () => void;
}

export function RemoveDialog({ order, onClose }: RemoveDialogProps) {
  const driver = useDriver();
  const returnToRoute = useReturnToRoute();

  async function removeOrder(): Promise<void> {
    await removeFromRoute(driver, order.id);
    playMediumHaptic();
    returnToRoute(`Order #${order.orderNumber} removed from your route`);
  }

  return (
    <ConfirmDialog
      icon="remove-circle-outline"
      severity="danger"
      title="Remove from your route?"
      orderNumber={order.orderNumber}
      body={`The order for ${order.customerName} goes back to dispatch. Only they can assign it to you again.`}
      confirmLabel="Remove"
      onConfirm={removeOrder}
      onClose={onClose}
    />
  );
}
