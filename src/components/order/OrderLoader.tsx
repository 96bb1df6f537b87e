import { useLocalSearchParams, useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { Skeleton } from '@/components/core/Skeleton';
import { radii } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import type { Order } from '@/lib/orders';
import { selectIsRouteLoading } from '@/store/selectors';

const SKELETON_HEIGHTS_DP = [128, 76, 210];

/** Renders a screen for the order whose id is in the URL, or says that the order is missing. */
export function OrderLoader({ renderScreen }: { renderScreen: (order: Order) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A link can hold any id, including the name of an inherited property.
  const order = useDriverState(({ orders }) => (Object.hasOwn(orders, id) ? orders[id] : null));
  // The key keeps a draft from passing to another order when a notification changes the id.
  return order ? <Fragment key={id}>{renderScreen(order)}</Fragment> : <MissingOrderScreen />;
}

function MissingOrderScreen() {
  const router = useRouter();
  const isLoading = useDriverState(selectIsRouteLoading);
  return (
    <Screen>
      <ScreenHeader title="Order" />
      <ScreenScrollView>
        {isLoading ? (
          SKELETON_HEIGHTS_DP.map((height) => (
            <Skeleton key={height} height={height} borderRadius={radii.card} />
          ))
        ) : (
          <EmptyState
            icon="search-off"
            title="This order isn’t on your phone"
            body="Dispatch may have moved it, or it was finished on an earlier day."
          >
            <Button label="Back to Route" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
