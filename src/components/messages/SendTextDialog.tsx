import { sendCustomerMessage } from '@/actions/customerContact';
import { Banner } from '@/components/core/Banner';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { Text } from '@/components/core/Text';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useShowToast } from '@/hooks/useShowToast';
import type { Order } from '@/lib/orders';
import { isSharing } from '@/lib/shift';

import { MessagePreview } from './MessagePreview';

const LINK_PATTERN = /(https?:\/\/\S+)/;

interface SendTextDialogProps {
  order: Order;
  onClose: () => void;
}

export function SendTextDialog({ order, onClose }: SendTextDialogProps) {
  const driver = useDriver();
  const showToast = useShowToast();
  const isOnline = useDriverState((state) => state.isOnline);
  const isSharingLocation = useDriverState((state) => isSharing(state.shift));

  async function sendText(): Promise<void> {
    await sendCustomerMessage(driver, order.id, 'Sms');
    playMediumHaptic();
    showToast({ tone: 'success', icon: 'sms', title: `Text queued for ${order.customerName}` });
  }

  return (
    <ConfirmDialog
      icon="sms"
      title={`Text ${order.customerName}?`}
      orderNumber={order.orderNumber}
      confirmLabel="Send text"
      onConfirm={sendText}
      onClose={onClose}
    >
      <MessagePreview caption="Sent from the company number, not yours.">
        <Text>
          {order.smsPreview.split(LINK_PATTERN).map((segment, index) => (
            <Text key={index} color={LINK_PATTERN.test(segment) ? 'primaryText' : 'text'}>
              {segment}
            </Text>
          ))}
        </Text>
      </MessagePreview>
      {!isOnline && <OfflineBanner body="The text goes out if you reconnect within 15 minutes." />}
      {!isSharingLocation && (
        <Banner
          tone="neutral"
          icon="location-off"
          title="Location sharing is off"
          body="The link won’t show where you are."
        />
      )}
    </ConfirmDialog>
  );
}
