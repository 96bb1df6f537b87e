import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { MessageSection } from '@/components/messages/MessageSection';
import { AddNoteSheet } from '@/components/proof/AddNoteSheet';
import { NoteSection } from '@/components/proof/NoteSection';
import { PhotoSection } from '@/components/proof/PhotoSection';
import { SignatureSection } from '@/components/proof/SignatureSection';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { isOpenOrder, type Order } from '@/lib/orders';

import { AddressCard } from './AddressCard';
import { ClockCard } from './ClockCard';
import { ClockHistorySection } from './ClockHistorySection';
import { CustomerSection } from './CustomerSection';
import { ItemSection } from './ItemSection';
import { MarkOnTruckButton } from './MarkOnTruckButton';
import { MoreActionsSheet } from './MoreActionsSheet';
import { OutcomeCard } from './OutcomeCard';
import { OutcomeFooter } from './OutcomeFooter';
import { ProofActions } from './ProofActions';
import { RemoveDialog } from './RemoveDialog';
import { SendFailureBanner } from './SendFailureBanner';
import { SkippedBanner } from './SkippedBanner';
import { StatusBadge } from './StatusBadge';
import { UndeliverableSheet } from './UndeliverableSheet';
import { UpdatedBanner } from './UpdatedBanner';

const HEADER_BADGE_MIN_WIDTH_DP = 375;

type Overlay = 'moreActions' | 'note' | 'remove' | 'undeliverable';

export function OrderScreen({ order }: { order: Order }) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const isNarrow = useIsNarrowLayout(HEADER_BADGE_MIN_WIDTH_DP);
  const isOpen = isOpenOrder(order);
  const statusBadge = isOpen && <StatusBadge order={order} />;
  const overlayProps = { order, onClose: () => setOverlay(null) };

  return (
    <Screen>
      <View aria-hidden={overlay !== null} style={styles.content}>
        <ScreenHeader
          title={order.customerName}
          subtitle={`${isOpen ? `Stop ${order.sequence} · ` : ''}#${order.orderNumber}`}
          trailing={
            <>
              {!isNarrow && statusBadge}
              <IconButton
                icon="more-horiz"
                label="More actions"
                onPress={() => setOverlay('moreActions')}
              />
            </>
          }
        />
        <ScreenScrollView>
          {!isOpen && <OutcomeCard order={order} />}
          <SendFailureBanner orderId={order.id} />
          <UpdatedBanner orderId={order.id} />
          <SkippedBanner orderId={order.id} />
          <AddressCard order={order} badge={isNarrow && statusBadge} />
          {order.status === 'Ready' && <MarkOnTruckButton order={order} />}
          <ClockCard order={order} />
          <ProofActions order={order} onAddNote={() => setOverlay('note')} />
          <PhotoSection photos={order.photos} />
          <SignatureSection signatures={order.signatures} />
          <NoteSection notes={order.notes} />
          <ItemSection order={order} />
          <CustomerSection order={order} />
          <MessageSection messages={order.messages} />
          <ClockHistorySection clockEvents={order.clockEvents} />
        </ScreenScrollView>
        <OutcomeFooter order={order} onUndeliverable={() => setOverlay('undeliverable')} />
      </View>
      {overlay === 'moreActions' && (
        <MoreActionsSheet {...overlayProps} onRemove={() => setOverlay('remove')} />
      )}
      {overlay === 'note' && <AddNoteSheet {...overlayProps} />}
      {overlay === 'remove' && <RemoveDialog {...overlayProps} />}
      {overlay === 'undeliverable' && <UndeliverableSheet {...overlayProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
