import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/core/Icon';
import { palette, space } from '@/constants/theme';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';

// A swipe leaves the app, so both distances are long enough that a slanted scroll is not one.
const ACTIVATION_DISTANCE_DP = 20;
const TRIGGER_DISTANCE_DP = 72;

interface SwipeToNavigateProps {
  orderId: string;
  borderRadius: number;
  /** Must be opaque, because it slides over the action. */
  children: ReactNode;
}

function renderAction() {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="near-me" size={28} color="onPrimary" />
      <Icon name="near-me" size={28} color="onPrimary" />
    </View>
  );
}

/** Starts directions to `orderId` when `children` is swiped in either direction. */
export function SwipeToNavigate({ orderId, borderRadius, children }: SwipeToNavigateProps) {
  const navigateToStops = useNavigateToStops();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const swipedOrderIdRef = useRef<string | null>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const startSwipe = useCallback(() => {
    swipedOrderIdRef.current = orderId;
    setIsSwiping(true);
  }, [orderId]);

  const completeSwipe = useCallback(() => {
    swipeableRef.current?.close();
    // If dispatch removes the order during the swipe, the list recycles this row for another one.
    if (swipedOrderIdRef.current === orderId) navigateToStops([orderId]);
  }, [navigateToStops, orderId]);

  const endSwipe = useCallback(() => setIsSwiping(false), []);

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={{ borderRadius }}
      dragOffsetFromLeftEdge={ACTIVATION_DISTANCE_DP}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE_DP}
      leftThreshold={TRIGGER_DISTANCE_DP}
      rightThreshold={TRIGGER_DISTANCE_DP}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillOpen={completeSwipe}
      onSwipeableClose={endSwipe}
    >
      <View collapsable={false} style={isSwiping && styles.swiping}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    backgroundColor: palette.primary,
  },
  // Releasing a swipe must not also press the control under the finger.
  swiping: { pointerEvents: 'none' },
});
