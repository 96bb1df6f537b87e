import { Drawer, type DrawerNavigationOptions } from 'expo-router/drawer';

import { DrawerMenu } from '@/components/drawer/DrawerMenu';
import { palette } from '@/constants/theme';

const SCREEN_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  // The drawer's edge swipe competes with the swipe on a stop's row.
  swipeEnabled: false,
  overlayColor: palette.backdrop,
  overlayAccessibilityLabel: 'Close menu',
};

export default function DrawerLayout() {
  return (
    <Drawer
      screenOptions={SCREEN_OPTIONS}
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
    />
  );
}
