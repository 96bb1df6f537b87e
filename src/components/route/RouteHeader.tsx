import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { MenuButton } from '@/components/drawer/MenuButton';
import { palette, space } from '@/constants/theme';
import type { RouteView } from '@/hooks/useRouteView';

import { RouteSearchBar } from './RouteSearchBar';
import { RouteTitle } from './RouteTitle';
import { CompactSyncIndicator } from './SyncIndicator';

interface RouteHeaderProps {
  view: RouteView;
  /** Whether the pills and the filter, which scroll with the list, are out of view. */
  isScrolled: boolean;
}

/** The pinned bar. Its height is constant, because resizing the list would disturb a drag. */
export function RouteHeader({ view: { filter, query, setQuery }, isScrolled }: RouteHeaderProps) {
  return (
    <View style={[styles.bar, isScrolled && styles.scrolledBar]}>
      {query === null ? (
        <>
          <MenuButton />
          <RouteTitle filter={filter} isScrolled={isScrolled} />
          {isScrolled && <CompactSyncIndicator />}
          <IconButton icon="search" label="Search" onPress={() => setQuery('')} />
        </>
      ) : (
        <RouteSearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingHorizontal: space.screen,
    borderBottomWidth: 1,
    borderBottomColor: palette.transparent,
  },
  scrolledBar: { borderBottomColor: palette.border },
});
