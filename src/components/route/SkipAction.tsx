import { useStopSkip } from '@/hooks/useStopSkip';
import type { Order } from '@/lib/orders';

import { CardAction } from './CardAction';

export function SkipAction({ order }: { order: Order }) {
  const { isSkipped, toggleSkip } = useStopSkip(order.id);
  return isSkipped ? (
    <CardAction
      label="Undo skip"
      accessibilityLabel={`Undo skip for ${order.customerName}`}
      icon="undo"
      onPress={toggleSkip}
    />
  ) : (
    <CardAction label="Skip for now" icon="redo" onPress={toggleSkip} />
  );
}
