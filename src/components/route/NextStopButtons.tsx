import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { dialCustomer } from '@/actions/customerContact';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { SendTextDialog } from '@/components/messages/SendTextDialog';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';
import { useNow } from '@/hooks/useNow';
import { getCallDisabledReason, getTextDisabledReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

export function NextStopButtons({ order }: { order: Order }) {
  const driver = useDriver();
  const tenant = useDriverState((state) => state.session.tenant);
  const nowMs = useNow();
  const isCompact = useIsCompactLayout();
  const navigateToStops = useNavigateToStops();
  const callCustomer = useAction(() => dialCustomer(driver, order.id)).run;
  const [isTextDialogOpen, setIsTextDialogOpen] = useState(false);
  const size = isCompact ? 'regular' : 'large';

  return (
    <>
      <View style={[styles.buttons, isCompact && styles.compactButtons]}>
        <IconButton
          icon="call"
          label={`Call ${order.customerName}`}
          size={size}
          disabledReason={getCallDisabledReason(order)}
          onPress={callCustomer}
        />
        <IconButton
          icon="sms"
          label={`Text ${order.customerName}`}
          size={size}
          disabledReason={getTextDisabledReason(order, tenant, nowMs)}
          onPress={() => setIsTextDialogOpen(true)}
        />
        <Button
          label="Navigate"
          accessibilityLabel={`Navigate to ${order.customerName}`}
          icon="near-me"
          size={size}
          onPress={() => navigateToStops([order.id])}
          style={styles.navigate}
        />
      </View>
      {isTextDialogOpen && (
        <SendTextDialog order={order} onClose={() => setIsTextDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
  },
  compactButtons: { gap: space.sm, paddingHorizontal: 14, paddingBottom: space.md },
  navigate: { flexGrow: 1 },
});
