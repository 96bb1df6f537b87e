import { mergePermissions, prebuildNativeProjects, readLibraryManifests } from './prebuild';

let manifest, gradleProperties, infoPlist, entitlements;

beforeAll(async () => {
  ({ manifest, gradleProperties, infoPlist, entitlements } = await prebuildNativeProjects());
});

describe('the Android project', () => {
  test('requests only the required permissions after library manifests are merged', async () => {
    const libraryManifests = await readLibraryManifests();

    expect(mergePermissions([manifest, ...libraryManifests])).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('queries a VIEW intent for each navigation scheme', () => {
    const intents = manifest.queries
      .flatMap((query) => query.intent)
      .map(({ action, data }) => [action[0].$['android:name'], data[0].$['android:scheme']]);

    expect(intents).toEqual([
      ['android.intent.action.VIEW', 'geo'],
      ['android.intent.action.VIEW', 'google.navigation'],
      ['android.intent.action.VIEW', 'waze'],
    ]);
  });

  test('handles only the curbline scheme', () => {
    const schemes = manifest.application[0].activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:scheme']);

    expect(schemes).toEqual(['curbline']);
  });

  test('disables backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('does not enable cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('raises the AsyncStorage size limit to 200 MB', () => {
    expect(gradleProperties.split('\n')).toContain('AsyncStorage_db_size_in_MB=200');
  });
});

describe('the iOS project', () => {
  test('has only the required usage strings', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('proof-of-delivery photos'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('on the clock'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('on the clock'),
      NSMotionUsageDescription: expect.stringContaining('does not read'),
      // A build phase of expo-dev-client deletes this string from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has only the location and processing background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'processing']);
  });

  test('permits the background sync task', () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('queries each navigation scheme', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['maps', 'comgooglemaps', 'waze']);
  });

  test('handles only the curbline scheme and the bundle identifier', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['curbline', 'app.curbline.driver'] },
    ]);
  });

  test('allows cleartext traffic only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('has no entitlement', () => {
    expect(entitlements).toEqual({});
  });
});
