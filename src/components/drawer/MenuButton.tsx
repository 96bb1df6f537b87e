import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';

import { IconButton } from '@/components/core/IconButton';

export function MenuButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu"
      label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
