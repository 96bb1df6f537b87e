import { Stack } from 'expo-router';

import { NoticeToast } from '@/components/session/NoticeToast';
import { ScreenRequestHandler } from '@/components/session/ScreenRequestHandler';
import { DriverContext } from '@/context/ServicesContext';
import { useSessionState } from '@/hooks/useServices';
import { selectDriver } from '@/store/sessionStore';

// Keeps Route under a screen that a link opens directly.
export const unstable_settings = { anchor: '(drawer)' };

export default function SignedInLayout() {
  const driver = selectDriver(useSessionState());
  if (!driver) return null;

  return (
    <DriverContext value={driver}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(drawer)" />
        <Stack.Screen name="order/[id]/signature" options={{ gestureEnabled: false }} />
      </Stack>
      <NoticeToast />
      <ScreenRequestHandler />
    </DriverContext>
  );
}
