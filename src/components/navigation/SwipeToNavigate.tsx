import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { palette, space } from '@/constants/theme';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';

// A swipe leaves the app, so both distances are long enough that a slanted scroll is not one.
const ACTIVATION_DISTANCE_DP = 20;
const TRIGGER_DISTANCE_DP = 72;
/** Keeps Android's back gesture, which begins at the screen's edge, from starting a swipe. */
const EDGE_EXCLUSION_DP = { left: -24, right: -24 };

/** Holds the id of the order that the current swipe began on, and null between swipes. */
const SwipeContext = createContext<RefObject<string | null>>({ current: null });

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

  const startSwipe = useCallback(() => {
    swipedOrderIdRef.current = orderId;
  }, [orderId]);

  const completeSwipe = useCallback(() => {
    // If dispatch removes the order during the swipe, the list recycles this row for another one.
    if (swipedOrderIdRef.current === orderId) navigateToStops([orderId]);
    swipeableRef.current?.close();
  }, [navigateToStops, orderId]);

  const endSwipe = useCallback(() => {
    swipedOrderIdRef.current = null;
  }, []);

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={{ borderRadius }}
      hitSlop={EDGE_EXCLUSION_DP}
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
      <SwipeContext value={swipedOrderIdRef}>{children}</SwipeContext>
    </Swipeable>
  );
}

/** A Touchable inside SwipeToNavigate that does not take the release of a swipe for a press. */
export function SwipeAwareTouchable({ onPress, ...props }: ComponentProps<typeof Touchable>) {
  const swipedOrderIdRef = use(SwipeContext);
  return (
    <Touchable
      {...props}
      onPress={() => {
        if (swipedOrderIdRef.current === null) onPress();
      }}
    />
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
});
