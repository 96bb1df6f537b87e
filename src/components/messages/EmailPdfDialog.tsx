import { sendCustomerMessage } from '@/actions/customerContact';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { Text } from '@/components/core/Text';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useShowToast } from '@/hooks/useShowToast';
import type { Order } from '@/lib/orders';

import { MessagePreview } from './MessagePreview';

interface EmailPdfDialogProps {
  order: Order;
  onClose: () => void;
}

export function EmailPdfDialog({ order, onClose }: EmailPdfDialogProps) {
  const driver = useDriver();
  const showToast = useShowToast();
  const isOnline = useDriverState((state) => state.isOnline);

  async function sendEmail(): Promise<void> {
    await sendCustomerMessage(driver, order.id, 'Email');
    playMediumHaptic();
    showToast({ tone: 'success', icon: 'mail', title: `Email queued for ${order.customerName}` });
  }

  return (
    <ConfirmDialog
      icon="forward-to-inbox"
      title={`Email ${order.customerName}?`}
      orderNumber={order.orderNumber}
      confirmLabel="Send email"
      onConfirm={sendEmail}
      onClose={onClose}
    >
      <MessagePreview caption="It has the items, totals, photos and signature. Notes stay private.">
        <Text variant="bodySmall" color="textSecondary">
          A PDF of this order goes to
        </Text>
        <Text weight="semibold" color="primaryText">
          {order.customerEmail}
        </Text>
      </MessagePreview>
      {!isOnline && <OfflineBanner body="The email goes out when you reconnect." />}
    </ConfirmDialog>
  );
}
