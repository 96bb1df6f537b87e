import { StyleSheet, View } from 'react-native';

import { ShiftPanel } from '@/components/shift/ShiftPanel';
import { space } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import type { RouteView } from '@/hooks/useRouteView';
import { selectIsRouteLoaded } from '@/store/selectors';

import { MarkAllOnTruckButton } from './MarkAllOnTruckButton';
import { RouteFilterControl } from './RouteFilterControl';
import { SyncIndicator } from './SyncIndicator';

/** The part of the header that scrolls away with the list. */
export function RouteControls({ view }: { view: RouteView }) {
  const { filter, setFilter, matchingStops, visibleStops } = view;
  const isLoaded = useDriverState(selectIsRouteLoaded);
  const isSearching = view.query !== null;
  return (
    <View style={styles.controls}>
      {!isSearching && <ShiftPanel trailing={<SyncIndicator />} />}
      {isLoaded && (
        <View style={styles.filter}>
          <RouteFilterControl stops={matchingStops} value={filter} onChange={setFilter} />
          {filter === 'Ready' && !isSearching && visibleStops.length > 0 && (
            <MarkAllOnTruckButton stops={visibleStops} onMarked={() => setFilter('All')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.screen, paddingBottom: space.md },
  filter: { gap: space.md, marginTop: 6 },
});
