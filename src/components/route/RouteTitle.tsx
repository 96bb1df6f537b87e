import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { maxFontScales, space } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { formatCount } from '@/lib/format';
import type { RouteFilter } from '@/lib/routeFilter';
import { countDoneStops } from '@/lib/routeProgress';
import { selectIsRouteLoaded } from '@/store/selectors';

import { FILTER_LABELS } from './RouteFilterControl';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };

interface RouteTitleProps {
  filter: RouteFilter;
  /** Promotes the count to the title, and names the filter that has scrolled out of view. */
  isScrolled: boolean;
}

export function RouteTitle({ filter, isScrolled }: RouteTitleProps) {
  const isLoaded = useDriverState(selectIsRouteLoaded);
  const stopCount = useDriverState((state) => state.openOrders.length);
  const doneCount = useDriverState((state) => countDoneStops(state.closedOrders));
  const stopsLeftText = `${formatCount(stopCount, 'stop')} left`;

  if (isScrolled && isLoaded) {
    return (
      <View style={styles.titles}>
        <Text {...LINE_PROPS} role="heading" variant="subtitle" color="highlight">
          {stopsLeftText}
        </Text>
        <Text {...LINE_PROPS} variant="label" weight="medium" color="textMuted">
          {filter === 'All' ? `${doneCount} done` : `${FILTER_LABELS[filter]} only`}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.titles}>
      <Text role="heading" variant="display" allowFontScaling={false} style={styles.title}>
        Route
      </Text>
      {stopCount + doneCount > 0 && (
        <Text {...LINE_PROPS} variant="label" weight="medium" color="textMuted">
          <Text {...LINE_PROPS} variant="label" weight="bold" color="highlight">
            {stopsLeftText}
          </Text>
          {doneCount > 0 && ` · ${doneCount} done`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: space.md },
  title: { marginBottom: -space.xxs },
});
