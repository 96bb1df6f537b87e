import { useRouter, type Href } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/core/Badge';
import { Divider } from '@/components/core/Divider';
import { DriverIdentity } from '@/components/session/DriverIdentity';
import { space } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { selectFailedOpCount, selectUnsentOpCount } from '@/store/selectors';

import { DrawerMenuItem } from './DrawerMenuItem';
import { LogOutMenuItem } from './LogOutMenuItem';

export function DrawerMenu({ onClose }: { onClose: () => void }) {
  const router = useRouter();
  const isOpen = useDrawerStatus() === 'open';
  const { top, bottom } = useSafeAreaInsets();
  const tenantName = useDriverState(({ session }) => session.tenant.name);
  const unsentOpCount = useDriverState(selectUnsentOpCount);
  const hasFailedOps = useDriverState(selectFailedOpCount) > 0;
  const hasUnsentOps = unsentOpCount > 0;

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <View aria-hidden={!isOpen} style={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <DriverIdentity detail={tenantName} />
        </View>
        <View style={styles.destinations}>
          <DrawerMenuItem icon="route" label="Route" isCurrent onPress={onClose} />
          <DrawerMenuItem
            icon="cloud-upload"
            label="Sync queue"
            accessibilityLabel={hasUnsentOps ? `Sync queue, ${unsentOpCount} not sent` : undefined}
            trailing={
              hasUnsentOps && (
                <Badge label={String(unsentOpCount)} tone={hasFailedOps ? 'danger' : 'warning'} />
              )
            }
            onPress={() => openScreen('/sync-queue')}
          />
          <DrawerMenuItem
            icon="settings"
            label="Settings"
            onPress={() => openScreen('/settings')}
          />
        </View>
        <Divider />
        <LogOutMenuItem />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  identity: { paddingHorizontal: space.sm, paddingVertical: space.md },
  destinations: { flexGrow: 1, gap: space.xs },
});
