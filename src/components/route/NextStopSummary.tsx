import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { SwipeAwareTouchable } from '@/components/navigation/SwipeToNavigate';
import { DispatchNote } from '@/components/order/DispatchNote';
import { getStatusLabel, StatusBadge } from '@/components/order/StatusBadge';
import { space } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useStopDistance } from '@/hooks/useStopDistance';
import type { StopMark } from '@/hooks/useStopMarks';
import { formatLocality, formatStreet } from '@/lib/address';
import { formatCount } from '@/lib/format';
import { countItems, type Order } from '@/lib/orders';
import { findNextStop } from '@/lib/stops';

import { BadgeLine } from './BadgeLine';
import { CustomerName } from './CustomerName';
import { SequenceNumber } from './SequenceNumber';
import { buildStopLabel } from './stopLabel';

// Below this height, long text is cut sooner, so that Navigate stays in view.
const SHORT_WINDOW_HEIGHT_DP = 700;

/** The part of the Next stop card that opens Order detail. */
export function NextStopSummary({ order, marks }: { order: Order; marks: StopMark[] }) {
  const isCompact = useIsCompactLayout();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT_DP;
  const openOrder = useOpenOrder();
  const distance = useStopDistance(order);
  const isNextOnRoute = useDriverState(
    (state) => findNextStop(state.openOrders, state.marks.skippedOrderIds)?.id === order.id,
  );
  // A filter can hide the route's next stop. The card then reads "Next ready" or "Next on truck".
  const caption = isNextOnRoute ? 'Next stop' : `Next ${getStatusLabel(order).toLowerCase()}`;
  const locality = formatLocality(order.address);
  const itemCountText = formatCount(countItems(order), 'item');
  const details = [caption, distance, itemCountText, ...marks, order.dispatchNotes];

  return (
    <SwipeAwareTouchable
      label={buildStopLabel(order, details)}
      onPress={() => openOrder(order.id)}
      style={isCompact ? styles.compactSummary : styles.summary}
    >
      <View style={styles.heading}>
        <SequenceNumber sequence={order.sequence} isCompact={isCompact} />
        <View style={styles.headingTexts}>
          <Text variant="overline" color="primaryText">
            {distance === null ? caption : `${caption} · ${distance}`}
          </Text>
          <CustomerName order={order} />
        </View>
        {!isCompact && <StatusBadge order={order} />}
      </View>
      <View>
        <Text
          variant={isCompact ? 'title' : 'headline'}
          weight="bold"
          numberOfLines={isShortWindow ? 2 : 4}
        >
          {formatStreet(order.address)}
        </Text>
        {locality !== '' && <Text color="textSecondary">{locality}</Text>}
        <BadgeLine order={order} marks={marks} detail={itemCountText} isStatusHidden={!isCompact} />
      </View>
      {order.dispatchNotes ? (
        <DispatchNote text={order.dispatchNotes} numberOfLines={isShortWindow ? 2 : 3} />
      ) : null}
    </SwipeAwareTouchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, padding: space.xl, paddingBottom: space.lg },
  compactSummary: { gap: space.sm, padding: 14, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  headingTexts: { flex: 1 },
});
