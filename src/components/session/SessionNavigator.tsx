import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { palette } from '@/constants/theme';
import { useSessionState } from '@/hooks/useServices';

import { StorageErrorScreen } from './StorageErrorScreen';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.background,
    card: palette.surfaceRaised,
    border: palette.border,
  },
};

/** Offers only the screens that the session's state allows. */
export function SessionNavigator() {
  const session = useSessionState();
  const isLoading = session.status === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (session.status === 'storageError') {
    return <StorageErrorScreen isQueueCorrupt={session.isQueueCorrupt} />;
  }

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={session.status === 'signedIn'}>
          <Stack.Screen name="(signedIn)" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
