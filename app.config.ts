/** Adds the native settings to the name and version in app.json. */
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.curbline.driver';
/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1;

const BACKGROUND_COLOR = '#0F131C';
const PRIMARY_COLOR = '#0066FF';
const NOTIFICATION_ICON = './assets/notification-icon.png';

/** Libraries, and the Maven packages that they depend on, add these for features that are unused. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The project template, expo-file-system and expo-image
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // NetInfo's Wi-Fi details
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications, through Firebase Messaging and Play Install Referrer
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through ShortcutBadger
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  // Plugins edit each file from last to first, and this one removes what the others have added.
  './plugins/withoutUnusedIosCapabilities.ts',
  './plugins/withAsyncStorageSize.ts',
  [
    './plugins/withQueriedSchemes.ts',
    { ios: ['maps', 'comgooglemaps', 'waze'], android: ['geo', 'google.navigation', 'waze'] },
  ],
  'expo-background-task',
  [
    'expo-camera',
    {
      cameraPermission: 'Curbline uses the camera to take proof-of-delivery photos.',
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'While you are on the clock, Curbline shares your location with dispatch, and with customers you text that you are on your way.',
      locationAlwaysAndWhenInUsePermission:
        'While you are on the clock, Curbline keeps sharing your location when you use your navigation app or lock your phone.',
      locationAlwaysPermission: false,
      // expo-location links Core Motion, so App Store Connect requires this although nothing asks.
      motionUsagePermission: 'Curbline does not read your motion or fitness activity.',
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: PRIMARY_COLOR }],
  'expo-router',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
  ],
];

function validateReleaseApiUrl(apiUrl = ''): void {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an https URL in EXPO_PUBLIC_API_URL, received "${apiUrl}".`,
    );
  }
}

export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Expo CLI sets NODE_ENV to production when it bundles a release.
  if (process.env.NODE_ENV === 'production') validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    ...config,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would hold the encrypted queue without its key.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    plugins: PLUGINS,
  };
}
