import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockIn, clockOut } from '@/actions/clock';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useNow } from '@/hooks/useNow';
import { useToggleAction } from '@/hooks/useToggleAction';
import { getClockInDisabledReason } from '@/lib/actionRules';
import { getTimeOnSiteMs, isClockedIn } from '@/lib/clock';
import { formatDuration } from '@/lib/format';
import type { Order } from '@/lib/orders';
import { selectClockedInOrder } from '@/store/selectors';

import { SwitchClockDialog } from './SwitchClockDialog';

export function ClockCard({ order }: { order: Order }) {
  const driver = useDriver();
  const nowMs = useNow();
  const [conflictingOrder, setConflictingOrder] = useState<Order | null>(null);
  const isRunning = isClockedIn(order, driver.driverId);

  const clockToggle = useToggleAction(`clock:${order.id}`, async () => {
    const clockedInOrder = selectClockedInOrder(driver.store.getState());
    playMediumHaptic();
    if (isRunning) await clockOut(driver, order.id);
    else if (clockedInOrder) setConflictingOrder(clockedInOrder);
    else await clockIn(driver, order.id);
  });

  return (
    <>
      <Card tone={isRunning ? 'success' : undefined} style={styles.card}>
        <View accessible>
          <Text variant="overline" color="textMuted">
            Time on site
          </Text>
          <Text variant="figure" color={isRunning ? 'success' : 'text'}>
            {formatDuration(getTimeOnSiteMs(order, driver.driverId, nowMs))}
          </Text>
        </View>
        <Button
          label={isRunning ? 'Clock out' : 'Clock in'}
          icon="timer"
          variant="tinted"
          tone={isRunning ? 'success' : 'primary'}
          disabledReason={isRunning ? null : getClockInDisabledReason(order, driver.driverId)}
          onPress={clockToggle.run}
        />
      </Card>
      {conflictingOrder && (
        <SwitchClockDialog
          clockedInOrder={conflictingOrder}
          order={order}
          onClose={() => setConflictingOrder(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
