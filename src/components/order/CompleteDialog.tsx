import { StyleSheet } from 'react-native';

import { completeOrder } from '@/actions/outcomes';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import type { IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { radii, space } from '@/constants/theme';
import { playSuccessHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useReturnToRoute } from '@/hooks/useReturnToRoute';
import { isClockedIn } from '@/lib/clock';
import { formatCount } from '@/lib/format';
import { isCurrentAttempt, type Order } from '@/lib/orders';

import { IconLine } from './IconLine';

interface CompleteDialogProps {
  order: Order;
  onClose: () => void;
}

export function CompleteDialog({ order, onClose }: CompleteDialogProps) {
  const driver = useDriver();
  const returnToRoute = useReturnToRoute();
  const photos = order.photos.filter(({ takenAt }) => isCurrentAttempt(order, takenAt));
  const signature = order.signatures.findLast(({ capturedAt }) =>
    isCurrentAttempt(order, capturedAt),
  );

  async function completeDelivery(): Promise<void> {
    await completeOrder(driver, order.id);
    playSuccessHaptic();
    returnToRoute(`Order #${order.orderNumber} complete`);
  }

  return (
    <ConfirmDialog
      icon="check-circle"
      severity="success"
      title="Complete this order?"
      orderNumber={order.orderNumber}
      confirmLabel="Complete order"
      onConfirm={completeDelivery}
      onClose={onClose}
    >
      <Card style={styles.proof}>
        <CountLine icon="photo-camera" noun="photo" count={photos.length} />
        <IconLine
          icon="draw"
          text={signature ? `Signed by ${signature.signerName}` : 'No signature'}
          color={signature ? 'success' : 'textMuted'}
        />
        <CountLine icon="edit-note" noun="note" count={order.notes.length} />
      </Card>
      <Text variant="bodySmall" color="textSecondary">
        {isClockedIn(order, driver.driverId)
          ? 'This clocks you out and can’t be undone.'
          : 'This can’t be undone.'}
      </Text>
    </ConfirmDialog>
  );
}

function CountLine({ icon, noun, count }: { icon: IconName; noun: string; count: number }) {
  return count > 0 ? (
    <IconLine icon={icon} text={formatCount(count, noun)} color="success" />
  ) : (
    <IconLine icon={icon} text={`No ${noun}s`} color="textMuted" />
  );
}

const styles = StyleSheet.create({
  proof: { gap: space.sm, borderRadius: radii.lg },
});
