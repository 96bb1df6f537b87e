import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { SwipeAwareTouchable, SwipeToNavigate } from '@/components/navigation/SwipeToNavigate';
import { palette, radii, space } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { useStopMarks } from '@/hooks/useStopMarks';
import { formatShortAddress } from '@/lib/address';
import type { Order } from '@/lib/orders';

import { BadgeLine } from './BadgeLine';
import { CardFooter } from './CardFooter';
import { CustomerName } from './CustomerName';
import { SequenceNumber } from './SequenceNumber';
import { SkipAction } from './SkipAction';
import { buildStopLabel } from './stopLabel';

export const StopRow = memo(function StopRow({ order }: { order: Order }) {
  const isCompact = useIsCompactLayout();
  const openOrder = useOpenOrder();
  const navigateToStops = useNavigateToStops();
  const marks = useStopMarks(order);
  const isSkipped = marks.includes('Skipped');
  const hasDispatchNote = Boolean(order.dispatchNotes);

  return (
    <SwipeToNavigate orderId={order.id} borderRadius={radii.card}>
      <View style={styles.card}>
        <View style={styles.row}>
          <SwipeAwareTouchable
            label={buildStopLabel(order, [...marks, hasDispatchNote ? 'Dispatch note' : null])}
            onPress={() => openOrder(order.id)}
            containerStyle={styles.summaryContainer}
            style={[styles.summary, isCompact && styles.compactSummary]}
          >
            <SequenceNumber sequence={order.sequence} isCompact={isCompact} isMuted={isSkipped} />
            <View style={styles.texts}>
              <View style={styles.nameLine}>
                <CustomerName order={order} />
                {hasDispatchNote && <Icon name="sticky-note-2" size={16} color="highlight" />}
              </View>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
                {formatShortAddress(order.address)}
              </Text>
              <BadgeLine order={order} marks={marks.filter((mark) => mark !== 'Skipped')} />
            </View>
          </SwipeAwareTouchable>
          <IconButton
            icon="near-me"
            label={`Navigate to ${order.customerName}`}
            variant="tinted"
            onPress={() => navigateToStops([order.id])}
          />
        </View>
        {isSkipped && (
          <CardFooter>
            <Badge label="Skipped" tone="neutral" style={styles.skippedBadge} />
            <SkipAction order={order} />
          </CardFooter>
        )}
      </View>
    </SwipeToNavigate>
  );
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.border,
    backgroundColor: palette.surfaceOpaque,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  summaryContainer: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 13,
  },
  compactSummary: { gap: 10, paddingLeft: space.md },
  texts: { flex: 1, gap: 1 },
  skippedBadge: { marginLeft: space.sm },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
