import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/core/Screen';
import { DestinationWarningBanner } from '@/components/navigation/DestinationWarningBanner';
import { space } from '@/constants/theme';
import { useRouteView } from '@/hooks/useRouteView';

import { CurrentStopBanner } from './CurrentStopBanner';
import { RouteHeader } from './RouteHeader';
import { RouteList } from './RouteList';

export function RouteScreen() {
  const view = useRouteView();
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [overlayHeight, setOverlayHeight] = useState(0);

  return (
    <Screen>
      <RouteHeader view={view} isScrolled={isScrolled} />
      <DestinationWarningBanner />
      <RouteList
        view={view}
        bottomInset={overlayHeight}
        isScrolled={isScrolled}
        onScrolledChange={setIsScrolled}
      />
      <View
        style={[styles.overlay, { paddingBottom: bottom + space.sm }]}
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
      >
        {view.query === null && <CurrentStopBanner />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
