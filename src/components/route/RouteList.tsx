import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '@/constants/theme';
import { useRefreshRoute } from '@/hooks/useRefreshRoute';
import type { RouteView } from '@/hooks/useRouteView';
import { useScrollAnchoring } from '@/hooks/useScrollAnchoring';

import { FinishedRow } from './FinishedRow';
import { FinishedToggle } from './FinishedToggle';
import { NextStopCard } from './NextStopCard';
import { RouteControls } from './RouteControls';
import { RouteEmptyState } from './RouteEmptyState';
import { buildRouteListItems, getItemKey, getItemType, type RouteListItem } from './routeListItems';
import { StopRow } from './StopRow';

const ESTIMATED_ROW_HEIGHT_DP = 112;
const PILL_ROW_HEIGHT_DP = sizes.touchTarget;

interface RouteListProps {
  view: RouteView;
  /** The height of what covers the bottom of the list. */
  bottomInset: number;
  isScrolled: boolean;
  onScrolledChange: (isScrolled: boolean) => void;
}

export function RouteList({ view, bottomInset, isScrolled, onScrolledChange }: RouteListProps) {
  const { visibleStops, nextStopId, finishedOrders, query, scrollResetKey } = view;
  const listRef = useRef<LegendListRef>(null);
  const refresh = useRefreshRoute();
  const [isFinishedExpanded, setIsFinishedExpanded] = useState(false);
  const items = useMemo(
    () =>
      buildRouteListItems({ visibleStops, nextStopId, finishedOrders, query }, isFinishedExpanded),
    [visibleStops, nextStopId, finishedOrders, query, isFinishedExpanded],
  );
  const scrollAnchoring = useScrollAnchoring(items, isScrolled);

  const scrollToNextStop = useEffectEvent(() => {
    const index = items.findIndex(({ type }) => type === 'nextStop');
    if (index > 0) {
      // Aligning the card to the bottom keeps the skipped rows above it in view.
      void listRef.current?.scrollToIndex({ index, viewPosition: 1, viewOffset: -bottomInset });
    } else {
      void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  });
  useEffect(() => scrollToNextStop(), [scrollResetKey]);

  function renderContent(item: RouteListItem) {
    switch (item.type) {
      case 'nextStop':
        return <NextStopCard order={item.order} filter={view.filter} />;
      case 'stop':
        return <StopRow order={item.order} />;
      case 'emptyState':
        return <RouteEmptyState view={view} />;
      case 'finishedToggle':
        return (
          <FinishedToggle
            orderCount={finishedOrders.length}
            isExpanded={isFinishedExpanded}
            onPress={() => setIsFinishedExpanded(!isFinishedExpanded)}
          />
        );
      case 'finishedOrder':
        return <FinishedRow order={item.order} />;
    }
  }

  return (
    <LegendList
      ref={listRef}
      data={items}
      extraData={view}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_DP}
      maintainVisibleContentPosition={scrollAnchoring}
      ListHeaderComponent={<RouteControls view={view} />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.run}
          tintColor={palette.primaryText}
          colors={[palette.primaryText]}
          progressBackgroundColor={palette.surfaceRaised}
        />
      }
      onScroll={({ nativeEvent }) =>
        onScrolledChange(nativeEvent.contentOffset.y > PILL_ROW_HEIGHT_DP)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: space.screen, paddingBottom: space.md },
});
