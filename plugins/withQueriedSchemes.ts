import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withIosSchemes: ConfigPlugin<string[]> = (config, schemes) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = schemes;
    return mod;
  });

const withAndroidSchemes: ConfigPlugin<string[]> = (config, schemes) =>
  withAndroidManifest(config, (mod) => {
    const intents = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    // Replacing the element, instead of appending to it, keeps a second prebuild idempotent.
    mod.modResults.manifest.queries = [{ intent: intents }];
    return mod;
  });

/** Declares every URL scheme that `canOpenURL` is called with. It detects no app for any other. */
const withQueriedSchemes: ConfigPlugin<{ ios: string[]; android: string[] }> = (config, schemes) =>
  withAndroidSchemes(withIosSchemes(config, schemes.ios), schemes.android);

export default withQueriedSchemes;
