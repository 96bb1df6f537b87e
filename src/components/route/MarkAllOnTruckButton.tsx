import { useState } from 'react';

import { markOnTruck } from '@/actions/outcomes';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { formatCount } from '@/lib/format';
import { countItems, type Order } from '@/lib/orders';

interface MarkAllOnTruckButtonProps {
  stops: Order[];
  onMarked: () => void;
}

export function MarkAllOnTruckButton({ stops, onMarked }: MarkAllOnTruckButtonProps) {
  const driver = useDriver();
  // A snapshot, so that an order assigned while the dialog is open is not marked unseen.
  const [selectedStops, setSelectedStops] = useState<Order[]>([]);
  const itemCount = selectedStops.reduce((count, order) => count + countItems(order), 0);

  async function markSelectedStops(): Promise<void> {
    const orderIds = selectedStops.map(({ id }) => id);
    await markOnTruck(driver, orderIds);
    playMediumHaptic();
    onMarked();
  }

  return (
    <>
      <Button
        label="Mark all on truck"
        icon="local-shipping"
        variant="tinted"
        tone="success"
        shape="rounded"
        onPress={() => setSelectedStops(stops)}
      />
      {selectedStops.length > 0 && (
        <ConfirmDialog
          icon="local-shipping"
          severity="success"
          title={`Mark ${formatCount(selectedStops.length, 'order')} on truck?`}
          body={`Check that you’ve loaded ${formatCount(itemCount, 'item')}. You can’t undo this.`}
          confirmLabel="Mark on truck"
          onConfirm={markSelectedStops}
          onClose={() => setSelectedStops([])}
        />
      )}
    </>
  );
}
