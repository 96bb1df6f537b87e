import { View } from 'react-native';

import { ListRow } from '@/components/core/ListRow';
import { Sheet } from '@/components/core/Sheet';
import { useCopyAddress } from '@/hooks/useCopyAddress';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';
import { useStopSkip } from '@/hooks/useStopSkip';
import { getClosedOrderReason, getNavigateDisabledReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

import { formatOrderCaption } from './orderCaption';

interface MoreActionsSheetProps {
  order: Order;
  onRemove: () => void;
  onClose: () => void;
}

export function MoreActionsSheet({ order, onRemove, onClose }: MoreActionsSheetProps) {
  const copyAddress = useCopyAddress();
  const navigateToStops = useNavigateToStops();
  const { isSkipped, toggleSkip } = useStopSkip(order.id);

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }

  return (
    <Sheet title="More actions" subtitle={formatOrderCaption(order)} onClose={onClose}>
      <View>
        <ListRow
          icon="content-copy"
          title="Copy address"
          subtitle="Paste it into any app"
          onPress={() => runAndClose(() => copyAddress(order.id))}
        />
        <ListRow
          icon="signpost"
          title="Navigate by address"
          subtitle="For when the map pin is wrong"
          disabledReason={getNavigateDisabledReason(order)}
          onPress={() => runAndClose(() => navigateToStops([order.id], { byAddress: true }))}
        />
        <ListRow
          icon={isSkipped ? 'undo' : 'redo'}
          tone="highlight"
          title={isSkipped ? 'Undo skip' : 'Skip for now'}
          subtitle={isSkipped ? 'Take this stop in its turn' : 'Come back to this stop later'}
          disabledReason={getClosedOrderReason(order)}
          onPress={() => runAndClose(toggleSkip)}
        />
        <ListRow
          icon="remove-circle-outline"
          tone="danger"
          title="Remove from route"
          subtitle="Hand it back to dispatch"
          disabledReason={getClosedOrderReason(order)}
          onPress={onRemove}
        />
      </View>
    </Sheet>
  );
}
