import { markOnTruck } from '@/actions/outcomes';
import { Button } from '@/components/core/Button';
import { playMediumHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver } from '@/hooks/useDriver';
import { getMarkOnTruckDisabledReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

export function MarkOnTruckButton({ order }: { order: Order }) {
  const driver = useDriver();
  const marking = useAction(async () => {
    await markOnTruck(driver, [order.id]);
    playMediumHaptic();
  });
  return (
    <Button
      label="Mark on truck"
      icon="local-shipping"
      variant="tinted"
      tone="highlight"
      disabledReason={getMarkOnTruckDisabledReason(order)}
      onPress={marking.run}
    />
  );
}
