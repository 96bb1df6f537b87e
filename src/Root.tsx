import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import type { Services } from '@/actions/services';
import { fontFamilies } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';

const routeContext = require.context('./app', true, /\.tsx$/);

const FONT_SOURCES = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extrabold]: Inter_800ExtraBold,
  ...MaterialIcons.font,
};

// SessionNavigator hides the splash screen once the stored session has been read.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app still runs, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <StatusBar style="light" />
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
