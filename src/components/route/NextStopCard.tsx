import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeToNavigate } from '@/components/navigation/SwipeToNavigate';
import { gradientStops, palette, radii, tones } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { useStopMarks } from '@/hooks/useStopMarks';
import type { Order } from '@/lib/orders';
import { filterOrders, type RouteFilter } from '@/lib/routeFilter';

import { CardFooter } from './CardFooter';
import { NavigateNextStopsAction } from './NavigateNextStopsAction';
import { NextStopButtons } from './NextStopButtons';
import { NextStopSummary } from './NextStopSummary';
import { SkipAction } from './SkipAction';

interface NextStopCardProps {
  /** The first upcoming stop in `filter`. */
  order: Order;
  filter: RouteFilter;
}

export const NextStopCard = memo(function NextStopCard({ order, filter }: NextStopCardProps) {
  const marks = useStopMarks(order);
  const isSkipped = marks.includes('Skipped');
  const isOnlyStop = useDriverState((state) => filterOrders(state.openOrders, filter).length === 1);
  return (
    <SwipeToNavigate orderId={order.id} borderRadius={radii.hero}>
      <View style={styles.card}>
        <LinearGradient
          colors={gradientStops.nextStop}
          start={[0.3, 0]}
          end={[0.55, 0.6]}
          style={StyleSheet.absoluteFill}
        />
        <NextStopSummary order={order} marks={marks} />
        {/* The key closes an open text dialog when the list recycles the card for another order. */}
        <NextStopButtons key={order.id} order={order} />
        <CardFooter>
          {(isSkipped || !isOnlyStop) && <SkipAction order={order} />}
          <NavigateNextStopsAction filter={filter} />
        </CardFooter>
      </View>
    </SwipeToNavigate>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.hero,
    borderColor: tones.primary.surface.borderColor,
    backgroundColor: palette.background,
  },
});
